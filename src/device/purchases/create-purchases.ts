import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import { ignoreRejection } from '@/device/ignore-rejection';
import type { Ownership, PurchaseOutcome, Purchases } from '@/services/purchases';
import type { Subscription } from '@capture-engine/contract';

import { isActiveProPurchase, PRO_PRODUCT_ID, resolveOwnership } from './pro-product';
import { createStoreConnection } from './store-connection';
import { classifyPurchaseError, classifyStoreError } from './store-errors';

function addPurchaseListener(listener: (purchase: Purchase) => void): Subscription {
  // Buying an owned product repeats its transaction, which the default listener would drop.
  return purchaseUpdatedListener(listener, { dedupeTransactionIOS: false });
}

/** After a failure, StoreKit replays the transaction and Play lists it as unacknowledged. */
function finishPurchases(purchases: Purchase[]): void {
  for (const purchase of purchases.filter(isActiveProPurchase)) {
    ignoreRejection(finishTransaction({ purchase, isConsumable: false }));
  }
}

function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

async function fetchPrice(): Promise<string | null> {
  const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
  return products?.[0]?.displayPrice ?? null;
}

async function queryOwnership(): Promise<Ownership> {
  // expo-iap emits no event for a revocation; only the full history shows one.
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  // Play refunds a purchase that is still unacknowledged after three days.
  finishPurchases(purchases.filter(isUnacknowledged));
  return resolveOwnership(purchases);
}

/** The outcome arrives as an event, not as the result of `requestPurchase`. */
function presentPurchaseSheet(): Promise<PurchaseOutcome> {
  const subscriptions: Subscription[] = [];
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    subscriptions.push(
      purchaseErrorListener(reject),
      addPurchaseListener((purchase) => {
        if (isActiveProPurchase(purchase)) resolve('success');
        else if (purchase.purchaseState === 'pending') resolve('pending');
      }),
    );
    const request = { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } };
    requestPurchase({ type: 'in-app', request }).catch(reject);
  }).finally(() => {
    for (const subscription of subscriptions) subscription.remove();
  });
}

export function createPurchases(): Purchases {
  const { sendRequest } = createStoreConnection();
  addPurchaseListener((purchase) => finishPurchases([purchase]));

  return {
    supportsFamilySharing: Platform.OS === 'ios',
    getPrice: () => sendRequest(fetchPrice).catch(() => null),
    getOwnership: () => sendRequest(queryOwnership).catch(() => 'unknown'),
    async buyPro() {
      try {
        if ((await sendRequest(fetchPrice)) === null) return 'unreachable';
        return await sendRequest(presentPurchaseSheet);
      } catch (error) {
        return classifyPurchaseError(error);
      }
    },
    async restorePro() {
      try {
        await sendRequest(() => restorePurchases());
        const ownership = await sendRequest(queryOwnership);
        // Offline, Play answers from its cache; the product query then fails instead.
        if (ownership === 'not_owned') await sendRequest(fetchPrice);
        return { outcome: 'success', ownership };
      } catch (error) {
        return { outcome: classifyStoreError(error) };
      }
    },
    addOwnershipListener: (listener) =>
      addPurchaseListener((purchase) => {
        if (isActiveProPurchase(purchase)) listener(resolveOwnership([purchase]));
      }),
  };
}
