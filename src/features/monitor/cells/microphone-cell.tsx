import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';

import { AudioMeter } from './audio-meter';
import { MonitorCell } from './monitor-cell';

export function MicrophoneCell({ onPress }: { onPress?: () => void }): ReactElement {
  const hasAudio = useStore(
    useWorkflows().monitor.state,
    ({ values }) => values === null || values.audioLevelsDb.length > 0,
  );

  return (
    <MonitorCell
      label="Mic"
      value={hasAudio ? 'On' : 'Off'}
      graphic={hasAudio ? <AudioMeter /> : undefined}
      accessibilityLabel="Audio meter"
      accessibilityHint="Opens Settings"
      onPress={onPress}
    />
  );
}
