import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { ProBadge } from '@/ui/pro-badge';
import { spacing } from '@/ui/theme';

export interface RowLabelProps {
  title: string;
  /** An explanation, or the reason for `isDisabled`. */
  note?: string | null;
  hasProBadge?: boolean;
  isDisabled?: boolean;
}

export function RowLabel({ title, note, hasProBadge, isDisabled }: RowLabelProps): ReactElement {
  return (
    <View style={[styles.label, Boolean(note) && styles.labelWithNote]}>
      <View style={styles.titleLine}>
        <AppText color={isDisabled ? 'textDisabled' : 'text'} style={styles.title}>
          {title}
        </AppText>
        {hasProBadge && !isDisabled && <ProBadge />}
      </View>
      {note ? (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingVertical: spacing.sm },
  labelWithNote: { paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
