import type { Settings } from '@/domain/settings/settings';
import { setEntitlement } from '@/store/entitlement';
import { updateSettings } from '@/store/settings';

import { PHONES } from '../../../test/fakes/phones/phones';
import { buildMonitorValues } from '../../../test/support/domain/build-monitor-values';
import { launchCamera } from '../../../test/support/workflows/launch-camera';

/** The fake scene is exposed correctly at 1/60 and ISO 200. */
async function launchProCamera(settings: Partial<Settings> = {}, phone = PHONES.pro) {
  const app = await launchCamera({ isPro: true, phone, settings: { mode: 'video', ...settings } });
  async function readControls() {
    await jest.advanceTimersByTimeAsync(0);
    return app.services.camera.getControls();
  }
  async function changeSettings(changes: Partial<Settings>) {
    updateSettings(app.store, changes);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...app, readControls, changeSettings };
}

describe('one manual exposure value', () => {
  it('compensates a manual shutter with ISO', async () => {
    const { manualControls, readControls } = await launchProCamera();

    manualControls.setValue('shutter', 1 / 120);

    expect((await readControls()).exposure).toEqual({ shutterSec: 1 / 120, iso: 400 });
  });

  it('compensates a manual ISO with the shutter', async () => {
    const { manualControls, readControls } = await launchProCamera();

    manualControls.setValue('iso', 800);

    expect((await readControls()).exposure).toEqual({ shutterSec: 1 / 240, iso: 800 });
  });

  it('raises the automatic ISO when the scene darkens', async () => {
    const { services, manualControls, readControls } = await launchProCamera();
    manualControls.setValue('shutter', 1 / 60);

    services.camera.emit('onMonitorValues', buildMonitorValues({ exposureOffsetEv: -2 }));

    expect((await readControls()).exposure?.iso).toBeCloseTo(303.14);
  });

  it('sends no command while the light is steady', async () => {
    const { services, manualControls, readControls } = await launchProCamera();
    manualControls.setValue('shutter', 1 / 120);
    await readControls();
    const setCameraControls = jest.spyOn(services.camera, 'setCameraControls');

    await jest.advanceTimersByTimeAsync(3000);

    expect(setCameraControls).not.toHaveBeenCalled();
  });

  it('ignores a reading from before the first frame', async () => {
    const { services, manualControls, readControls } = await launchProCamera();
    manualControls.setValue('shutter', 1 / 60);

    services.camera.emit('onMonitorValues', buildMonitorValues({ shutterSec: 0 }));

    expect((await readControls()).exposure?.iso).toBe(200);
  });

  it('holds the automatic ISO during a timelapse', async () => {
    const { services, manualControls, recorder, readControls } = await launchProCamera({
      mode: 'timelapse',
    });
    manualControls.setValue('shutter', 1 / 60);
    recorder.pressShutter();
    await jest.advanceTimersByTimeAsync(1000);

    services.camera.emit('onMonitorValues', buildMonitorValues({ exposureOffsetEv: -2 }));

    expect((await readControls()).exposure?.iso).toBe(200);
  });
});

describe('a change of frame rate', () => {
  it.each([
    ['keeps a shutter angle', 'degrees', 1 / 48, 1 / 120],
    ['clamps a fraction to one frame', 'fraction', 1 / 48, 1 / 60],
    ['keeps a fraction that fits in a frame', 'fraction', 1 / 100, 1 / 100],
  ] as const)('%s', async (_title, shutterUnit, shutterSec, expectedSec) => {
    const { manualControls, readControls, changeSettings } = await launchProCamera({
      fps: 24,
      shutterUnit,
    });
    manualControls.setValue('shutter', shutterSec);

    await changeSettings({ fps: 60 });

    expect((await readControls()).exposure?.shutterSec).toBe(expectedSec);
  });

  it('restores a fraction after a visit to Slow-mo', async () => {
    const { manualControls, readControls, changeSettings } = await launchProCamera({ fps: 24 });
    manualControls.setValue('shutter', 1 / 48);

    await changeSettings({ mode: 'slowmo' });
    await changeSettings({ mode: 'video' });

    expect((await readControls()).exposure?.shutterSec).toBe(1 / 48);
  });
});

describe('a lens with fixed focus', () => {
  it('is sent no manual focus', async () => {
    const { manualControls, cameraSession, diagnosticsLog, readControls } = await launchProCamera(
      {},
      PHONES.old,
    );
    manualControls.setValue('focus', 0.3);

    cameraSession.flipCamera();

    expect((await readControls()).focusPosition).toBeNull();
    expect(diagnosticsLog.getEntries().errors).toEqual([]);
  });

  it('is sent no manual focus after a switch during a take', async () => {
    const app = await launchProCamera({ mode: 'vlog' }, PHONES.old);
    app.manualControls.setValue('focus', 0.3);
    app.recorder.pressShutter();
    await jest.advanceTimersByTimeAsync(1000);

    app.cameraSession.flipCamera();
    await jest.advanceTimersByTimeAsync(500);

    expect((await app.readControls()).focusPosition).toBeNull();
    expect(app.diagnosticsLog.getEntries().errors).toEqual([]);
  });

  it('does not discard the focus chosen for another lens', async () => {
    const { manualControls, cameraSession, readControls } = await launchProCamera({}, PHONES.old);
    manualControls.setValue('focus', 0.3);
    cameraSession.flipCamera();
    await readControls();

    cameraSession.flipCamera();

    expect((await readControls()).focusPosition).toBe(0.3);
  });
});

describe('a long shutter', () => {
  it('reaches the photo capture', async () => {
    const { services, manualControls, recorder } = await launchProCamera({ mode: 'photo' });
    const capturePhoto = jest.spyOn(services.camera, 'capturePhoto');
    manualControls.setValue('shutter', 8);

    recorder.pressShutter();
    await jest.advanceTimersByTimeAsync(1000);

    expect(capturePhoto).toHaveBeenCalledWith(expect.objectContaining({ longShutterSec: 8 }));
  });

  it('becomes one frame in Video', async () => {
    const { manualControls, cameraSession, changeSettings } = await launchProCamera({
      mode: 'photo',
    });
    manualControls.setValue('shutter', 8);

    await changeSettings({ mode: 'video' });

    expect(cameraSession.state.getState()).toMatchObject({
      longShutterSec: null,
      controls: { exposure: { shutterSec: 1 / 30 } },
    });
  });
});

it('applies no manual value in Cinematic', async () => {
  const { manualControls, readControls, changeSettings } = await launchProCamera();
  manualControls.setValue('iso', 800);

  await changeSettings({ mode: 'cinematic' });

  expect((await readControls()).exposure).toBeNull();
});

it('returns to automatic when Pro is lost', async () => {
  const { store, manualControls, readControls } = await launchProCamera();
  manualControls.setValue('iso', 800);
  manualControls.setValue('whiteBalance', 3200);
  await readControls();

  setEntitlement(store, { isPro: false, source: 'none', verifiedAt: 1 });

  expect(await readControls()).toMatchObject({ exposure: null, whiteBalanceKelvin: null });
});

describe('48 MP', () => {
  const launchPhotoCamera = () => launchProCamera({ mode: 'photo', isHighResolutionPhoto: true });

  it('is turned off by a manual exposure', async () => {
    const { services, manualControls } = await launchPhotoCamera();

    manualControls.setValue('iso', 800);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.camera.getConfiguration()?.photo?.isHighResolution).toBe(false);
  });

  it('shows a notice when a manual exposure turns it off', async () => {
    const { manualControls, notices } = await launchPhotoCamera();

    manualControls.setValue('iso', 800);
    await jest.advanceTimersByTimeAsync(0);

    expect(notices.state.getState().queue).toMatchObject([
      { message: 'Manual exposure limits photos to 12 MP' },
    ]);
  });

  it('returns with automatic exposure', async () => {
    const { services, manualControls } = await launchPhotoCamera();
    manualControls.setValue('iso', 800);
    await jest.advanceTimersByTimeAsync(0);

    manualControls.setValue('iso', null);
    await jest.advanceTimersByTimeAsync(0);

    expect(services.camera.getConfiguration()?.photo?.isHighResolution).toBe(true);
  });
});
