import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/create-fake-services';
import { PHONES } from '../fakes/phones/phones';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton } from '../support/screens/controls';
import { renderApp } from '../support/screens/render-app';

const BUY_LABEL = 'Buy Pro · $19.99';

describe('the offer', () => {
  it('mentions the family where the store shares purchases', async () => {
    await renderApp({ initialUrl: '/pro' });

    expect(screen.getByText('One purchase, shared with your family.')).toBeOnTheScreen();
  });

  it('omits the family where the store does not share purchases', async () => {
    await renderApp({ initialUrl: '/pro', phone: PHONES.android });

    expect(screen.getByText('One purchase, no subscription.')).toBeOnTheScreen();
  });

  it('disables buying while the price loads', async () => {
    const services = createFakeServices();
    services.purchases.getPrice = () => new Promise(() => undefined);

    await renderApp({ services, initialUrl: '/pro' });

    expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
  });

  it('loads the price on "Try again" when the network returns', async () => {
    const services = createFakeServices();
    services.purchases.setOnline(false);
    await renderApp({ services, initialUrl: '/pro' });

    services.purchases.setOnline(true);
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('is replaced by a confirmation for a Pro user', async () => {
    await renderApp({ initialUrl: '/pro', isPro: true });

    expect(screen.getByText('You have Pro.')).toBeOnTheScreen();
    expect(screen.queryByText(BUY_LABEL)).not.toBeOnTheScreen();
  });
});

describe('buying', () => {
  it('confirms a purchase', async () => {
    await renderApp({ initialUrl: '/pro' });

    await pressButton(BUY_LABEL);

    expect(screen.getByText('Pro is unlocked.')).toBeOnTheScreen();
  });

  it('closes the sheet and continues to the gated control after a purchase', async () => {
    const { view, workflows } = await renderApp({ initialUrl: '/pro' });
    const onUnlocked = jest.fn();
    workflows.entitlement.setUnlockCallback(onUnlocked);

    await pressButton(BUY_LABEL);
    await advanceTime(2000);

    expect(view.getPathname()).toBe('/');
    expect(onUnlocked).toHaveBeenCalledTimes(1);
  });

  it('reports a failed purchase', async () => {
    const { services } = await renderApp({ initialUrl: '/pro' });
    services.purchases.setOutcome('failed');

    await pressButton(BUY_LABEL);

    expect(screen.getByText('Purchase failed; try again')).toBeOnTheScreen();
  });

  it('says that a pending purchase waits for approval', async () => {
    const { services } = await renderApp({ initialUrl: '/pro' });
    services.purchases.setOutcome('pending');
    await pressButton(BUY_LABEL);

    expect(screen.getByText('Purchase waiting for approval')).toBeOnTheScreen();
  });

  it('unlocks when a pending purchase is approved', async () => {
    const { services } = await renderApp({ initialUrl: '/pro' });
    services.purchases.setOutcome('pending');
    await pressButton(BUY_LABEL);

    await act(() => services.purchases.setOwnership('purchase'));

    expect(screen.getByText('Pro is unlocked.')).toBeOnTheScreen();
  });

  it('can be cancelled after 15 seconds without an answer', async () => {
    const { services } = await renderApp({ initialUrl: '/pro' });
    services.purchases.setResponseDelayMs(60_000);
    await pressButton(BUY_LABEL);
    await advanceTime(15_000);
    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeBusy();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('restoring', () => {
  it('names a purchase that the family shares', async () => {
    const { services } = await renderApp({ initialUrl: '/pro' });
    services.purchases.setAccountOwnership('family');

    await pressButton('Restore purchase');

    expect(screen.getByText('Shared with you by your family.')).toBeOnTheScreen();
  });

  it('reports an account without a purchase', async () => {
    await renderApp({ initialUrl: '/pro' });

    await pressButton('Restore purchase');

    expect(screen.getByText('No Pro purchase on this store account')).toBeOnTheScreen();
  });
});
