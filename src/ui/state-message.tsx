import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { Icon, type IconComponent } from './icon';
import { type ColorName, colors, radii, spacing } from './theme';

interface StateMessageProps {
  icon?: IconComponent;
  iconColor?: ColorName;
  illustration?: ReactNode;
  title: string;
  text?: string;
  /** Use `textOnScrim` over the picture. */
  textColor?: ColorName;
  action?: ButtonAction;
  /** Further controls, under `action`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An empty, blocked or failed state. It fills its parent, and scrolls when it does not fit. */
export function StateMessage({
  icon,
  iconColor,
  illustration,
  title,
  text,
  textColor = 'textSecondary',
  action,
  children,
  style,
}: StateMessageProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} style={style} contentContainerStyle={styles.content}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={24} color={iconColor} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText accessibilityRole="header" variant="subtitle" style={styles.centered}>
          {title}
        </AppText>
        {text !== undefined && (
          <AppText variant="callout" color={textColor} style={styles.centered}>
            {text}
          </AppText>
        )}
      </View>
      {action && <Button {...action} size="compact" style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  centered: { textAlign: 'center' },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
