import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '@/domain/text/format-date';
import { type DatedTakeId, useTake } from '@/store/takes';
import { useTodayStartMs } from '@/store/use-today-start-ms';
import { AppText } from '@/ui/app-text';
import { spacing } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';
import { useIsTextLarge } from '@/ui/use-is-text-large';

import { buildLibraryRows, type LibraryRow } from './library-rows';
import { TakeCard } from './take-card';

interface TakeCellProps {
  /** Null for the unused cells of a day's last row. */
  takeId: string | null;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onPressTake: (takeId: string) => void;
}

interface TakeGridProps extends Omit<TakeCellProps, 'takeId'> {
  takes: DatedTakeId[];
  bottomPadding: number;
}

function TakeCell({ takeId, selectedIds, onPressTake }: TakeCellProps): ReactElement {
  const take = useTake(takeId);
  return (
    <View style={styles.cell}>
      {take && (
        <TakeCard
          take={take}
          isSelected={selectedIds?.has(take.id)}
          onPress={() => onPressTake(take.id)}
        />
      )}
    </View>
  );
}

export function TakeGrid({
  takes,
  selectedIds,
  bottomPadding,
  onPressTake,
}: TakeGridProps): ReactElement {
  const portraitColumnCount = useIsTextLarge() ? 1 : 2;
  const columnCount = useIsLandscape() ? 2 * portraitColumnCount : portraitColumnCount;
  const todayStartMs = useTodayStartMs();

  function renderRow({ item: row }: { item: LibraryRow }): ReactElement {
    if (row.kind === 'day') {
      return (
        <AppText accessibilityRole="header" variant="chip" color="textSecondary" style={styles.day}>
          {formatDay(row.dayStartMs, todayStartMs)}
        </AppText>
      );
    }
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <TakeCell
            key={columnIndex}
            takeId={row.takeIds[columnIndex] ?? null}
            selectedIds={selectedIds}
            onPressTake={onPressTake}
          />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={buildLibraryRows(takes, columnCount)}
      extraData={selectedIds}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  cell: { flex: 1 },
});
