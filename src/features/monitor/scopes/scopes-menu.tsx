import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useBackHandler } from '@/features/root/use-back-handler';
import { ControlText } from '@/ui/control-text';
import { DismissArea } from '@/ui/dismiss-area';
import { colors, radii, spacing } from '@/ui/theme';

import { ScopeRow } from './scope-row';

/** Opens on the side of the scopes button, below the histogram. A touch outside closes it. */
export function ScopesMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { content, monitor, scopesButton } = useCameraLayout().regions;
  const isSupported = useCameraState(
    ({ format }) => format?.videoFormat.supportsFrameAnalysis ?? true,
  );
  const bounds = { ...content, left: monitor.left, width: monitor.width };
  const isButtonOnRight = scopesButton.left > bounds.left + bounds.width / 2;
  useBackHandler(onClose);

  return (
    <>
      <DismissArea accessibilityRole="button" aria-label="Close scopes" onPress={onClose} />
      <View style={[styles.bounds, bounds, isButtonOnRight && styles.rightAligned]}>
        <View onAccessibilityEscape={onClose} style={styles.menu}>
          <ScopeRow label="Focus peaking" settingKey="isPeakingEnabled" isDisabled={!isSupported} />
          <ScopeRow label="Zebras" settingKey="isZebraEnabled" isDisabled={!isSupported} />
          <ScopeRow label="Histogram" settingKey="isHistogramEnabled" isDisabled={!isSupported} />
          {!isSupported && (
            <ControlText variant="caption" color="textSecondary" style={styles.note}>
              Not available in this format
            </ControlText>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bounds: {
    position: 'absolute',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  rightAligned: { alignItems: 'flex-end' },
  // Opaque, because the menu can cover hints and the teleprompter.
  menu: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.surfaceHighest,
    backgroundColor: colors.surface,
  },
  note: { paddingBottom: spacing.sm },
});
