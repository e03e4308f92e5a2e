import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { Icon, type IconComponent } from './icon';
import { colors, MAX_CONTROL_FONT_SCALE, radii, spacing } from './theme';

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: 'info' | 'warning';
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline message that stays for as long as its condition holds. */
export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactElement {
  const isWarning = tone === 'warning';

  return (
    <View style={[styles.banner, isWarning && styles.warning, style]}>
      <Icon icon={icon} color={isWarning ? 'warning' : 'text'} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.message, !action && styles.lastChild]}
      >
        {message}
      </AppText>
      {action && <Button {...action} variant="link" size="compact" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.overlay,
    backgroundColor: colors.highlight,
  },
  warning: { backgroundColor: colors.warningMuted },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
  lastChild: { paddingRight: spacing.lg },
});
