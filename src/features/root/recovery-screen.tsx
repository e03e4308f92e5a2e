import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatTimecode } from '@/domain/text/format-duration';
import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { colors, radii, spacing } from '@/ui/theme';

import { useWorkflows } from './workflows-context';

interface RecoveryScreenProps {
  error: Error;
  onRetry: () => void;
  /** Absent on the home screen. */
  onBack?: () => void;
}

/** Replaces a screen that threw. A running recording continues, and can be stopped from here. */
export function RecoveryScreen({ error, onRetry, onBack }: RecoveryScreenProps): ReactElement {
  const { diagnosticsLog, recorder } = useWorkflows();
  const { phase, elapsedMs } = useStore(recorder.state);
  const isRecording = phase !== 'idle';

  useEffect(() => {
    diagnosticsLog.logError('renderScreen', error);
  }, [diagnosticsLog, error]);

  return (
    <Screen>
      <StateMessage
        icon={TriangleAlert}
        iconColor="warning"
        title="This screen stopped working"
        text={isRecording ? 'Your take is still recording.' : 'Your takes are safe.'}
        action={{ label: 'Try again', onPress: onRetry }}
      >
        {isRecording && (
          <View style={styles.recordingBar}>
            <AppText accessibilityRole="timer" variant="timer">
              {formatTimecode(elapsedMs)}
            </AppText>
            <Button
              label="Stop recording"
              variant="danger"
              size="compact"
              isLoading={phase === 'stopping'}
              onPress={recorder.pressShutter}
            />
          </View>
        )}
        {onBack && <Button label="Back" variant="text" size="compact" onPress={onBack} />}
      </StateMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  recordingBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
    paddingLeft: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
