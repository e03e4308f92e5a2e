import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, type ButtonAction } from './button';
import { ControlText } from './control-text';
import { Icon, type IconComponent } from './icon';
import { colors, radii, spacing } from './theme';
import { Touchable } from './touchable';

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: 'info' | 'warning';
  action?: ButtonAction;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline message that stays for as long as its condition holds. */
export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const isWarning = tone === 'warning';

  return (
    <View style={[styles.banner, isWarning && styles.warning, style]}>
      <Icon icon={icon} color={isWarning ? 'warning' : 'text'} />
      <ControlText variant="caption" style={[styles.message, !action && styles.lastChild]}>
        {message}
      </ControlText>
      {action && <Button {...action} variant="link" size="compact" />}
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.dismissButton}>
          <Icon icon={X} size={18} color="textOnScrim" />
        </Touchable>
      )}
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
  dismissButton: { justifyContent: 'center', paddingLeft: spacing.sm },
  lastChild: { paddingRight: spacing.lg },
});
