import { act, screen } from '@testing-library/react-native';

import { getSettings } from '@/store/settings';

import { DRIVE_SETTINGS } from '../fakes/fake-storage';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton, pressOption } from '../support/screens/controls';
import { renderSettings } from '../support/screens/render-app';

it.each([
  ['radio', 'JPEG', { photoFileType: 'jpeg' }],
  ['switch', 'Save videos to Photos', { savesVideosToPhotoLibrary: false }],
  ['radio', 'Off', { slowmoAudio: 'off' }],
  ['radio', 'Zoom', { volumeAction: 'zoom' }],
  ['switch', 'Glass look', { isGlassEnabled: true }],
] as const)('stores the %s "%s"', async (role, name, expectedSettings) => {
  const { workflows } = await renderSettings();

  await pressOption(role, name);

  expect(getSettings(workflows.store)).toMatchObject(expectedSettings);
});

it('explains the camera button while the volume buttons zoom', async () => {
  await renderSettings({ settings: { volumeAction: 'zoom' } });

  expect(screen.getByText(/camera button.*zooms out/)).toBeOnTheScreen();
});

it('shows a failed save', async () => {
  const { services } = await renderSettings();
  services.database.setFailingStatements(/INSERT/);

  await pressOption('switch', 'Glass look');

  expect(screen.getAllByText(/Couldn’t save your latest changes/)).not.toHaveLength(0);
});

it('shares the diagnostics file', async () => {
  const { services } = await renderSettings();

  await pressButton('Share diagnostics');

  expect(services.sharing.sharedUris).toEqual([services.files.getUri('diagnostics.json')]);
});

describe('the destination', () => {
  it('becomes the drive that the user picks', async () => {
    const { services } = await renderSettings();
    await act(() => services.storage.connectDrive());

    await pressButton('Record to');
    await pressOption('radio', 'External drive…');

    expect(screen.getByRole('button', { name: 'Record to' })).toHaveAccessibilityValue({
      text: 'Portable SSD',
    });
  });

  it('stays on the phone when the picker is cancelled', async () => {
    const { workflows } = await renderSettings();

    await pressButton('Record to');
    await pressOption('radio', 'External drive…');

    expect(getSettings(workflows.store).destination).toBe('internal');
  });

  it('says when the drive is not connected', async () => {
    await renderSettings({
      settings: DRIVE_SETTINGS,
    });

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });
});

describe('the microphone', () => {
  it('can be one that was connected after Settings opened', async () => {
    const { services, workflows } = await renderSettings();
    await act(() =>
      services.camera.connectAudioInput({ id: 'usb-1', name: 'Studio mic', kind: 'usb' }),
    );

    await pressButton('Microphone');
    await pressOption('radio', 'Studio mic');

    expect(getSettings(workflows.store).audioInputId).toBe('usb-1');
  });

  it('is the built-in one while the chosen one is not connected', async () => {
    await renderSettings({ settings: { audioInputId: 'usb-1' } });

    expect(screen.getByRole('button', { name: 'Microphone' })).toHaveAccessibilityValue({
      text: 'Built-in',
    });
  });
});

describe('Restore', () => {
  it('unlocks a family purchase', async () => {
    const { services } = await renderSettings();
    services.purchases.setAccountOwnership('family');

    await pressButton('Restore purchase');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
    expect(screen.getByText('Shared by family')).toBeOnTheScreen();
  });

  it('reports an unreachable store', async () => {
    const { services } = await renderSettings();
    services.purchases.setOnline(false);

    await pressButton('Restore purchase');

    expect(screen.getByText('Store unreachable; try again')).toBeOnTheScreen();
  });

  it('can be cancelled after 15 s', async () => {
    const { services } = await renderSettings();
    services.purchases.setResponseDelayMs(60_000);
    await pressButton('Restore purchase');

    await advanceTime(15_000);
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
  });
});
