import { setEntitlement } from '@/store/entitlement';
import { updateSettings } from '@/store/settings';

import { createEngineError } from '../../../test/fakes/engine-error';
import { launchCamera } from '../../../test/support/workflows/launch-camera';
import { launchWorkflows } from '../../../test/support/workflows/launch-workflows';

const flushCommands = () => jest.advanceTimersByTimeAsync(500);

describe('lifetime', () => {
  it('loads the capabilities without starting a hidden camera', async () => {
    const { services, workflows } = await launchWorkflows();

    expect(workflows.cameraSession.state.getState().capabilities).not.toBeNull();
    expect(services.camera.getConfiguration()).toBeNull();
  });

  it('stays stopped without the camera permission', async () => {
    const { cameraSession } = await launchCamera({ permission: 'denied' });

    expect(cameraSession.state.getState().status).toBe('stopped');
  });

  it('releases the camera when the viewfinder is hidden', async () => {
    const { services, cameraSession } = await launchCamera();

    cameraSession.setVisible(false);
    await flushCommands();

    expect(services.camera.getConfiguration()).toBeNull();
  });

  it('keeps a hidden camera running while the format is locked', async () => {
    const { services, cameraSession } = await launchCamera();

    cameraSession.lockFormat();
    cameraSession.setVisible(false);
    await flushCommands();

    expect(services.camera.getConfiguration()).not.toBeNull();
  });

  it('keeps the screen awake only while the viewfinder is visible', async () => {
    const { services, cameraSession } = await launchCamera();
    expect(services.display.isKeptAwake()).toBe(true);

    cameraSession.setVisible(false);

    expect(services.display.isKeptAwake()).toBe(false);
  });
});

describe('configuration', () => {
  it('coalesces the changes that are made while one is being applied', async () => {
    const { services, store } = await launchCamera();
    const applyConfiguration = jest.spyOn(services.camera, 'applyConfiguration');

    for (const fps of [24, 25, 50, 60]) updateSettings(store, { fps });
    await flushCommands();

    expect(applyConfiguration.mock.calls.map(([{ fps }]) => fps)).toEqual([24, 60]);
  });

  it('sends no command for a setting of another mode', async () => {
    const { services, store } = await launchCamera();
    const applyConfiguration = jest.spyOn(services.camera, 'applyConfiguration');

    updateSettings(store, { slowmoFps: 240 });
    await flushCommands();

    expect(applyConfiguration).not.toHaveBeenCalled();
  });

  it('defers a change until the format is unlocked', async () => {
    const { services, store, cameraSession } = await launchCamera();
    const lock = cameraSession.lockFormat();

    updateSettings(store, { fps: 60 });
    await flushCommands();
    expect(services.camera.getConfiguration()?.fps).toBe(30);

    lock.remove();
    await flushCommands();
    expect(services.camera.getConfiguration()?.fps).toBe(60);
  });

  it('applies stored Pro options after a purchase', async () => {
    const { services, store } = await launchCamera({ settings: { codec: 'prores_lt' } });

    setEntitlement(store, { isPro: true, source: 'purchase', verifiedAt: 0 });
    await flushCommands();

    expect(services.camera.getConfiguration()?.codec).toBe('prores_lt');
  });

  it('disables audio when the microphone permission is revoked', async () => {
    const { services } = await launchCamera();

    services.appState.setForeground(false);
    services.camera.setPermission('microphone', 'denied');
    services.appState.setForeground(true);
    await flushCommands();

    expect(services.camera.getConfiguration()?.isAudioEnabled).toBe(false);
  });

  it('falls back to Video when the stored mode is unavailable', async () => {
    const { cameraSession } = await launchCamera({ settings: { mode: 'dual' } });

    expect(cameraSession.state.getState().format?.mode).toBe('video');
  });

  it('downgrades a configuration for which isConfigurationSupported is false', async () => {
    const { services, store } = await launchCamera();
    jest
      .spyOn(services.camera, 'isConfigurationSupported')
      .mockImplementation(({ stabilization }) => Promise.resolve(stabilization === 'off'));

    updateSettings(store, { fps: 60 });
    await flushCommands();

    expect(services.camera.getConfiguration()).toMatchObject({ fps: 60, stabilization: 'off' });
  });

  it('downgrades a configuration that applyConfiguration rejects as unsupported', async () => {
    const { services, store } = await launchCamera();
    jest
      .spyOn(services.camera, 'applyConfiguration')
      .mockRejectedValueOnce(createEngineError('ERR_UNSUPPORTED_CONFIGURATION', 'hardwareCost=2'));

    updateSettings(store, { fps: 60 });
    await flushCommands();

    expect(services.camera.getConfiguration()).toMatchObject({ fps: 60, stabilization: 'off' });
  });
});

describe('failure', () => {
  it('fails when no configuration is supported', async () => {
    const { services, store, cameraSession } = await launchCamera();
    jest.spyOn(services.camera, 'isConfigurationSupported').mockResolvedValue(false);

    updateSettings(store, { fps: 60 });
    await flushCommands();

    expect(cameraSession.state.getState().status).toBe('failed');
  });

  it('restarts a failed camera on return to the foreground', async () => {
    const { services } = await launchCamera();
    services.camera.failSession();

    services.appState.setForeground(false);
    services.appState.setForeground(true);
    await flushCommands();

    expect(services.camera.getConfiguration()).not.toBeNull();
  });
});

describe('controls', () => {
  it('sends only the latest value after the command in flight', async () => {
    const { services, cameraSession } = await launchCamera();
    const setCameraControls = jest.spyOn(services.camera, 'setCameraControls');

    for (const zoomFactor of [1.5, 2, 2.5, 3]) cameraSession.setZoomFactor(zoomFactor);
    await flushCommands();

    expect(setCameraControls.mock.calls.map(([{ zoomFactor }]) => zoomFactor)).toEqual([1.5, 3]);
  });

  it('sends no command while a pinch continues past the zoom limit', async () => {
    const { services, cameraSession } = await launchCamera();
    const setCameraControls = jest.spyOn(services.camera, 'setCameraControls');

    cameraSession.setZoomFactor(0.5);
    await flushCommands();

    expect(setCameraControls).not.toHaveBeenCalled();
  });

  it('limits the zoom to the maximum of the format', async () => {
    const { services, cameraSession } = await launchCamera({
      isPro: true,
      settings: { mode: 'cinematic' },
    });

    cameraSession.setZoomFactor(5);
    await flushCommands();

    expect(services.camera.getControls().zoomFactor).toBe(2);
  });
});

describe('orientation', () => {
  it('turns the camera and the interface with gravity', async () => {
    const { services } = await launchCamera({ orientation: 'portrait' });

    services.motion.setGravity({ x: 1, y: 0, z: 0 });
    await flushCommands();

    expect(services.camera.getControls().orientation).toBe('landscape_right');
    expect(services.display.getOrientation()).toBe('landscape_right');
  });

  it('does not change while it is locked', async () => {
    const { services, cameraSession } = await launchCamera({ orientation: 'landscape_left' });

    cameraSession.lockOrientation();
    services.motion.setOrientation('portrait');
    await flushCommands();

    expect(services.display.getOrientation()).toBe('landscape_left');
  });

  it('releases the orientation lock when the viewfinder is hidden', async () => {
    const { services, cameraSession } = await launchCamera();
    const lockOrientation = jest.spyOn(services.display, 'lockOrientation');

    cameraSession.setVisible(false);

    expect(lockOrientation).toHaveBeenCalledWith(null);
  });
});
