import type { ReactElement } from 'react';

import { MonitorStrip, type MonitorStripProps } from '@/features/monitor/monitor-strip';
import { ScopesButton } from '@/features/monitor/scopes/scopes-button';

import { LensSwitcher } from './lens-switcher';
import { RecordButton } from './record-button';
import { WhileAvailable } from './while-available';

/**
 * The controls that stay usable while a dial is open. A modal route takes every touch, so the dial
 * screen shows them instead of the Camera screen.
 */
export function ShootingControls(props: MonitorStripProps): ReactElement {
  return (
    <>
      <WhileAvailable>
        <MonitorStrip {...props} />
        <LensSwitcher />
        <ScopesButton />
      </WhileAvailable>
      <RecordButton />
    </>
  );
}
