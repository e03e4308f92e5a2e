import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

it('acceptance 1: a fresh install has no takes and no scripts', async () => {
  await renderApp();

  await pressButton('Library');
  expect(screen.getByText('No takes yet')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Scripts');
  expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
});
