import type { Take } from '@/domain/take/take';

import type { AppStore } from './app-store';

export type PendingDeletion = Pick<Take, 'id' | 'driveBookmark' | 'sourcePath'>;

/** Replaces the take's row with a record of the files that are still to be deleted. */
export function startDeletion(store: AppStore, take: PendingDeletion): void {
  const { tables } = store.library;
  const { id, driveBookmark, sourcePath } = take;
  tables.transaction(() => {
    tables.setRow('pendingDeletions', id, { driveBookmark, sourcePath });
    tables.delRow('takes', id);
  });
}

export function finishDeletion(store: AppStore, takeId: string): void {
  store.library.tables.delRow('pendingDeletions', takeId);
}

export function getPendingDeletions(store: AppStore): PendingDeletion[] {
  const rows = Object.entries(store.library.tables.getTable('pendingDeletions'));
  return rows.map(([id, row]) => ({ ...row, id }) as PendingDeletion);
}
