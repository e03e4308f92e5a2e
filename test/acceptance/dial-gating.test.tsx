import { screen } from 'expo-router/testing-library';

import { advanceTime } from '../support/advance-time';
import { dragDial } from '../support/drag-dial';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

it('acceptance 8: ISO opens the Pro sheet, and a purchase continues to a dial that ticks', async () => {
  const { services } = await renderApp();

  await pressButton('ISO');
  expect(screen.getByText('Pro. Yours for good.')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();

  await pressButton('Buy Pro · $19.99');
  await advanceTime(3000);
  expect(screen.getByRole('adjustable', { name: 'ISO dial' })).toHaveAccessibilityValue({
    text: '200',
  });

  services.haptics.playedKinds.length = 0;
  await dragDial(-48);
  expect(services.camera.getControls().exposure?.iso).toBe(400);
  expect(services.haptics.playedKinds).toEqual(['tick', 'tick', 'tick']);
});
