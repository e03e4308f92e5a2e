import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { pressButton } from '../support/screens/controls';
import { recordTake } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';

const backHandlers = new Set<() => unknown>();

/** Call it after `renderApp`, so that the router's own handler is not collected. */
function collectBackHandlers() {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    const handler = listener as () => unknown;
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
}

/** Returns whether a screen consumed the event. */
async function pressBack() {
  let isConsumed = false;
  await act(() => {
    isConsumed = [...backHandlers].reverse().some((handler) => handler());
  });
  return isConsumed;
}

afterEach(() => jest.restoreAllMocks());

it('leaves an idle camera', async () => {
  await renderApp();
  collectBackHandlers();
  await recordTake(3000);

  expect(await pressBack()).toBe(false);
});

it('does not leave the camera during a take', async () => {
  await renderApp();
  collectBackHandlers();
  await pressButton('Record');

  expect(await pressBack()).toBe(true);
});

it('closes the scopes menu', async () => {
  await renderApp();
  collectBackHandlers();
  await pressButton('Scopes');

  await pressBack();

  expect(screen.queryByRole('switch', { name: 'Zebras' })).not.toBeOnTheScreen();
});

it('ends the selection in Library', async () => {
  await renderApp();
  await recordTake(3000);
  await pressButton('Library');
  collectBackHandlers();
  await pressButton('Select');

  await pressBack();

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});
