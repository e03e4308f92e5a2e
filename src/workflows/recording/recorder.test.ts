import { readTakeLog } from '@/workflows/takes/take-logs';

import { createEngineError } from '../../../test/fakes/engine-error';
import { twoStandingScene } from '../../../test/fakes/scenes';
import {
  finishProcessing,
  launchRecorder,
  type RecorderApp,
} from '../../../test/support/workflows/launch-recorder';

it('saves the row and the manifest before the camera starts writing', async () => {
  const app = await launchRecorder();
  const { writeLog } = app.services.process;
  let earlierWrites: string[] = [];
  jest.spyOn(app.services.camera, 'startRecording').mockImplementation(() => {
    earlierWrites = writeLog.slice(-2).sort();
    return Promise.resolve();
  });

  const takeId = await app.startRecording(0);

  expect(earlierWrites).toEqual(['commit takes/library.db', `write takes/${takeId}/manifest.json`]);
});

it('counts the elapsed time in whole seconds', async () => {
  const app = await launchRecorder();

  await app.startRecording(3500);

  expect(app.recorder.state.getState()).toMatchObject({ phase: 'recording', elapsedMs: 3000 });
});

it('makes one take and one render from repeated presses', async () => {
  const app = await launchRecorder();

  app.recorder.pressShutter();
  await app.startRecording(3000);
  app.recorder.pressShutter();
  app.recorder.pressShutter();
  await finishProcessing();

  expect(app.getTakeIds()).toHaveLength(1);
  expect(app.services.mediaProcessor.renderPlans).toHaveLength(1);
});

it('locks the format only until the take ends', async () => {
  const app = await launchRecorder();

  await app.startRecording(1000);
  expect(app.cameraSession.state.getState().isFormatLocked).toBe(true);
  await app.stopRecording();
  expect(app.cameraSession.state.getState().isFormatLocked).toBe(false);
});

it('keeps the screen awake only until the take is processed', async () => {
  const app = await launchRecorder();
  await app.startRecording(1000);
  app.cameraSession.setVisible(false);

  await app.stopRecording();
  expect(app.services.display.isKeptAwake()).toBe(true);
  await finishProcessing();
  expect(app.services.display.isKeptAwake()).toBe(false);
});

it('returns to idle with no take when startRecording rejects', async () => {
  const app = await launchRecorder();
  const error = createEngineError('ERR_WRITE_FAILED', 'The writer did not start');
  jest.spyOn(app.services.camera, 'startRecording').mockRejectedValue(error);

  await app.startRecording(100);

  expect(app.getTakeIds()).toEqual([]);
  expect(app.recorder.state.getState().phase).toBe('idle');
});

it('shows a notice when startRecording rejects', async () => {
  const app = await launchRecorder();
  const error = createEngineError('ERR_WRITE_FAILED', 'The writer did not start');
  jest.spyOn(app.services.camera, 'startRecording').mockRejectedValue(error);

  await app.startRecording(100);

  expect(app.getMessages()).toEqual(['Couldn’t start recording. Try again.']);
});

describe('with a self-timer of 3 s', () => {
  async function startCountdown() {
    const app = await launchRecorder({ settings: { selfTimerSec: 3 } });
    app.recorder.pressShutter();
    await jest.advanceTimersByTimeAsync(2900);
    return app;
  }

  it('counts down', async () => {
    const { recorder } = await startCountdown();

    expect(recorder.state.getState()).toMatchObject({
      phase: 'countdown',
      countdownRemainingSec: 1,
    });
  });

  it('starts recording at zero', async () => {
    const { recorder } = await startCountdown();

    await jest.advanceTimersByTimeAsync(100);

    expect(recorder.state.getState().phase).toBe('recording');
  });

  it.each([
    ['a second press', (app: RecorderApp) => app.recorder.pressShutter()],
    ['leaving the app', (app: RecorderApp) => app.services.appState.setForeground(false)],
  ])('is cancelled by %s', async (_description, cancelCountdown) => {
    const app = await startCountdown();
    const startRecording = jest.spyOn(app.services.camera, 'startRecording');

    cancelCountdown(app);
    await jest.advanceTimersByTimeAsync(2000);

    expect(startRecording).not.toHaveBeenCalled();
  });
});

describe('selections', () => {
  function selectOtherPerson({ liveTracking }: RecorderApp) {
    const { people } = liveTracking.state.getState();
    liveTracking.selectPerson(people.find(({ isTarget }) => !isTarget)!.id);
  }

  it('stores a selection made before recording at time 0', async () => {
    const app = await launchRecorder({ scene: twoStandingScene });
    await jest.advanceTimersByTimeAsync(1000);
    selectOtherPerson(app);

    const takeId = await app.startRecording(1000);

    expect(await readTakeLog(app.services.files, takeId, 'selections')).toMatchObject([
      { tMs: 0, startMs: 0 },
    ]);
  });

  it('times a later selection from the first frame', async () => {
    const app = await launchRecorder({ scene: twoStandingScene });
    const takeId = await app.startRecording(5000);

    selectOtherPerson(app);

    expect(await readTakeLog(app.services.files, takeId, 'selections')).toMatchObject([
      { tMs: 5000, startMs: 5000 },
    ]);
  });
});

describe('orientation', () => {
  it('follows the phone until the countdown ends', async () => {
    const app = await launchRecorder({ orientation: 'portrait', settings: { selfTimerSec: 3 } });

    app.recorder.pressShutter();
    app.services.motion.setOrientation('landscape_left');
    await jest.advanceTimersByTimeAsync(4000);

    expect(app.getTake(app.getTakeIds()[0]!)).toMatchObject({ width: 3840, height: 2160 });
  });

  it('stays fixed during the take', async () => {
    const app = await launchRecorder({ orientation: 'landscape_left' });
    await app.startRecording(1000);

    app.services.motion.setOrientation('portrait');
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.services.camera.getControls().orientation).toBe('landscape_left');
  });
});
