import { Platform } from 'react-native';

import { createPurchases } from './create-purchases';
import { emitIapEvent, installNativeIap, nativeIap } from '../../../test/support/device/native-iap';

const PURCHASE = {
  id: '1',
  productId: 'pro_unlock',
  purchaseState: 'purchased',
  transactionDate: 0,
  quantity: 1,
  isAutoRenewing: false,
};
const APPLE_PURCHASE = {
  ...PURCHASE,
  store: 'apple',
  transactionId: '1',
  ownershipTypeIOS: 'purchased',
  revocationDateIOS: null,
};
const FAMILY_PURCHASE = { ...APPLE_PURCHASE, ownershipTypeIOS: 'family_shared' };
const REVOKED_PURCHASE = { ...APPLE_PURCHASE, revocationDateIOS: 1 };
const GOOGLE_PURCHASE = {
  ...PURCHASE,
  store: 'google',
  purchaseToken: 'token',
  isAcknowledgedAndroid: false,
};

function createPurchasesOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  installNativeIap(platform);
  return createPurchases();
}

function stubPurchaseEvent(...event: Parameters<typeof emitIapEvent>) {
  nativeIap.requestPurchase.mockImplementation(() => emitIapEvent(...event));
}

describe('getOwnership', () => {
  it.each([
    ['a purchase', 'ios', 'purchase', [APPLE_PURCHASE]],
    ['a family grant', 'ios', 'family', [FAMILY_PURCHASE]],
    ['a revocation', 'ios', 'not_owned', [REVOKED_PURCHASE]],
    ['a purchase after a revocation', 'ios', 'purchase', [REVOKED_PURCHASE, APPLE_PURCHASE]],
    ['an empty response', 'ios', 'unknown', []],
    ['an empty response', 'android', 'not_owned', []],
    [
      'a pending purchase',
      'android',
      'not_owned',
      [{ ...GOOGLE_PURCHASE, purchaseState: 'pending' }],
    ],
  ] as const)('reports %s on %s as %s', async (_, platform, expected, items) => {
    const purchases = createPurchasesOn(platform);
    nativeIap.getAvailableItems.mockResolvedValue(items);

    expect(await purchases.getOwnership()).toBe(expected);
  });

  it('reads the whole history on iOS, which includes revoked transactions', async () => {
    await createPurchasesOn('ios').getOwnership();

    const onlyIncludeActiveItems = false;
    expect(nativeIap.getAvailableItems).toHaveBeenCalledWith(false, onlyIncludeActiveItems);
  });

  it('reports a failed query as unknown', async () => {
    const purchases = createPurchasesOn('android');
    nativeIap.getAvailableItems.mockRejectedValue({ code: 'service-error' });

    expect(await purchases.getOwnership()).toBe('unknown');
  });

  it('acknowledges a Play purchase that completed while the app was closed', async () => {
    const purchases = createPurchasesOn('android');
    nativeIap.getAvailableItems.mockResolvedValue([GOOGLE_PURCHASE]);

    await purchases.getOwnership();

    expect(nativeIap.acknowledgePurchaseAndroid).toHaveBeenCalledWith('token');
  });
});

describe('buyPro', () => {
  it('finishes the transaction of a purchase', async () => {
    const purchases = createPurchasesOn('ios');
    stubPurchaseEvent('purchase-updated', APPLE_PURCHASE);

    await purchases.buyPro();

    expect(nativeIap.finishTransaction.mock.calls).toEqual([[APPLE_PURCHASE, false]]);
  });

  it('succeeds when StoreKit repeats a transaction that it has already delivered', async () => {
    const purchases = createPurchasesOn('ios');
    emitIapEvent('purchase-updated', APPLE_PURCHASE);
    stubPurchaseEvent('purchase-updated', APPLE_PURCHASE);

    expect(await purchases.buyPro()).toBe('success');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'success'],
    ['network-error', 'unreachable'],
    ['purchase-error', 'failed'],
  ])('reports code=%s as %s', async (code, expected) => {
    const purchases = createPurchasesOn('ios');
    stubPurchaseEvent('purchase-error', { code });

    expect(await purchases.buyPro()).toBe(expected);
  });

  it('leaves a pending Play purchase unacknowledged', async () => {
    const purchases = createPurchasesOn('android');
    stubPurchaseEvent('purchase-updated', { ...GOOGLE_PURCHASE, purchaseState: 'pending' });

    expect(await purchases.buyPro()).toBe('pending');
    expect(nativeIap.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });
});

describe('restorePro', () => {
  it('reports the ownership after synchronizing', async () => {
    const purchases = createPurchasesOn('ios');
    nativeIap.getAvailableItems.mockResolvedValue([FAMILY_PURCHASE]);

    expect(await purchases.restorePro()).toEqual({ outcome: 'success', ownership: 'family' });
  });

  it('reports a failed App Store synchronization as unreachable', async () => {
    const purchases = createPurchasesOn('ios');
    nativeIap.syncIOS.mockRejectedValue({ code: 'service-error' });

    expect(await purchases.restorePro()).toEqual({ outcome: 'unreachable' });
  });

  it('reports an empty response from an offline Play Store as unreachable', async () => {
    const purchases = createPurchasesOn('android');
    nativeIap.fetchProducts.mockRejectedValue({ code: 'network-error' });

    expect(await purchases.restorePro()).toEqual({ outcome: 'unreachable' });
  });
});

it('reports a family grant that arrives with no request', () => {
  const listener = jest.fn();
  createPurchasesOn('ios').addOwnershipListener(listener);

  emitIapEvent('purchase-updated', FAMILY_PURCHASE);

  expect(listener.mock.calls).toEqual([['family']]);
});

it('connects on a later request after a failed connection', async () => {
  const purchases = createPurchasesOn('ios');
  nativeIap.initConnection.mockRejectedValueOnce(new Error('unavailable'));

  expect([await purchases.getPrice(), await purchases.getPrice()]).toEqual([null, '19,99 €']);
});

it('reconnects and repeats a request that finds the store disconnected', async () => {
  const purchases = createPurchasesOn('android');
  nativeIap.fetchProducts.mockRejectedValueOnce({ code: 'service-disconnected' });

  expect(await purchases.getPrice()).toBe('19,99 €');
  expect(nativeIap.initConnection).toHaveBeenCalledTimes(2);
});
