import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MODES } from '@/domain/modes/modes';
import { useIsPermissionGranted } from '@/features/onboarding/use-is-permission-granted';
import { useWorkflows } from '@/features/root/workflows-context';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { Scrim } from '@/ui/scrim';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useCameraMode } from '../use-camera-mode';
import { useCameraState } from '../use-camera-state';
import { useRecorderPhase } from '../use-recorder-phase';

const BADGE_HEIGHT = 28;

/** Shows that takes have no sound, and offers microphone access when that is the cause. */
export function MutedBadge(): ReactElement | null {
  const { permissions } = useWorkflows();
  const isGranted = useIsPermissionGranted('microphone');
  const isIdle = useRecorderPhase() === 'idle';
  const isInterrupted = useCameraState(({ interruption }) => interruption.isAudioInterrupted);
  const { recordsAudio } = MODES[useCameraMode()];
  if (!recordsAudio || (isGranted && !isInterrupted)) return null;

  const badge = (
    <Scrim style={styles.badge}>
      <Icon icon={MicOff} size={14} color="warning" />
      <ControlText variant="chip">Muted</ControlText>
    </Scrim>
  );

  // Opening the system settings would end a running take.
  if (isGranted || !isIdle) return <View accessible>{badge}</View>;

  return (
    <Touchable
      aria-label="Muted. Allow microphone access"
      onPress={() => void permissions.requestPermission('microphone')}
      style={styles.target}
    >
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: BADGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.overlay,
  },
  target: { justifyContent: 'center', marginVertical: (BADGE_HEIGHT - TOUCH_TARGET_SIZE) / 2 },
});
