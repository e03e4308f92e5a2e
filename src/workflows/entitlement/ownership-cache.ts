import type { StoreApi } from 'zustand/vanilla';

import { MODES } from '@/domain/modes/modes';
import type { Ownership } from '@/services/purchases';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { getEntitlement, setEntitlement } from '@/store/entitlement';
import { getSettings, updateSettings } from '@/store/settings';
import type { Notices } from '@/workflows/notices/notices';

export interface OwnershipCacheDependencies {
  services: Pick<Services, 'purchases' | 'appState' | 'clock'>;
  store: AppStore;
  notices: Notices;
  recorder: { state: Pick<StoreApi<{ phase: string }>, 'getState' | 'subscribe'> };
}

interface OwnershipCache {
  applyOwnership: (ownership: Ownership) => void;
}

export function isOwned(ownership: Ownership): ownership is 'purchase' | 'family' {
  return ownership === 'purchase' || ownership === 'family';
}

/** Keeps the cached entitlement equal to the store's latest definite response. */
export function createOwnershipCache({
  services,
  store,
  notices,
  recorder,
}: OwnershipCacheDependencies): OwnershipCache {
  let isRevocationDeferred = false;
  let responseCount = 0;

  function applyOwnership(ownership: Ownership): void {
    if (ownership === 'unknown') return;
    responseCount++;

    const isRevocation = ownership === 'not_owned' && getEntitlement(store).isPro;
    isRevocationDeferred = isRevocation && recorder.state.getState().phase !== 'idle';
    if (isRevocationDeferred) return;

    setEntitlement(store, {
      isPro: isOwned(ownership),
      source: isOwned(ownership) ? ownership : 'none',
      verifiedAt: services.clock.getTimeMs(),
    });
    if (isRevocation) {
      // A stored Pro mode would replace the one on screen after a later purchase.
      if (MODES[getSettings(store).mode].isPro) updateSettings(store, { mode: 'video' });
      notices.showNotice({ tone: 'warning', message: 'Pro is no longer on this store account' });
    }
  }

  async function refreshOwnership(): Promise<void> {
    const responseCountBeforeQuery = responseCount;
    const ownership = await services.purchases.getOwnership();
    // A purchase that completed during the query is newer than the query's result.
    if (responseCount === responseCountBeforeQuery) applyOwnership(ownership);
  }

  services.purchases.addOwnershipListener(applyOwnership);
  services.appState.addForegroundListener((isInForeground) => {
    if (isInForeground) void refreshOwnership();
  });
  recorder.state.subscribe(({ phase }) => {
    if (isRevocationDeferred && phase === 'idle') applyOwnership('not_owned');
  });
  void refreshOwnership();

  return { applyOwnership };
}
