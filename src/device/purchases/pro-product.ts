import type { Purchase } from 'expo-iap';
import { Platform } from 'react-native';

import type { Ownership } from '@/services/purchases';

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_ID = 'pro_unlock';

function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
}

function isFamilyShared(purchase: Purchase): boolean {
  return 'ownershipTypeIOS' in purchase && purchase.ownershipTypeIOS === 'family_shared';
}

export function isActiveProPurchase(purchase: Purchase): boolean {
  const { productId, purchaseState } = purchase;
  return productId === PRO_PRODUCT_ID && purchaseState === 'purchased' && !isRevoked(purchase);
}

export function resolveOwnership(purchases: Purchase[]): Ownership {
  const activePurchases = purchases.filter(isActiveProPurchase);
  if (activePurchases.length > 0)
    return activePurchases.every(isFamilyShared) ? 'family' : 'purchase';

  // StoreKit sometimes omits a valid purchase, so only a revocation proves that Pro is not owned.
  const hasRevocation = purchases.some(
    (purchase) => purchase.productId === PRO_PRODUCT_ID && isRevoked(purchase),
  );
  return Platform.OS === 'ios' && !hasRevocation ? 'unknown' : 'not_owned';
}
