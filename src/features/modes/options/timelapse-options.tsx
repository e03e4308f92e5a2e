import type { ReactElement } from 'react';

import { TIMELAPSE_INTERVAL_CHOICES_MS } from '@/domain/modes/timelapse';
import { updateSettings } from '@/store/settings';
import { useAppStore } from '@/store/store-context';

import { OptionBar, OptionDivider } from './option-bar';
import { OptionButton } from './option-button';
import { ProOptionsBadge } from './pro-options-badge';
import { useTimelapseSchedule } from '../use-timelapse-schedule';

export function TimelapseOptions(): ReactElement {
  const store = useAppStore();
  const { chosenIntervalMs } = useTimelapseSchedule();

  return (
    <OptionBar label="Interval">
      <OptionButton
        role="radio"
        label="Auto"
        accessibilityLabel="Auto interval"
        isSelected={chosenIntervalMs === null}
        onPress={() => updateSettings(store, { timelapseIntervalMs: null })}
      />
      <OptionDivider />
      <ProOptionsBadge />
      {TIMELAPSE_INTERVAL_CHOICES_MS.map((timelapseIntervalMs) => (
        <OptionButton
          key={timelapseIntervalMs}
          role="radio"
          label={`${timelapseIntervalMs / 1000}s`}
          accessibilityLabel={`${timelapseIntervalMs / 1000}-second interval`}
          requiresPro
          isSelected={timelapseIntervalMs === chosenIntervalMs}
          onPress={() => updateSettings(store, { timelapseIntervalMs })}
        />
      ))}
    </OptionBar>
  );
}
