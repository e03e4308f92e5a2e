import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/advance-time';
import { renderApp } from '../support/render-app';

it('records with a volume button on Camera', async () => {
  const { services } = await renderApp();

  await act(() => services.camera.pressHardwareButton('volume_up'));
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
});

it.each(['/library', '/pro'])('does not record with a volume button on %s', async (initialUrl) => {
  const { services, workflows } = await renderApp({ initialUrl });

  await act(() => services.camera.pressHardwareButton('volume_up'));

  expect(workflows.recorder.state.getState().phase).toBe('idle');
});
