import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatTimecode } from '@/domain/text/format-duration';
import { useWorkflows } from '@/features/root/workflows-context';
import { ControlText } from '@/ui/control-text';
import { colors, radii, spacing } from '@/ui/theme';

import { useRecorderPhase } from '../use-recorder-phase';

export function RecordingTimer(): ReactElement | null {
  const phase = useRecorderPhase();
  const timecode = useStore(useWorkflows().recorder.state, ({ elapsedMs }) =>
    formatTimecode(elapsedMs),
  );

  if (phase !== 'recording' && phase !== 'stopping') return null;
  return (
    <View accessible role="timer" aria-label={`Recording time ${timecode}`} style={styles.timer}>
      <ControlText variant="timer">{timecode}</ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.dangerDark,
    pointerEvents: 'none',
  },
});
