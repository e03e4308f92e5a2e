import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Take } from '@/domain/take/take';

import { addTableListener } from './add-table-listener';
import { useAppStore } from './store-context';
import { useTakeIds } from './takes';

export type DatedTakeId = Pick<Take, 'id' | 'createdAt'>;

/** Newest first. `createdAt` never changes, so only an added or deleted take updates the list. */
export function useDatedTakeIds(): DatedTakeId[] {
  const { tables } = useAppStore().library;
  const takeIds = useTakeIds();
  return useMemo(
    () =>
      takeIds.map((id) => ({ id, createdAt: Number(tables.getCell('takes', id, 'createdAt')) })),
    [tables, takeIds],
  );
}

export function useLibrarySizeBytes(): number {
  const { tables } = useAppStore().library;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = addTableListener(tables, 'takes', onChange);
      return () => subscription.remove();
    },
    [tables],
  );
  return useSyncExternalStore(subscribe, () =>
    tables
      .getRowIds('takes')
      .reduce((totalBytes, id) => totalBytes + Number(tables.getCell('takes', id, 'sizeBytes')), 0),
  );
}
