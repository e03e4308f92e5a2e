import { type ReactElement, useState } from 'react';

import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';

import { MISSING_VALUE, MonitorCell } from './monitor-cell';
import { useHorizonListener } from '../use-horizon-listener';

const LEVEL_TEXT = '0°';

export function LevelCell(): ReactElement {
  const store = useAppStore();
  const isLevelVisible = useSetting('isLevelVisible');
  const [text, setText] = useState(MISSING_VALUE);

  useHorizonListener((degrees) => {
    const nextText = degrees === null ? MISSING_VALUE : `${Math.round(degrees)}°`;
    if (nextText !== text) setText(nextText);
  });

  return (
    <MonitorCell
      label="Level"
      value={text}
      valueColor={text === LEVEL_TEXT ? 'accent' : 'text'}
      accessibilityHint={isLevelVisible ? 'Hides the horizon line' : 'Shows the horizon line'}
      onPress={() => updateSettings(store, { isLevelVisible: !isLevelVisible })}
    />
  );
}
