import type { ReactElement } from 'react';

import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';

import { MonitorCell } from './monitor-cell';

export function GridCell(): ReactElement {
  const store = useAppStore();
  const isGridVisible = useSetting('isGridVisible');

  return (
    <MonitorCell
      label="Grid"
      value={isGridVisible ? '3×3' : 'Off'}
      accessibilityHint={isGridVisible ? 'Hides the grid' : 'Shows the grid'}
      onPress={() => updateSettings(store, { isGridVisible: !isGridVisible })}
    />
  );
}
