import { useMemo } from 'react';
import { useCell, useRow } from 'tinybase/ui-react';

import type { Subscription } from '@capture-engine/contract';

import { addTableListener } from './add-table-listener';
import type { AppStore } from './app-store';
import { SINGLE_ROW_ID } from './schema';
import { useAppStore } from './store-context';

/** The last definite response from the platform's store. */
export interface Entitlement {
  isPro: boolean;
  source: 'purchase' | 'family' | 'none';
  /** Milliseconds since the Unix epoch; null before the first response. */
  verifiedAt: number | null;
}

const DEFAULT_ENTITLEMENT: Entitlement = { isPro: false, source: 'none', verifiedAt: null };

export function getEntitlement(store: AppStore): Entitlement {
  const row = store.preferences.tables.getRow('entitlement', SINGLE_ROW_ID);
  return { ...DEFAULT_ENTITLEMENT, ...row };
}

export function setEntitlement(store: AppStore, entitlement: Entitlement): void {
  store.preferences.tables.setRow('entitlement', SINGLE_ROW_ID, { ...entitlement });
}

export function addEntitlementListener(
  store: AppStore,
  listener: (entitlement: Entitlement) => void,
): Subscription {
  return addTableListener(store.preferences.tables, 'entitlement', () =>
    listener(getEntitlement(store)),
  );
}

export function useEntitlement(): Entitlement {
  const row = useRow('entitlement', SINGLE_ROW_ID, useAppStore().preferences.tables);
  return useMemo(() => ({ ...DEFAULT_ENTITLEMENT, ...row }), [row]);
}

export function useIsPro(): boolean {
  return useCell('entitlement', SINGLE_ROW_ID, 'isPro', useAppStore().preferences.tables) === true;
}
