import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from './control-text';
import { colors, radii, spacing } from './theme';

export function ProBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <ControlText variant="monitorLabel" color="accent">
        Pro
      </ControlText>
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
