import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/create-fake-services';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

async function dismissHint() {
  const services = createFakeServices();
  services.photoLibrary.setPermission('denied');
  await renderApp({ services });
  await pressButton('Dismiss');
}

it('removes a dismissed Photos hint from Camera', async () => {
  await dismissHint();

  expect(screen.queryByText(/^Photos access is off/)).not.toBeOnTheScreen();
});

it('still offers Photos access in Library', async () => {
  await dismissHint();

  await pressButton('Library');

  expect(screen.getByText(/^Photos access is off/)).toBeOnTheScreen();
});
