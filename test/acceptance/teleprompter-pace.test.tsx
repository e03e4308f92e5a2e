import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/advance-time';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { tapScriptText } from '../support/tap-script-text';

it('acceptance 6: the text scrolls at 120 wpm after a 3 s countdown, and a tap pauses it', async () => {
  await renderApp({ isPro: true });
  await pressButton('Teleprompter');
  await pressButton('Open Scripts');
  await pressButton('New');
  await fireEvent.changeText(screen.getByLabelText('Script'), 'w0 w1 w2 w3 w4 w5 w6 w7 w8 w9');
  await advanceTime(500);
  await pressButton('Use on the camera');
  await advanceTime(1000);
  await pressButton('Teleprompter options');
  await fireEvent(screen.getByLabelText('Speed'), 'valueChange', 120);

  await pressButton('Record');
  await advanceTime(2900);
  expect(screen.getByTestId('current-text')).toHaveTextContent('w0');

  await advanceTime(2400);
  expect(screen.getByTestId('current-text')).toHaveTextContent('w4');

  await tapScriptText();
  await advanceTime(2000);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByTestId('current-text')).toHaveTextContent('w4');
});
