import { createStore } from 'zustand/vanilla';

import { openAppStore } from '@/store/app-store';
import { getEntitlement, setEntitlement } from '@/store/entitlement';
import { getSettings, updateSettings } from '@/store/settings';
import { createNotices } from '@/workflows/notices/notices';

import { createEntitlement } from './entitlement';
import { createFakeServices } from '../../../test/fakes/create-fake-services';

jest.useFakeTimers();

async function startEntitlement({ services = createFakeServices(), isProCached = false } = {}) {
  const store = await openAppStore(services, jest.fn());
  if (isProCached) setEntitlement(store, { isPro: true, source: 'purchase', verifiedAt: 1 });
  const notices = createNotices();
  const recorder = { state: createStore(() => ({ phase: 'idle' })) };
  const entitlement = createEntitlement({ services, store, notices, recorder });
  await jest.advanceTimersByTimeAsync(0);
  return { entitlement, store, notices, recorder, purchases: services.purchases };
}

function resolveAfter<Value>(delayMs: number, value: Value) {
  return new Promise<Value>((resolve) => setTimeout(() => resolve(value), delayMs));
}

describe('the cached entitlement', () => {
  it('follows the receipt at launch', async () => {
    const services = createFakeServices();
    services.purchases.setOwnership('family');

    const { store } = await startEntitlement({ services });

    expect(getEntitlement(store)).toMatchObject({ isPro: true, source: 'family' });
  });

  it('stays Pro when the store has no definite answer', async () => {
    const { store } = await startEntitlement({ isProCached: true });

    expect(getEntitlement(store)).toEqual({ isPro: true, source: 'purchase', verifiedAt: 1 });
  });

  it('ignores a launch query that resolves after a purchase', async () => {
    const services = createFakeServices();
    services.purchases.getOwnership = () => resolveAfter(1000, 'not_owned');
    const { entitlement, store } = await startEntitlement({ services });

    await entitlement.buyPro();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getEntitlement(store).isPro).toBe(true);
  });

  it('loses Pro on a revocation', async () => {
    const { purchases, store } = await startEntitlement({ isProCached: true });

    purchases.setOwnership('not_owned');

    expect(getEntitlement(store)).toMatchObject({ isPro: false, source: 'none' });
  });

  it('defers a revocation until the take ends', async () => {
    const { purchases, recorder, store } = await startEntitlement({ isProCached: true });
    recorder.state.setState({ phase: 'recording' });

    purchases.setOwnership('not_owned');
    expect(getEntitlement(store).isPro).toBe(true);

    recorder.state.setState({ phase: 'idle' });
    expect(getEntitlement(store).isPro).toBe(false);
  });

  it('discards a deferred revocation when a grant follows it', async () => {
    const { purchases, recorder, store } = await startEntitlement({ isProCached: true });
    recorder.state.setState({ phase: 'recording' });

    purchases.setOwnership('not_owned');
    purchases.setOwnership('family');
    recorder.state.setState({ phase: 'idle' });

    expect(getEntitlement(store).isPro).toBe(true);
  });
});

describe('buyPro', () => {
  it.each([
    ['success', 'purchased'],
    ['pending', 'pending'],
    ['cancelled', null],
    ['failed', 'purchase_failed'],
    ['unreachable', 'unreachable'],
  ] as const)('maps the outcome %s to %s', async (outcome, expectedResult) => {
    const { entitlement, purchases } = await startEntitlement();
    purchases.setOutcome(outcome);

    expect(await entitlement.buyPro()).toBe(expectedResult);
  });

  it('sends one request for two presses', async () => {
    const { entitlement, purchases } = await startEntitlement();
    const buyPro = jest.spyOn(purchases, 'buyPro');

    await Promise.all([entitlement.buyPro(), entitlement.buyPro()]);

    expect(buyPro).toHaveBeenCalledTimes(1);
  });

  it('shows a notice when a pending purchase is approved', async () => {
    const { entitlement, notices, purchases } = await startEntitlement();
    purchases.setOutcome('pending');
    await entitlement.buyPro();

    purchases.setOwnership('purchase');

    expect(notices.state.getState().queue).toMatchObject([
      { message: 'Your Pro purchase was approved' },
    ]);
  });

  it('becomes slow at 15 seconds', async () => {
    const { entitlement, purchases } = await startEntitlement();
    purchases.setResponseDelayMs(20_000);
    void entitlement.buyPro();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(entitlement.state.getState().isRequestSlow).toBe(false);

    await jest.advanceTimersByTimeAsync(1);
    expect(entitlement.state.getState().isRequestSlow).toBe(true);
  });

  it('unlocks Pro when the purchase completes after Cancel', async () => {
    const { entitlement, purchases, store } = await startEntitlement();
    purchases.setResponseDelayMs(20_000);
    void entitlement.buyPro();

    entitlement.cancelRequest();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getEntitlement(store).isPro).toBe(true);
  });

  it('reports no failure for a request that was cancelled', async () => {
    const { entitlement, purchases } = await startEntitlement();
    purchases.setResponseDelayMs(20_000);
    purchases.setOutcome('failed');
    void entitlement.buyPro();

    entitlement.cancelRequest();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(entitlement.state.getState().result).toBeNull();
  });
});

describe('restorePro', () => {
  it.each(['failed', 'unreachable'] as const)('keeps cached Pro after %s', async (outcome) => {
    const { entitlement, purchases, store } = await startEntitlement({ isProCached: true });
    purchases.setOutcome(outcome);

    await entitlement.restorePro();

    expect(getEntitlement(store)).toEqual({ isPro: true, source: 'purchase', verifiedAt: 1 });
  });
});

describe('loadPrice', () => {
  it('keeps the price of a retry when the first query fails later', async () => {
    const { entitlement, purchases } = await startEntitlement();
    purchases.getPrice = () => resolveAfter(60_000, null);
    void entitlement.loadPrice();
    await jest.advanceTimersByTimeAsync(15_000);
    purchases.getPrice = () => Promise.resolve('$19.99');
    await entitlement.loadPrice();

    await jest.advanceTimersByTimeAsync(45_000);

    expect(entitlement.state.getState()).toMatchObject({ price: '$19.99', result: null });
  });

  it('reports an unreachable store after 15 seconds', async () => {
    const { entitlement, purchases } = await startEntitlement();
    purchases.getPrice = () => resolveAfter(60_000, '$19.99');

    void entitlement.loadPrice();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(entitlement.state.getState()).toMatchObject({
      isPriceLoading: false,
      result: 'unreachable',
    });
  });
});

describe('closeOffer', () => {
  it('runs the unlock callback after a purchase', async () => {
    const { entitlement } = await startEntitlement();
    const onUnlocked = jest.fn();
    entitlement.setUnlockCallback(onUnlocked);
    await entitlement.buyPro();

    entitlement.closeOffer();

    expect(onUnlocked).toHaveBeenCalledTimes(1);
  });

  it('discards the unlock callback when nothing was bought', async () => {
    const { entitlement } = await startEntitlement();
    const onUnlocked = jest.fn();
    entitlement.setUnlockCallback(onUnlocked);
    entitlement.closeOffer();

    await entitlement.buyPro();
    entitlement.closeOffer();

    expect(onUnlocked).not.toHaveBeenCalled();
  });
});

it('leaves a Pro mode when Pro is revoked', async () => {
  const { store, purchases } = await startEntitlement();
  purchases.setOwnership('purchase');
  updateSettings(store, { mode: 'cinematic' });

  purchases.setOwnership('not_owned');

  expect(getSettings(store).mode).toBe('video');
});
