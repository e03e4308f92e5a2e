import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkflows } from '@/features/root/workflows-context';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { spacing } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';
import { isAtScriptEnd, type TeleprompterState } from '@/workflows/teleprompter/teleprompter-state';

import { PanelButton } from './panel-button';
import { RemainingTime } from './remaining-time';
import { RestartButton } from './restart-button';
import { useTeleprompterState } from '../use-teleprompter-state';

const STATUSES = {
  countdown: { label: 'Get ready', icon: Timer, color: 'text' },
  scrolling: { label: 'Scrolling', icon: ChevronsUp, color: 'text' },
  listening: { label: 'Listening', icon: AudioLines, color: 'accent' },
  paused: { label: 'Paused', icon: Pause, color: 'warning' },
  finished: { label: 'Finished', icon: Check, color: 'accent' },
} as const;

function selectStatus(state: TeleprompterState): keyof typeof STATUSES {
  if (state.phase === 'countdown') return 'countdown';
  if (isAtScriptEnd(state)) return 'finished';
  if (state.phase === 'paused') return 'paused';
  return state.mode === 'voice' ? 'listening' : 'scrolling';
}

/** The status and the buttons of a take or a rehearsal. */
export function RunControls(): ReactElement {
  const { togglePlayback, stopRehearsal } = useWorkflows().teleprompter;
  const status = useTeleprompterState(selectStatus);
  const isTake = useTeleprompterState((state) => state.isTake);
  const isLandscape = useIsLandscape();
  const { label, icon, color } = STATUSES[status];

  return (
    <>
      <View style={styles.status}>
        <Icon icon={icon} size={16} color={color} />
        <ControlText variant="chip" color={color}>
          {label}
        </ControlText>
        {!isLandscape && status !== 'finished' && <RemainingTime />}
      </View>
      {status === 'finished' && <RestartButton />}
      {status === 'paused' && (
        <PanelButton label="Resume" content={Play} onPress={togglePlayback} />
      )}
      {(status === 'scrolling' || status === 'listening') && (
        <PanelButton label="Pause" content={Pause} onPress={togglePlayback} />
      )}
      {!isTake && <PanelButton label="End rehearsal" content={Square} onPress={stopRehearsal} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: spacing.md,
    marginRight: 'auto',
  },
});
