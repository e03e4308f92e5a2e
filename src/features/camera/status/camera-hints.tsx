import type { ReactElement } from 'react';

import { ModeControls } from '@/features/modes/mode-controls';
import { useTeleprompterState } from '@/features/teleprompter/use-teleprompter-state';
import { TrackingHint } from '@/features/tracking/tracking-hint';

import { PhotosHint } from './photos-hint';
import { StorageHint } from './storage-hint';
import { UprightHint } from './upright-hint';
import { WhileDialClosed } from '../controls/while-dial-closed';
import { WhileIdle } from '../controls/while-idle';
import { CameraRegion } from '../layout/camera-region';

/**
 * The hints and mode options at the bottom of the picture. Optional hints are hidden while a dial or
 * the teleprompter is open, because a small screen has no space for both.
 */
export function CameraHints(): ReactElement | null {
  const isTeleprompterEnabled = useTeleprompterState(({ isEnabled }) => isEnabled);
  const teleprompterPhase = useTeleprompterState(({ phase }) => phase);

  if (teleprompterPhase === 'countdown') return null;
  return (
    <CameraRegion name="centeredContent" align="bottom">
      <TrackingHint />
      <WhileDialClosed>
        <WhileIdle>
          {teleprompterPhase === 'ready' && <UprightHint />}
          <StorageHint />
          {!isTeleprompterEnabled && <PhotosHint />}
        </WhileIdle>
        <ModeControls />
      </WhileDialClosed>
    </CameraRegion>
  );
}
