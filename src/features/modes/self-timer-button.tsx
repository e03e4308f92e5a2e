import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraIconButton } from '@/features/camera/controls/camera-icon-button';
import { CameraRegion } from '@/features/camera/layout/camera-region';
import { useServices } from '@/services/services-context';
import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';
import { AppText } from '@/ui/app-text';
import { colors, radii, spacing } from '@/ui/theme';

const NEXT_DURATIONS_SEC = { 0: 3, 3: 5, 5: 10, 10: 0 } as const;

export function SelfTimerButton(): ReactElement {
  const { haptics } = useServices();
  const store = useAppStore();
  const durationSec = useSetting('selfTimerSec');
  const isOn = durationSec > 0;

  function cycleDuration(): void {
    haptics.playHaptic('tick');
    updateSettings(store, { selfTimerSec: NEXT_DURATIONS_SEC[durationSec] });
  }

  return (
    <CameraRegion name="selfTimerButton">
      <CameraIconButton
        icon={Timer}
        label={isOn ? `Self-timer, ${durationSec} seconds` : 'Self-timer, off'}
        isActive={isOn}
        onPress={cycleDuration}
      />
      {isOn && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="monoSmallStrong" color="onAccent" allowFontScaling={false}>
            {durationSec}s
          </AppText>
        </View>
      )}
    </CameraRegion>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
