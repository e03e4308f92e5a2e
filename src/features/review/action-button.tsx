import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from '@/ui/control-text';
import { Icon, type IconComponent } from '@/ui/icon';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface ActionButtonProps {
  icon: IconComponent;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionButton({
  icon,
  label,
  isDisabled,
  onPress,
}: ActionButtonProps): ReactElement {
  const color = isDisabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} size={22} color={color} />
      <ControlText variant="footnote" color={color}>
        {label}
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
