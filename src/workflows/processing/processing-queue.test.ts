import type { FakeServices } from '../../../test/fakes/create-fake-services';
import { createEngineError } from '../../../test/fakes/engine-error';
import { finishProcessing, launchRecorder } from '../../../test/support/workflows/launch-recorder';

describe('when a recording starts during a render', () => {
  async function startSecondTake() {
    const app = await launchRecorder();
    const firstId = await app.recordUntilRendering(3000);
    const secondId = await app.startRecording(3000);
    return { app, firstId, secondId };
  }

  it('suspends the render', async () => {
    const { app, firstId } = await startSecondTake();

    expect(app.services.mediaProcessor.getRunningJobIds()).toEqual([]);
    expect(app.getTake(firstId)?.verticalStatus).toBe('processing');
  });

  it('prepares the preview of the new take before the render continues', async () => {
    const { app, firstId, secondId } = await startSecondTake();

    await app.stopRecording();

    expect(app.getTake(firstId)?.verticalStatus).toBe('processing');
    expect(await app.processing.loadCropPath(secondId)).not.toBeNull();
  });

  it('renders one take at a time', async () => {
    const { app } = await startSecondTake();

    await app.stopRecording();

    expect(app.services.mediaProcessor.getRunningJobIds()).toHaveLength(1);
  });

  it('finishes both takes afterwards', async () => {
    const { app, firstId, secondId } = await startSecondTake();

    await app.stopRecording();
    await finishProcessing();

    expect(app.getTake(firstId)?.verticalStatus).toBe('ready');
    expect(app.getTake(secondId)?.verticalStatus).toBe('ready');
  });
});

it('resumes a render on the return to the foreground', async () => {
  const app = await launchRecorder();
  const takeId = await app.recordUntilRendering(11_000);
  app.services.appState.setForeground(false);
  await finishProcessing();
  expect(app.getTake(takeId)?.verticalStatus).toBe('processing');

  app.services.appState.setForeground(true);
  await finishProcessing();

  expect(app.getTake(takeId)?.verticalStatus).toBe('ready');
});

it('repeats a verification that the system interrupts', async () => {
  const app = await launchRecorder();
  const takeId = await app.recordUntilRendering(3000);
  const error = createEngineError('ERR_INTERRUPTED', 'The decoder is unavailable');
  jest.spyOn(app.services.mediaProcessor, 'inspectMedia').mockRejectedValueOnce(error);

  await finishProcessing();

  expect(app.getTake(takeId)?.verticalStatus).toBe('ready');
});

it.each<[string, (services: FakeServices, isLimited: boolean) => void]>([
  [
    'critical_heat',
    ({ camera }, isLimited) => camera.setThermalState(isLimited ? 'critical' : 'fair'),
  ],
  [
    'low_battery',
    ({ battery }, isLimited) => battery.setStatus({ level: 0.05, isCharging: !isLimited }),
  ],
])('defers the render until %s ends', async (powerLimit, setLimited) => {
  const app = await launchRecorder();
  const takeId = await app.startRecording(3000);
  app.recorder.pressShutter();
  setLimited(app.services, true);
  await finishProcessing();
  expect(app.processing.state.getState().powerLimit).toBe(powerLimit);
  expect(app.services.mediaProcessor.renderPlans).toEqual([]);

  setLimited(app.services, false);
  await finishProcessing();

  expect(app.getTake(takeId)?.verticalStatus).toBe('ready');
});
