import { act, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton } from '../support/screens/controls';
import { renderApp } from '../support/screens/render-app';

async function completeFirstLaunch(deniedPermission?: 'camera' | 'microphone' | 'photoLibrary') {
  const services = createFakeServices({ permission: 'undetermined' });
  if (deniedPermission === 'photoLibrary') services.photoLibrary.setPromptAnswer('denied');
  else if (deniedPermission) services.camera.setPromptAnswer(deniedPermission, 'denied');
  await renderApp({ services });
  await pressButton('Continue');
  await advanceTime(1000);
  return services;
}

async function returnFromSystemSettings({ appState }: FakeServices) {
  await act(() => appState.setForeground(false));
  await act(() => appState.setForeground(true));
  await advanceTime(1000);
}

describe('first launch', () => {
  it('shows no system prompt before Continue', async () => {
    const { services } = await renderApp({ permission: 'undetermined' });

    expect(screen.getByRole('header', { name: /Film wide once/ })).toBeOnTheScreen();
    expect(await services.camera.getPermission('camera')).toBe('undetermined');
  });

  it('leads to Camera when everything is granted', async () => {
    await completeFirstLaunch();

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  it('runs again when a backup restored the settings without the permissions', async () => {
    await renderApp({ permission: 'undetermined', settings: { hasCompletedOnboarding: true } });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  it('opens the system settings from the notice', async () => {
    const services = await completeFirstLaunch('camera');

    await pressButton('Open Settings');

    expect(services.system.getSettingsOpenCount()).toBe(1);
  });

  it('shows Camera after a grant in the system settings', async () => {
    const services = await completeFirstLaunch('camera');

    services.camera.setPermission('camera', 'granted');
    await returnFromSystemSettings(services);

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });
});

describe('with the microphone denied', () => {
  it('records with a muted badge', async () => {
    await completeFirstLaunch('microphone');

    await pressButton('Record');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
    expect(screen.getByText('Muted')).toBeOnTheScreen();
  });

  it('opens the system settings from the badge', async () => {
    const services = await completeFirstLaunch('microphone');

    await pressButton('Muted. Allow microphone access');

    expect(services.system.getSettingsOpenCount()).toBe(1);
  });
});

describe('with Photos denied', () => {
  it('opens the system settings from the Library banner', async () => {
    const services = await completeFirstLaunch('photoLibrary');
    await pressButton('Library');

    await pressButton('Allow');

    expect(services.system.getSettingsOpenCount()).toBe(1);
  });

  it('removes the banner after a grant in the system settings', async () => {
    const services = await completeFirstLaunch('photoLibrary');
    await pressButton('Library');
    const banner = screen.getByText(/Photos access is off/);

    services.photoLibrary.setPermission('granted');
    await returnFromSystemSettings(services);

    expect(banner).not.toBeOnTheScreen();
  });
});

describe('after the Photos hint is dismissed', () => {
  async function dismissHint() {
    const services = createFakeServices();
    services.photoLibrary.setPermission('denied');
    await renderApp({ services });
    await pressButton('Dismiss');
  }

  it('removes it from Camera', async () => {
    await dismissHint();

    expect(screen.queryByText(/^Photos access is off/)).not.toBeOnTheScreen();
  });

  it('still offers Photos access in Library', async () => {
    await dismissHint();

    await pressButton('Library');

    expect(screen.getByText(/^Photos access is off/)).toBeOnTheScreen();
  });
});
