import { updateSettings } from '@/store/settings';

import { DRIVE_SETTINGS } from '../fakes/fake-storage';
import {
  finishProcessing,
  launchRecorder,
  type RecorderApp,
  relaunchRecorder,
} from '../support/workflows/launch-recorder';
import type { LaunchOptions } from '../support/workflows/launch-workflows';

function launchPhoto(options: LaunchOptions = {}) {
  return launchRecorder({ ...options, settings: { mode: 'photo', ...options.settings } });
}

async function takePhoto(app: RecorderApp) {
  app.recorder.pressShutter();
  await finishProcessing();
}

function listSavedNames({ services }: RecorderApp) {
  return services.photoLibrary.listAssets().map(({ uri }) => uri.split('/').at(-1));
}

it('saves a JPEG photo with a JPEG copy', async () => {
  const app = await launchPhoto({ settings: { photoFileType: 'jpeg' } });

  await takePhoto(app);

  expect(listSavedNames(app)).toEqual(['source.jpg', 'vertical.jpg']);
});

it('saves a RAW photo with a HEIF and a HEIF copy', async () => {
  const app = await launchPhoto({ isPro: true, settings: { isRawPhoto: true } });

  await takePhoto(app);

  expect(listSavedNames(app)).toEqual(['source.dng', 'source.heic', 'vertical.heic']);
});

it('makes no copy of an upright photo', async () => {
  const app = await launchPhoto({ orientation: 'portrait' });

  await takePhoto(app);

  expect(listSavedNames(app)).toEqual(['source.heic']);
});

it('does not charge the copy to the quota', async () => {
  const app = await launchPhoto();

  await takePhoto(app);

  expect(app.isQuotaUsed()).toBe(false);
});

it('takes one photo for each of two quick presses', async () => {
  const app = await launchPhoto({ orientation: 'portrait' });

  app.recorder.pressShutter();
  await takePhoto(app);

  expect(listSavedNames(app)).toEqual(['source.heic', 'source.heic']);
});

it('keeps a photo when the mode changes at once', async () => {
  const app = await launchPhoto();

  app.recorder.pressShutter();
  updateSettings(app.store, { mode: 'video' });
  await finishProcessing();

  expect(listSavedNames(app)).toEqual(['source.heic', 'vertical.heic']);
});

it('needs no drive when the destination is one', async () => {
  const app = await launchPhoto({ settings: DRIVE_SETTINGS });

  await takePhoto(app);

  expect(listSavedNames(app)).toEqual(['source.heic', 'vertical.heic']);
});

it('finishes a photo after a kill', async () => {
  const app = await launchPhoto();
  app.processing.pauseProcessing();
  await takePhoto(app);

  const relaunchedApp = await relaunchRecorder(app);

  expect(listSavedNames(relaunchedApp)).toEqual(['source.heic', 'vertical.heic']);
});

it('reports a failed capture and leaves no take', async () => {
  const app = await launchPhoto();
  jest.spyOn(app.services.camera, 'capturePhoto').mockRejectedValue(new Error('Capture failed'));

  await takePhoto(app);

  expect(app.getMessages()).toEqual(['Couldn’t take the photo. Try again.']);
  expect(app.getTakeIds()).toEqual([]);
});

describe('with a long shutter', () => {
  async function startExposure() {
    const app = await launchPhoto({ isPro: true });
    app.manualControls.setValue('shutter', 30);
    await app.startRecording(29_000);
    return app;
  }

  it('saves the photo when the exposure ends', async () => {
    const app = await startExposure();
    expect(listSavedNames(app)).toEqual([]);

    await finishProcessing();

    expect(listSavedNames(app)).toEqual(['source.heic', 'vertical.heic']);
  });

  it('discards the photo at a second press', async () => {
    const app = await startExposure();

    await app.stopRecording();

    expect(app.getTakeIds()).toEqual([]);
    expect(app.recorder.state.getState().phase).toBe('idle');
  });
});
