import { act, fireEvent, screen } from '@testing-library/react-native';

import { ACCEPTANCE_PHONES } from './acceptance-phones';
import { advanceTime } from '../support/screens/advance-time';
import { fireAccessibilityAction, pressButton } from '../support/screens/controls';
import { fireGesture } from '../support/screens/gestures';
import { renderApp } from '../support/screens/render-app';
import { addScript } from '../support/workflows/add-script';

/** Uses the swipe's accessibility action. test/e2e/scripts.spec.ts performs the swipe itself. */
async function deleteScript(): Promise<void> {
  const card = screen.getByRole('button', { name: 'Edit Lake walk' });
  await fireAccessibilityAction(card, 'delete');
}

describe.each(ACCEPTANCE_PHONES)('on $model', (phone) => {
  it('acceptance 1: a fresh install has no takes and no scripts', async () => {
    await renderApp({ phone });

    await pressButton('Library');
    expect(screen.getByText('No takes yet')).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('Scripts');
    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  });

  it('acceptance 6: the text scrolls at 120 wpm after a 3 s countdown, and a tap pauses it', async () => {
    await renderApp({ phone, isPro: true });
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

    await fireGesture('script-tap');
    await advanceTime(2000);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByTestId('current-text')).toHaveTextContent('w4');
  });

  it('acceptance 7: Undo restores a deleted script, and deleting again empties the list', async () => {
    const { workflows } = await renderApp({ phone, initialUrl: '/scripts' });
    await act(() => addScript(workflows.store, 'We left at six.', 'Lake walk'));

    await deleteScript();
    expect(screen.queryByText('Lake walk')).toBeNull();

    await pressButton('Undo');
    expect(screen.getByText('Lake walk')).toBeOnTheScreen();

    await deleteScript();
    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  });
});
