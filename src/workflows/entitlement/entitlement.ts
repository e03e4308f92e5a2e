import { createStore, type StoreApi } from 'zustand/vanilla';

import { addEntitlementListener, getEntitlement } from '@/store/entitlement';

import { createOwnershipCache, isOwned, type OwnershipCacheDependencies } from './ownership-cache';

const SLOW_STORE_THRESHOLD_MS = 15_000;

type StoreRequest = 'buy' | 'restore';

export type StoreResult =
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'nothing_to_restore'
  | 'purchase_failed'
  | 'restore_failed'
  | 'unreachable';

interface EntitlementState {
  /** Localized by the store; null until it has been loaded. */
  price: string | null;
  isPriceLoading: boolean;
  activeRequest: StoreRequest | null;
  /** Whether `activeRequest` has run long enough to offer Cancel. */
  isRequestSlow: boolean;
  /** How the latest request ended; null when it was cancelled. */
  result: StoreResult | null;
}

export interface EntitlementWorkflow {
  state: StoreApi<EntitlementState>;
  loadPrice: () => Promise<void>;
  /** Resolves with null when cancelled, or when another request is active. */
  buyPro: () => Promise<StoreResult | null>;
  /** Resolves with null when cancelled, or when another request is active. */
  restorePro: () => Promise<StoreResult | null>;
  /** Stops waiting for the store. A purchase that completes later still unlocks Pro. */
  cancelRequest: () => void;
  /** Stores the action of the gated control that is opening the Pro sheet. */
  setUnlockCallback: (callback: (() => void) | undefined) => void;
  /** Stops waiting for the store, clears `result`, and runs the unlock callback for Pro. */
  closeOffer: () => void;
}

export function createEntitlement(dependencies: OwnershipCacheDependencies): EntitlementWorkflow {
  const { services, store, notices } = dependencies;
  const { applyOwnership } = createOwnershipCache(dependencies);
  const state = createStore<EntitlementState>(() => ({
    price: null,
    isPriceLoading: false,
    activeRequest: null,
    isRequestSlow: false,
    result: null,
  }));
  let finishedRequestCount = 0;
  let slowRequestTimer: ReturnType<typeof setTimeout> | undefined;
  let isApprovalPending = false;
  let unlockCallback: (() => void) | undefined;

  async function loadPrice(): Promise<void> {
    if (state.getState().price !== null || state.getState().isPriceLoading) return;
    state.setState({ isPriceLoading: true, result: null });
    const timeout = setTimeout(() => {
      state.setState({ isPriceLoading: false, result: 'unreachable' });
    }, SLOW_STORE_THRESHOLD_MS);
    const price = await services.purchases.getPrice();
    clearTimeout(timeout);
    // After a timeout, a later query may have loaded the price first.
    if (state.getState().price !== null) return;

    state.setState({ price, isPriceLoading: false, result: price === null ? 'unreachable' : null });
  }

  async function requestPurchase(): Promise<StoreResult | null> {
    const outcome = await services.purchases.buyPro();
    isApprovalPending = outcome === 'pending';
    if (outcome === 'cancelled') return null;
    if (outcome === 'failed') return 'purchase_failed';
    if (outcome !== 'success') return outcome;
    applyOwnership('purchase');
    return 'purchased';
  }

  async function requestRestore(): Promise<StoreResult | null> {
    const response = await services.purchases.restorePro();
    if (response.outcome === 'cancelled') return null;
    if (response.outcome === 'failed') return 'restore_failed';
    if (response.outcome !== 'success') return response.outcome;
    applyOwnership(response.ownership);
    return isOwned(response.ownership) ? 'restored' : 'nothing_to_restore';
  }

  function finishRequest(result: StoreResult | null): void {
    finishedRequestCount++;
    clearTimeout(slowRequestTimer);
    state.setState({ activeRequest: null, isRequestSlow: false, result });
  }

  async function runRequest(request: StoreRequest): Promise<StoreResult | null> {
    if (state.getState().activeRequest) return null;
    const requestIndex = finishedRequestCount;
    state.setState({ activeRequest: request, result: null });
    slowRequestTimer = setTimeout(() => {
      state.setState({ isRequestSlow: true });
    }, SLOW_STORE_THRESHOLD_MS);

    const result = request === 'buy' ? await requestPurchase() : await requestRestore();
    const isCancelled = requestIndex !== finishedRequestCount;
    if (isCancelled) return null;
    finishRequest(result);
    return result;
  }

  addEntitlementListener(store, ({ isPro }) => {
    if (!isApprovalPending || !isPro) return;
    isApprovalPending = false;
    notices.showNotice({ tone: 'success', message: 'Your Pro purchase was approved' });
  });

  return {
    state,
    loadPrice,
    buyPro: () => runRequest('buy'),
    restorePro: () => runRequest('restore'),
    cancelRequest: () => finishRequest(null),
    setUnlockCallback(callback) {
      unlockCallback = callback;
    },
    closeOffer() {
      const callback = unlockCallback;
      unlockCallback = undefined;
      finishRequest(null);
      if (getEntitlement(store).isPro) callback?.();
    },
  };
}
