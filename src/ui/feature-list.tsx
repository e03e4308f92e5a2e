import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconComponent } from './icon';
import { colors, radii, spacing } from './theme';

export interface FeatureListItem {
  icon: IconComponent;
  title: string;
  text: string;
}

export function FeatureList({ items }: { items: readonly FeatureListItem[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.row}>
          <View style={styles.iconTile}>
            <Icon icon={icon} color="accent" />
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.accentMuted,
  },
  texts: { flex: 1 },
});
