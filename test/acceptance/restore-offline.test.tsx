import { screen } from 'expo-router/testing-library';

import { getEntitlement } from '@/store/entitlement';

import { createFakeServices } from '../fakes/create-fake-services';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

it('acceptance 10: Restore in airplane mode reports the store and changes no entitlement', async () => {
  const services = createFakeServices();
  services.purchases.setAccountOwnership('purchase');
  const { workflows } = await renderApp({ services, initialUrl: '/pro' });
  expect(screen.queryByText('Store unreachable; try again')).not.toBeOnTheScreen();

  services.purchases.setOnline(false);
  await pressButton('Restore purchase');

  expect(screen.getByText('Store unreachable; try again')).toBeOnTheScreen();
  expect(getEntitlement(workflows.store)).toEqual({
    isPro: false,
    source: 'none',
    verifiedAt: null,
  });
});
