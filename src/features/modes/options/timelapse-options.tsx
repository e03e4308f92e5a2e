import type { ReactElement } from 'react';

import { TIMELAPSE_INTERVAL_CHOICES_MS } from '@/domain/modes/timelapse';
import { updateSettings } from '@/store/settings';
import { useAppStore } from '@/store/store-context';
import { StatusPill } from '@/ui/status-pill';

import { OptionBar, OptionDivider } from './option-bar';
import { OptionButton } from './option-button';
import { ProOptionsBadge } from './pro-options-badge';
import { useTimelapseSchedule } from '../use-timelapse-schedule';

export function TimelapseOptions(): ReactElement {
  const store = useAppStore();
  const { chosenIntervalMs, intervals } = useTimelapseSchedule();
  const intervalMs = intervals[0]?.intervalMs ?? 0;
  const isLengthened = chosenIntervalMs !== null && intervalMs > chosenIntervalMs;

  return (
    <>
      {isLengthened && (
        <StatusPill message={`One frame every ${intervalMs / 1000} s, to fit the shutter`} />
      )}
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
    </>
  );
}
