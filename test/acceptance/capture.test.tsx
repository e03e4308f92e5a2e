import { screen } from '@testing-library/react-native';

import { getCenterX } from '@/domain/tracking/box-geometry';

import { ACCEPTANCE_PHONES, removeFrameRate } from './acceptance-phones';
import { DRIVE_DIRECTORY_URI } from '../fakes/fake-disk';
import { DRIVE_SETTINGS } from '../fakes/fake-storage';
import { PHONES } from '../fakes/phones/phones';
import { twoStandingScene } from '../fakes/scenes';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton, selectMode } from '../support/screens/controls';
import { fireGesture } from '../support/screens/gestures';
import { FULL_PROCESSING_MS, recordUntilDriveRemoval } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';
import { readSavedPhotos, readSavedVideo, readVideo } from '../support/workflows/read-media';

describe.each(ACCEPTANCE_PHONES)('on $model', (phone) => {
  it('acceptance 9: unplugging the drive after 20 s stops the take and keeps those 20 s', async () => {
    const { services } = await renderApp({
      phone,
      settings: { ...DRIVE_SETTINGS, resolution: '4k' },
    });

    await recordUntilDriveRemoval(services, 21_500);

    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
    expect(screen.getByText('Drive disconnected; take saved up to 00:20')).toBeOnTheScreen();
    const [uri] = services.disk.listUris(DRIVE_DIRECTORY_URI);
    expect(readVideo(services, uri!)).toMatchObject({ width: 3840, durationMs: 20_000 });
  });

  it('acceptance 11: a landscape photo also saves a 9:16 copy centered on the person', async () => {
    const { services } = await renderApp({ phone, scene: twoStandingScene });
    await selectMode('Photo');

    await pressButton('Take photo');
    await advanceTime(500);

    const [photo, copy] = readSavedPhotos(services);
    expect(services.photoLibrary.listAssets()).toHaveLength(2);
    expect(photo!.width / photo!.height).toBeCloseTo(4 / 3);
    expect(copy!.width / copy!.height).toBeCloseTo(9 / 16);
    expect(getCenterX(copy!.cropRect!)).toBeCloseTo(0.25);
  });
});

it.each([...ACCEPTANCE_PHONES, PHONES.old])(
  'acceptance 5: a double tap in Vlog gives one file with both views ($model)',
  async (phone) => {
    const { services } = await renderApp({ phone });
    await selectMode('Vlog');

    await pressButton('Record');
    await advanceTime(2000);
    await fireGesture('flip-double-tap');
    await advanceTime(2000);
    await pressButton('Stop recording');
    await advanceTime(FULL_PROCESSING_MS);

    const { durationMs, shots } = readSavedVideo(services);
    expect(services.photoLibrary.listAssets()).toHaveLength(1);
    expect(durationMs).toBe(4000);
    expect(shots.map(({ position }) => position)).toEqual(['back', 'front']);
  },
);

it.each([PHONES.old, removeFrameRate(PHONES.android, 240)])(
  'acceptance 12: Slow-mo offers only 120 fps on a phone without 240 ($model)',
  async (phone) => {
    await renderApp({ phone });

    await selectMode('Slow-mo');

    expect(screen.getByRole('radio', { name: '120 fps' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: '240 fps' })).toBeNull();
  },
);
