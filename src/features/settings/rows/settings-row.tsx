import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import { List } from 'react-native-paper';

import { colors, spacing } from '@/ui/theme';

import { RowFrame, ROW_MIN_HEIGHT } from './row-frame';
import { RowLabel, type RowLabelProps } from './row-label';

type RowAccessibilityProps = Pick<
  AccessibilityProps,
  'accessibilityRole' | 'aria-checked' | 'aria-busy' | 'aria-valuetext'
>;

interface SettingsRowProps extends RowLabelProps, RowAccessibilityProps {
  /** Decorative content at the end of the row. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A row that is one control. */
export function SettingsRow({
  title,
  note,
  hasProBadge,
  isDisabled,
  accessory,
  onPress,
  ...accessibilityProps
}: SettingsRowProps): ReactElement {
  return (
    <RowFrame>
      <List.Item
        accessibilityRole="button"
        aria-label={title}
        accessibilityHint={hasProBadge && !isDisabled ? 'Requires Pro' : (note ?? undefined)}
        {...accessibilityProps}
        title={() => (
          <RowLabel title={title} note={note} hasProBadge={hasProBadge} isDisabled={isDisabled} />
        )}
        right={() => accessory}
        disabled={isDisabled}
        onPress={() => onPress()}
        rippleColor={colors.highlight}
        style={styles.item}
        containerStyle={styles.container}
        contentStyle={styles.content}
      />
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 0, paddingRight: spacing.lg },
  container: {
    minHeight: ROW_MIN_HEIGHT,
    marginVertical: 0,
    alignItems: 'center',
    gap: spacing.md,
  },
  content: { flexBasis: 0 },
});
