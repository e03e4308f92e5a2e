import { screen } from '@testing-library/react-native';

import { PHONES } from '../fakes/phones/phones';
import { renderApp } from '../support/render-app';
import { selectMode } from '../support/select-mode';

it('acceptance 12: Slow-mo offers only 120 fps on a phone without 240', async () => {
  await renderApp({ phone: PHONES.old });

  await selectMode('Slow-mo');

  expect(screen.getByRole('radio', { name: '120 fps' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: '240 fps' })).toBeNull();
});
