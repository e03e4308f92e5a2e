import { act, screen } from '@testing-library/react-native';

import type { Settings } from '@/domain/settings/settings';

import { DRIVE_DIRECTORY_URI } from '../fakes/fake-disk';
import { FAKE_DRIVE } from '../fakes/fake-storage';
import { advanceTime } from '../support/advance-time';
import { pressButton } from '../support/press-button';
import { readVideo } from '../support/read-media';
import { FULL_PROCESSING_MS } from '../support/record-take';
import { renderApp } from '../support/render-app';

const DRIVE_SETTINGS: Partial<Settings> = {
  resolution: '4k',
  destination: 'external',
  driveBookmark: FAKE_DRIVE.bookmark,
  driveName: FAKE_DRIVE.name,
};

async function removeDriveAfter(durationMs: number) {
  const { services } = await renderApp({ settings: DRIVE_SETTINGS });
  await act(() => services.storage.connectDrive());
  await advanceTime(0);
  await pressButton('Record');
  await advanceTime(durationMs);
  await act(() => services.storage.disconnectDrive());
  await advanceTime(500);
  return services;
}

it('acceptance 9: unplugging the drive after 20 s stops the take and keeps those 20 s', async () => {
  const services = await removeDriveAfter(21_500);

  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  expect(screen.getByText('Drive disconnected; take saved up to 00:20')).toBeOnTheScreen();
  const [uri] = services.disk.listUris(DRIVE_DIRECTORY_URI);
  expect(readVideo(services, uri!)).toMatchObject({ width: 3840, durationMs: 20_000 });
});

it('asks for the drive in Library until it returns', async () => {
  const services = await removeDriveAfter(3000);
  await pressButton('Library');
  expect(screen.getByText('Connect the drive')).toBeOnTheScreen();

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

  it('records to the phone only after the user accepts', async () => {
    await renderApp({ settings: DRIVE_SETTINGS });
    await pressButton('Record');
    expect(screen.getByText('Not recording: the drive isn’t connected.')).toBeOnTheScreen();

    await pressButton('Use phone');
    await pressButton('Record');

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  it('says what changes when the ProRes format needs the drive', async () => {
    await renderApp({ isPro: true, settings: { ...DRIVE_SETTINGS, fps: 60, codec: 'prores_422' } });

    await pressButton('Record');
    await pressButton('Use phone');

    expect(screen.getByText(/^Also changed: /)).toBeOnTheScreen();
  });
});
