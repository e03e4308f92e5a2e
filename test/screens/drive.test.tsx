import { act, screen } from '@testing-library/react-native';

import { DRIVE_SETTINGS } from '../fakes/fake-storage';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton } from '../support/screens/controls';
import { FULL_PROCESSING_MS, recordUntilDriveRemoval } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';

it('asks for the drive of an unfinished take in Library', async () => {
  const { services } = await renderApp({ settings: DRIVE_SETTINGS });
  await recordUntilDriveRemoval(services, 3000);
  await pressButton('Library');

  expect(screen.getByText('Connect the drive')).toBeOnTheScreen();
});

it('finishes the take when its drive returns', async () => {
  const { services } = await renderApp({ settings: DRIVE_SETTINGS });
  await recordUntilDriveRemoval(services, 3000);
  await pressButton('Library');

  await act(() => services.storage.connectDrive());
  await advanceTime(FULL_PROCESSING_MS);

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

describe('with the drive missing', () => {
  it('names the drive on Camera until it returns', async () => {
    const { services } = await renderApp({ settings: DRIVE_SETTINGS });
    expect(screen.getByText('Connect Portable SSD')).toBeOnTheScreen();

    await act(() => services.storage.connectDrive());
    await advanceTime(0);

    expect(screen.queryByText('Connect Portable SSD')).toBeNull();
  });

  it('says why Record starts no take', async () => {
    await renderApp({ settings: DRIVE_SETTINGS });
    await pressButton('Record');

    expect(screen.getByText('Not recording: the drive isn’t connected')).toBeOnTheScreen();
  });

  it('records to the phone after the user accepts', async () => {
    await renderApp({ settings: DRIVE_SETTINGS });
    await pressButton('Record');

    await pressButton('Use phone');
    await pressButton('Record');

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  it('says what changes when the ProRes format needs the drive', async () => {
    await renderApp({
      isPro: true,
      settings: { ...DRIVE_SETTINGS, resolution: '4k', fps: 60, codec: 'prores_422' },
    });

    await pressButton('Record');
    await pressButton('Use phone');

    expect(screen.getByText(/^Also changed: /)).toBeOnTheScreen();
  });
});
