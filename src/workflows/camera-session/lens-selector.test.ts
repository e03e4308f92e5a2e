import { PHONES } from '../../../test/fakes/phones/phones';
import { launchCamera } from '../../../test/support/workflows/launch-camera';
import type { LaunchOptions } from '../../../test/support/workflows/launch-workflows';

const TELEPHOTO_LENS = PHONES.pro.capabilities.lenses.find(({ id }) => id === 'back-telephoto')!;

const flushCommands = () => jest.advanceTimersByTimeAsync(1000);

async function startRecording(options?: LaunchOptions) {
  const app = await launchCamera(options);
  app.recorder.pressShutter();
  await flushCommands();
  return app;
}

it('flips to the front camera', async () => {
  const { services, cameraSession } = await launchCamera();

  cameraSession.flipCamera();
  await flushCommands();

  expect(services.camera.getConfiguration()?.primarySource.lensId).toBe('front');
});

it('resets the zoom and the focus point for a new lens', async () => {
  const { services, cameraSession } = await launchCamera();
  cameraSession.updateControls({ zoomFactor: 2, focusPoint: { x: 0.2, y: 0.2 } });

  cameraSession.selectLens(TELEPHOTO_LENS);
  await flushCommands();

  expect(services.camera.getControls()).toMatchObject({ zoomFactor: 1, focusPoint: null });
});

it('ignores a lens choice during a countdown', async () => {
  const { services, cameraSession } = await startRecording({ settings: { selfTimerSec: 5 } });

  cameraSession.selectLens(TELEPHOTO_LENS);
  await flushCommands();

  expect(services.camera.getConfiguration()?.primarySource.lensId).toBe('back-main');
});

it('ignores a lens choice during the countdown after a lost onRecordingFinished', async () => {
  const { services, cameraSession } = await launchCamera();
  const switchCamera = jest.spyOn(services.camera, 'switchCamera');
  const firstLock = cameraSession.lockFormat();
  services.camera.emit('onRecordingStarted', {
    takeId: 'first',
    firstFrameTimeMs: 0,
    reactionPlayback: null,
  });
  firstLock.remove();

  cameraSession.lockFormat();
  cameraSession.selectLens(TELEPHOTO_LENS);

  expect(switchCamera).not.toHaveBeenCalled();
});

describe('while recording', () => {
  it('switches the lens without ending the take', async () => {
    const { services, cameraSession, recorder } = await startRecording();

    cameraSession.selectLens(TELEPHOTO_LENS);
    await flushCommands();

    expect(services.camera.getConfiguration()?.primarySource.lensId).toBe('back-telephoto');
    expect(recorder.state.getState().phase).toBe('recording');
  });

  it('keeps the new lens after the take without reconfiguring', async () => {
    const { services, cameraSession, recorder } = await startRecording();
    const applyConfiguration = jest.spyOn(services.camera, 'applyConfiguration');
    cameraSession.selectLens(TELEPHOTO_LENS);
    await flushCommands();

    recorder.pressShutter();
    await flushCommands();

    expect(applyConfiguration).not.toHaveBeenCalled();
  });

  it('ignores a second flip during a Vlog switch', async () => {
    const { cameraSession } = await startRecording({ settings: { mode: 'vlog' } });
    const listener = jest.fn();
    cameraSession.addSwitchListener(listener);

    cameraSession.flipCamera();
    cameraSession.flipCamera();
    await flushCommands();

    expect(listener.mock.calls).toMatchObject([[{ camera: 'front' }]]);
  });

  it('shows a notice when the switch fails', async () => {
    const { services, cameraSession, notices } = await startRecording();
    jest.spyOn(services.camera, 'switchCamera').mockRejectedValue(new Error('Device is busy'));

    cameraSession.selectLens(TELEPHOTO_LENS);
    await flushCommands();

    expect(notices.state.getState().queue).toMatchObject([{ message: 'Couldn’t switch camera' }]);
  });
});
