import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { SegmentedControl } from '@/ui/segmented-control';
import { spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';

import { ROW_MIN_HEIGHT, RowFrame } from './row-frame';
import { RowLabel } from './row-label';
import { describeDisabledOptions, type RowOption } from './row-option';

/** More segments than this seldom fit beside the title, so they fill the line that they wrap to. */
const MAX_COMPACT_OPTION_COUNT = 3;

interface SegmentedRowProps<Value> {
  title: string;
  note?: string | null;
  options: RowOption<Value>[];
  /** No segment is selected when this is not among `options`. */
  value: Value;
  onChange: (value: Value) => void;
}

/** Not a `List.Item`, which screen readers would present as one control. */
export function SegmentedRow<Value>({
  title,
  note,
  options,
  value,
  onChange,
}: SegmentedRowProps<Value>): ReactElement {
  const noteLines = [...(note ? [note] : []), ...describeDisabledOptions(options)];

  return (
    <RowFrame>
      <View style={styles.row}>
        <View style={styles.controlLine}>
          <RowLabel title={title} />
          <SegmentedControl
            label={title}
            options={options.map((option) => ({
              ...option,
              isDisabled: Boolean(option.disabledReason),
            }))}
            value={value}
            onChange={onChange}
            style={options.length > MAX_COMPACT_OPTION_COUNT && styles.wideControl}
          />
        </View>
        {noteLines.map((line) => (
          <AppText key={line} variant="caption" color="textSecondary" style={styles.note}>
            {line}
          </AppText>
        ))}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: (ROW_MIN_HEIGHT - TOUCH_TARGET_SIZE) / 2 },
  controlLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wideControl: { flexGrow: 1, maxWidth: 400 },
  note: { paddingBottom: spacing.sm },
});
