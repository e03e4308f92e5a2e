import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Scrim } from './scrim';
import { colors, TOUCH_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `overlay` is for a button over the picture. */
  variant?: 'raised' | 'overlay';
  isActive?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  isActive,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const Surface = variant === 'overlay' ? Scrim : View;
  const enabledColor = isActive ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <Surface style={[styles.circle, variant === 'raised' && styles.raised]}>
        <Icon icon={icon} color={isDisabled ? 'textDisabled' : enabledColor} />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.highlight },
});
