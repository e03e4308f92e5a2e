import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

import { AppText } from '@/ui/app-text';
import { colors, radii, spacing } from '@/ui/theme';

interface SettingsSectionProps {
  title: string;
  /** What the rows apply to. */
  scope?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  scope,
  footnote,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <List.Section style={styles.section}>
      <View style={styles.header}>
        <AppText accessibilityRole="header" variant="chip" color="textSecondary">
          {title}
        </AppText>
        {scope !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {scope}
          </AppText>
        )}
      </View>
      <View style={styles.card}>{children}</View>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </List.Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  footnote: { paddingHorizontal: spacing.lg },
});
