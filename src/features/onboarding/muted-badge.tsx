import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { Scrim } from '@/ui/scrim';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const BADGE_HEIGHT = 28;

interface MutedBadgeProps {
  /** Whether a call or another app has taken the microphone. */
  isAudioLost?: boolean;
}

/** Shows that takes have no sound, and offers microphone access when that is the cause. */
export function MutedBadge({ isAudioLost = false }: MutedBadgeProps): ReactElement | null {
  const { permissions, recorder } = useWorkflows();
  const isGranted = useStore(permissions.state, ({ microphone }) => microphone === 'granted');
  const isIdle = useStore(recorder.state, ({ phase }) => phase === 'idle');
  if (isGranted && !isAudioLost) return null;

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
