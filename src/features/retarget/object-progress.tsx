import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/ui/button';
import { ControlText } from '@/ui/control-text';
import { ProgressBar } from '@/ui/progress-bar';
import { Scrim } from '@/ui/scrim';
import { radii, spacing } from '@/ui/theme';
import type { RetargetSession } from '@/workflows/retarget/retarget-session';

const LABEL = 'Tracking object';

export function ObjectProgress({ session }: { session: RetargetSession }): ReactElement | null {
  const progress = useStore(session.state, (state) => state.objectProgress);
  if (progress === null) return null;

  return (
    <Scrim style={styles.bar}>
      <ControlText variant="chip">{LABEL}</ControlText>
      <ProgressBar label={LABEL} progress={progress} style={styles.progress} />
      <Button label="Stop" variant="link" size="compact" onPress={session.cancelUpdate} />
    </Scrim>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
  },
  progress: { flex: 1, marginLeft: spacing.md },
});
