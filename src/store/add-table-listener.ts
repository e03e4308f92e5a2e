import type { Store } from 'tinybase/store';

import type { Subscription } from '@capture-engine/contract';

/**
 * Calls `listener` after each transaction that changes the table. TinyBase ignores writes that a
 * listener makes to the same store, so `listener` must defer those.
 */
export function addTableListener(
  tables: Store,
  tableId: string,
  listener: () => void,
): Subscription {
  const listenerId = tables.addTableListener(tableId, listener);
  return { remove: () => tables.delListener(listenerId) };
}
