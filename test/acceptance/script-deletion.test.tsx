import { act, fireEvent, screen } from '@testing-library/react-native';

import { addScript } from '../support/add-script';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

/** Uses the swipe's accessibility action. test/e2e/scripts.spec.ts performs the swipe itself. */
async function deleteScript(): Promise<void> {
  const card = screen.getByRole('button', { name: 'Edit Lake walk' });
  await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

it('acceptance 7: Undo restores a deleted script, and deleting again empties the list', async () => {
  const { workflows } = await renderApp({ initialUrl: '/scripts' });
  await act(() => addScript(workflows.store, 'We left at six.', 'Lake walk'));

  await deleteScript();
  expect(screen.queryByText('Lake walk')).toBeNull();

  await pressButton('Undo');
  expect(screen.getByText('Lake walk')).toBeOnTheScreen();

  await deleteScript();
  expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
});
