import type { FakeServices } from '../../../test/fakes/create-fake-services';
import { finishProcessing, launchRecorder } from '../../../test/support/workflows/launch-recorder';

const FAULTS: [cause: string, causeFault: (services: FakeServices) => void][] = [
  ['Recording stopped when you left the app', ({ appState }) => appState.setForeground(false)],
  ['Recording stopped for a call', ({ camera }) => camera.setCameraInterruption('phone_call')],
  [
    'The camera was interrupted',
    ({ camera }) => camera.setCameraInterruption('in_use_by_other_app'),
  ],
  ['Recording stopped unexpectedly', ({ camera }) => camera.failWriter()],
  ['Storage is full', ({ storage }) => storage.setFreeBytes(199_000_000)],
  [
    'Battery is almost empty',
    ({ battery }) => battery.setStatus({ level: 0.05, isCharging: false }),
  ],
  ['The phone is too hot', ({ camera }) => camera.setThermalState('critical')],
];

describe.each(FAULTS)('after the fault "%s"', (cause, causeFault) => {
  async function interruptRecording() {
    const app = await launchRecorder();
    const takeId = await app.startRecording(6200);
    causeFault(app.services);
    app.services.appState.setForeground(true);
    await finishProcessing();
    return { app, takeId };
  }

  it('keeps the take', async () => {
    const { app, takeId } = await interruptRecording();

    expect(app.getTake(takeId)?.isOriginalReady).toBe(true);
  });

  it('shows the cause with the saved duration', async () => {
    const { app } = await interruptRecording();

    expect(app.getMessages()).toEqual([`${cause}; take saved up to 00:06`]);
  });
});

it('shows one message when every fault occurs at once', async () => {
  const app = await launchRecorder();
  await app.startRecording(6200);

  for (const [, causeFault] of FAULTS) causeFault(app.services);
  app.recorder.pressShutter();
  app.services.appState.setForeground(true);
  await finishProcessing();

  expect(app.getMessages()).toHaveLength(1);
});

it('removes a take that ended before its first frame', async () => {
  const app = await launchRecorder();

  await app.startRecording(0);
  await app.stopRecording();

  expect(app.getTakeIds()).toEqual([]);
});

describe('on a return to the foreground', () => {
  it('applies a result whose event was lost', async () => {
    const app = await launchRecorder();
    const { camera, appState } = app.services;
    jest.spyOn(camera, 'startRecording').mockResolvedValue();
    const takeId = await app.startRecording(1000);
    jest.spyOn(camera, 'getRecordingState').mockResolvedValue({
      activeTakeId: null,
      lastResult: {
        takeId,
        stopReason: 'backgrounded',
        capturedDurationMs: 900,
        areDetectionsComplete: true,
        droppedFrameCount: 0,
        error: null,
      },
    });

    appState.setForeground(false);
    appState.setForeground(true);
    await finishProcessing();

    expect(app.recorder.state.getState().phase).toBe('idle');
    expect(app.getTake(takeId)?.capturedDurationMs).toBe(900);
  });
});

it('lets the user stop again when the stop command fails', async () => {
  const app = await launchRecorder();
  await app.startRecording(1000);
  jest.spyOn(app.services.camera, 'stopRecording').mockRejectedValueOnce(new Error('busy'));

  await app.stopRecording();
  await app.stopRecording();

  expect(app.recorder.state.getState().phase).toBe('idle');
});
