import { useCallback, useSyncExternalStore } from 'react';
import type { Store } from 'tinybase/store';

import { addTableListener } from './add-table-listener';
import { useAppStore } from './store-context';
import { useIsLibraryLoaded } from './takes';

export function sumTakeSizeBytes(tables: Store): number {
  return tables
    .getRowIds('takes')
    .reduce((totalBytes, id) => totalBytes + Number(tables.getCell('takes', id, 'sizeBytes')), 0);
}

/** Zero while the library loads, which avoids summing again after every row. */
export function useLibrarySizeBytes(): number {
  const { tables } = useAppStore().library;
  const isLoaded = useIsLibraryLoaded();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = addTableListener(tables, 'takes', onChange);
      return () => subscription.remove();
    },
    [tables],
  );
  return useSyncExternalStore(subscribe, () => (isLoaded ? sumTakeSizeBytes(tables) : 0));
}
