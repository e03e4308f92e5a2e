import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { MODES } from '@/domain/modes/modes';
import type { CaptureMode } from '@/domain/take/take';
import { useProGate } from '@/features/pro/use-pro-gate';
import { useServices } from '@/services/services-context';
import { updateSettings } from '@/store/settings';
import { useAppStore } from '@/store/store-context';
import { ControlText } from '@/ui/control-text';
import { ProBadge } from '@/ui/pro-badge';
import { colors, radii, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface ModeChipProps {
  mode: CaptureMode;
  isSelected: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function ModeChip({ mode, isSelected, onLayout }: ModeChipProps): ReactElement {
  const { haptics } = useServices();
  const store = useAppStore();
  const { isLocked, runUnlocked } = useProGate(MODES[mode].isPro);
  const { label } = MODES[mode];

  function selectMode(): void {
    haptics.playHaptic('tick');
    updateSettings(store, { mode });
  }

  return (
    <Touchable
      accessibilityRole="tab"
      aria-label={isLocked ? `${label}, Pro` : label}
      aria-selected={isSelected}
      onLayout={onLayout}
      onPress={() => runUnlocked(selectMode)}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <ControlText variant="chip" color={isSelected ? 'onAccent' : 'text'}>
          {label}
        </ControlText>
        {isLocked && <ProBadge />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.accent },
});
