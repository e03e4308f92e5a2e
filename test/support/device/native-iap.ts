type Listener = (payload: unknown) => void;

const subscriptions = new Set<{ eventName: string; listener: Listener }>();

/** expo-iap's native module, shaped after its Swift and Kotlin sources. Its JavaScript stays real. */
export const nativeIap = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  syncIOS: jest.fn(),
  addListener(eventName: string, listener: Listener) {
    const subscription = { eventName, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  },
};

export function emitIapEvent(name: 'purchase-updated' | 'purchase-error', payload: object): void {
  for (const { eventName, listener } of [...subscriptions]) {
    if (eventName === name) listener(payload);
  }
}

/** Installs a reachable store in which nothing is owned. */
export function installNativeIap(platform: 'ios' | 'android'): void {
  subscriptions.clear();
  for (const member of Object.values(nativeIap)) {
    if (jest.isMockFunction(member)) member.mockReset();
  }
  nativeIap.initConnection.mockResolvedValue(true);
  nativeIap.syncIOS.mockResolvedValue(true);
  nativeIap.fetchProducts.mockResolvedValue([
    { id: 'pro_unlock', platform, displayPrice: '19,99 €' },
  ]);
  nativeIap.getAvailableItems.mockResolvedValue([]);
  Object.assign(globalThis.expo.modules, { ExpoIap: nativeIap });
}
