import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProGate } from '@/features/pro/use-pro-gate';
import { useServices } from '@/services/services-context';
import { ControlText } from '@/ui/control-text';
import { Icon, type IconComponent } from '@/ui/icon';
import { colors, radii, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface OptionButtonProps {
  role: 'radio' | 'switch' | 'button';
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconComponent;
  isSelected?: boolean;
  /** On the free tier, `onPress` then runs only after a purchase. */
  requiresPro?: boolean;
  onPress: () => void;
}

export function OptionButton({
  role,
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  requiresPro = false,
  onPress,
}: OptionButtonProps): ReactElement {
  const { haptics } = useServices();
  const { isLocked, runUnlocked } = useProGate(requiresPro);
  const color = isSelected ? 'accent' : 'text';

  function selectOption(): void {
    haptics.playHaptic('tick');
    onPress();
  }

  return (
    <Touchable
      accessibilityRole={role}
      aria-label={isLocked ? `${accessibilityLabel}, Pro` : accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => runUnlocked(selectOption)}
      style={styles.target}
    >
      <View style={[styles.option, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <ControlText variant="modeOption" color={color}>
          {label}
        </ControlText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  option: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.highlight },
});
