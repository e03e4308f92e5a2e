import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ControlText } from './control-text';
import { Icon, type IconComponent } from './icon';
import { type ColorName, colors, radii, spacing } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName | null; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'highlight', content: 'text' },
  danger: { fill: 'danger', content: 'background' },
  text: { fill: null, content: 'textSecondary' },
  link: { fill: null, content: 'accent' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'large' | 'compact';
  icon?: IconComponent;
  /** Shows a spinner instead of `icon`, and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { fill, content } = VARIANT_COLORS[variant];
  const isInactive = isDisabled || isLoading;
  const inactiveColor = isLoading ? 'textSecondary' : 'textDisabled';
  const contentColor = isInactive ? inactiveColor : content;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isInactive}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'large' && styles.large,
        fill && { backgroundColor: colors[isInactive ? 'highlight' : fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={size === 'large' ? 20 : 18} color={contentColor} />
      )}
      <ControlText
        variant={size === 'large' ? 'heading' : 'label'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  large: { minHeight: 54, gap: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
