import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Scrim } from '@/ui/scrim';
import { MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/ui/theme';
import type { RetargetSession } from '@/workflows/retarget/retarget-session';

const LABEL = 'Tracking object';

export function ObjectProgress({ session }: { session: RetargetSession }): ReactElement | null {
  const progress = useStore(session.state, (state) => state.objectProgress);
  if (progress === null) return null;

  return (
    <Scrim style={styles.bar}>
      <AppText variant="chip" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {LABEL}
      </AppText>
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
