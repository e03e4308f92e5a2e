import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWorkflows } from '@/features/root/workflows-context';
import { updateSettings, useSetting } from '@/store/settings';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsLandscape } from '@/ui/use-is-landscape';
import type { PaceMode } from '@/workflows/teleprompter/teleprompter-state';

import { PanelButton } from './panel-button';
import { RestartButton } from './restart-button';
import { useTeleprompterState } from '../use-teleprompter-state';

const NEXT_COUNTDOWN_SEC = { 3: 5, 5: 10, 10: 3 } as const;

export function ReadyControls({ isCompact }: { isCompact: boolean }): ReactElement {
  const { store, teleprompter } = useWorkflows();
  const countdownSec = useSetting('countdownSec');
  const mode = useTeleprompterState((state) => state.mode);
  const isAtStart = useTeleprompterState(({ charOffset }) => charOffset === 0);
  const isLandscape = useIsLandscape();

  return (
    <>
      <SegmentedControl<PaceMode>
        label="Pace"
        options={[
          { value: 'fixed', label: 'Fixed' },
          { value: 'voice', label: 'Voice', icon: isCompact ? undefined : AudioLines },
        ]}
        value={mode}
        onChange={teleprompter.selectMode}
        style={styles.pace}
      />
      {!isLandscape && !isAtStart && <RestartButton />}
      <PanelButton label="Rehearse" content={Play} onPress={teleprompter.togglePlayback} />
      <PanelButton
        label={`Countdown, ${countdownSec} seconds`}
        content={`${countdownSec} s`}
        onPress={() => updateSettings(store, { countdownSec: NEXT_COUNTDOWN_SEC[countdownSec] })}
      />
    </>
  );
}

const styles = StyleSheet.create({ pace: { marginRight: 'auto' } });
