import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { colors, MAX_CONTROL_FONT_SCALE, radii, spacing } from './theme';

export function ProBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="monitorLabel" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        Pro
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    backgroundColor: colors.accentMuted,
  },
});
