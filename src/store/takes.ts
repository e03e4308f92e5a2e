import { useMemo } from 'react';
import type { Row, Store } from 'tinybase/store';
import { useRow, useRowIds } from 'tinybase/ui-react';
import { useStore } from 'zustand';

import type { Take } from '@/domain/take/take';

import type { AppStore } from './app-store';
import { useAppStore } from './store-context';

export type DatedTakeId = Pick<Take, 'id' | 'createdAt'>;
export type TakeChanges = Partial<Omit<Take, 'id'>>;

/** The table schema gives every existing row each cell of `Take`; a missing row is empty. */
function convertRowToTake(id: string, row: Row): Take | null {
  return 'status' in row ? ({ ...row, id } as Take) : null;
}

export function getTake(store: AppStore, takeId: string): Take | null {
  return convertRowToTake(takeId, store.library.tables.getRow('takes', takeId));
}

/** In no particular order. */
export function getTakeIds(store: AppStore): string[] {
  return store.library.tables.getRowIds('takes');
}

export function sortOldestFirst(tables: Store, takeIds: string[]): DatedTakeId[] {
  return takeIds
    .map((id) => ({ id, createdAt: Number(tables.getCell('takes', id, 'createdAt')) }))
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns the ids of the takes whose field `key` equals `value`, oldest first. */
export function findTakeIds<Key extends keyof TakeChanges>(
  store: AppStore,
  key: Key,
  value: Take[Key],
): string[] {
  const { tables } = store.library;
  const takeIds = getTakeIds(store).filter((id) => tables.getCell('takes', id, key) === value);
  return sortOldestFirst(tables, takeIds).map(({ id }) => id);
}

export function insertTake(store: AppStore, { id, ...cells }: Take): void {
  store.library.tables.setRow('takes', id, cells);
}

/** Does nothing when the take was deleted, so a late result cannot recreate its row. */
export function updateTake(store: AppStore, takeId: string, changes: TakeChanges): void {
  const { tables } = store.library;
  if (tables.hasRow('takes', takeId)) tables.setPartialRow('takes', takeId, changes);
}

/** Calls `listener` when field `key` of any take changes. It must defer writes to the library. */
export function addTakeFieldListener(
  store: AppStore,
  key: keyof TakeChanges,
  listener: (takeId: string) => void,
): void {
  store.library.tables.addCellListener('takes', null, key, (_tables, _tableId, takeId) =>
    listener(takeId),
  );
}

export function useIsLibraryLoaded(): boolean {
  return useStore(useAppStore().library.state, ({ loadStatus }) => loadStatus !== 'loading');
}

export function useTake(takeId: string | null): Take | null {
  const rowId = takeId ?? '';
  const row = useRow('takes', rowId, useAppStore().library.tables);
  return useMemo(() => convertRowToTake(rowId, row), [rowId, row]);
}

/** Newest first. Empty while the library loads, which avoids sorting again after every row. */
export function useDatedTakeIds(): DatedTakeId[] {
  const { tables } = useAppStore().library;
  const takeIds = useRowIds('takes', useIsLibraryLoaded() ? tables : undefined);
  // `createdAt` never changes. TinyBase's useSortedRowIds would sort the table in every render.
  return useMemo(() => sortOldestFirst(tables, takeIds).reverse(), [tables, takeIds]);
}

export function useLatestTakeId(): string | null {
  return useDatedTakeIds()[0]?.id ?? null;
}
