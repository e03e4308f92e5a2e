import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/screens/advance-time';
import { pressButton } from '../support/screens/controls';
import { recordTake } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';

/** The second press arrives before React has rendered the result of the first. */
async function pressButtonTwice(name: string) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await advanceTime(0);
}

it('closes one screen on a double tap of Back', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressButton('Scripts');

  await pressButtonTwice('Back');

  expect(screen.getByRole('header', { name: 'Settings' })).toBeOnTheScreen();
});

it('closes only the Pro sheet on a double tap of Close', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressButton('Pro');

  await pressButtonTwice('Close');

  expect(screen.getByRole('header', { name: 'Settings' })).toBeOnTheScreen();
});

it('opens one editor on a double tap of New', async () => {
  await renderApp({ initialUrl: '/scripts' });

  await pressButtonTwice('New');
  await pressButton('Back');

  expect(screen.getByRole('header', { name: 'Scripts' })).toBeOnTheScreen();
});

it.each(['Library', 'Last take'])('opens one screen on a double tap of %s', async (name) => {
  await renderApp();
  await recordTake(1000);

  await pressButtonTwice(name);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

it('opens one share sheet on a double tap of Share', async () => {
  const { services } = await renderApp();
  await recordTake(1000);
  await pressButton('Last take');
  const shareFile = jest
    .spyOn(services.sharing, 'shareFile')
    .mockReturnValue(new Promise(jest.fn()));

  await pressButtonTwice('Share');

  expect(shareFile).toHaveBeenCalledTimes(1);
});
