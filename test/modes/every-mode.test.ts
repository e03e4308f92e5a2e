import type { CaptureMode } from '@/domain/take/take';
import { updateSettings } from '@/store/settings';

import { createVideoFile } from '../fakes/media/media-descriptor';
import { PHONES } from '../fakes/phones/phones';
import {
  finishProcessing,
  launchRecorder,
  type RecorderApp,
  relaunchRecorder,
} from '../support/workflows/launch-recorder';
import type { LaunchOptions } from '../support/workflows/launch-workflows';
import { readSavedVideo } from '../support/workflows/read-media';

const COMMON_MODES = [
  'photo',
  'video',
  'follow',
  'vlog',
  'slowmo',
  'timelapse',
  'reaction',
] as const;
const ALL_MODES = [...COMMON_MODES, 'dual', 'cinematic'] as const;
const VIDEO_MODES = ALL_MODES.filter((mode) => mode !== 'photo');

async function launchMode(mode: CaptureMode, options: LaunchOptions = {}) {
  const settings = { mode, ...options.settings };
  const app = await launchRecorder({ ...options, isPro: true, settings });
  app.services.videoPicker.setNextVideo(createVideoFile());
  await app.reactionClips.chooseClip();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

/** Lets a capture that has begun run for 4 s, stops it and processes it. */
async function finishCapture({ recorder }: RecorderApp) {
  await jest.advanceTimersByTimeAsync(4000);
  if (recorder.state.getState().phase === 'recording') recorder.pressShutter();
  await finishProcessing();
}

/** Returns the modes of the takes that are Ready and in the photo library. */
function listSavedModes(app: RecorderApp) {
  return app
    .getTakeIds()
    .map((takeId) => app.getTake(takeId)!)
    .filter(({ status, photoLibraryId }) => status === 'ready' && photoLibraryId !== null)
    .map(({ mode }) => mode);
}

describe.each([
  { phone: PHONES.pro, modes: [...ALL_MODES] },
  { phone: PHONES.midRange, modes: [...COMMON_MODES, 'dual' as const] },
  { phone: PHONES.old, modes: [...COMMON_MODES] },
  { phone: PHONES.android, modes: [...COMMON_MODES, 'dual' as const] },
])('on $phone.model', ({ phone, modes }) => {
  it.each(modes)('%s saves a take', async (mode) => {
    const app = await launchMode(mode, { phone });

    app.recorder.pressShutter();
    await finishCapture(app);

    expect(listSavedModes(app)).toEqual([mode]);
  });

  it.each(modes.filter((mode) => mode !== 'photo'))('%s survives a kill', async (mode) => {
    const app = await launchMode(mode, { phone });
    await app.startRecording(5000);

    const relaunchedApp = await relaunchRecorder(app);
    await finishProcessing();

    expect(listSavedModes(relaunchedApp)).toEqual([mode]);
  });
});

it.each(VIDEO_MODES)('%s saves 9:16 when the phone is upright', async (mode) => {
  const app = await launchMode(mode, { orientation: 'portrait' });

  await app.recordTake(3000);

  const { width, height } = readSavedVideo(app.services);
  expect(width / height).toBe(0.5625);
});

describe('a change of mode', () => {
  it.each(ALL_MODES)('during a countdown keeps the %s take', async (mode) => {
    const app = await launchMode(mode, { settings: { selfTimerSec: 3 } });
    app.recorder.pressShutter();
    expect(app.recorder.state.getState().phase).toBe('countdown');

    updateSettings(app.store, { mode: mode === 'photo' ? 'video' : 'photo' });
    await finishCapture(app);

    expect(listSavedModes(app)).toEqual([mode]);
  });

  it.each(VIDEO_MODES)('during a recording keeps the %s take', async (mode) => {
    const app = await launchMode(mode);
    await app.startRecording(1000);

    updateSettings(app.store, { mode: 'photo' });
    await finishCapture(app);

    expect(listSavedModes(app)).toEqual([mode]);
  });

  it.each(VIDEO_MODES)('during processing keeps the %s take', async (mode) => {
    const app = await launchMode(mode);
    await app.recordUntilRendering(3000);

    updateSettings(app.store, { mode: 'photo' });
    await finishProcessing();

    expect(listSavedModes(app)).toEqual([mode]);
  });
});

it.each([
  { mode: 'video', selfTimerSec: 10, expectedSec: 10 },
  { mode: 'video', selfTimerSec: 3, expectedSec: 5 },
  { mode: 'photo', selfTimerSec: 3, expectedSec: 3 },
] as const)(
  'counts $expectedSec s in $mode for selfTimerSec=$selfTimerSec and a 5 s script countdown',
  async ({ mode, selfTimerSec, expectedSec }) => {
    const { recorder } = await launchMode(mode, { settings: { selfTimerSec } });
    recorder.setCountdownProvider(() => 5);

    recorder.pressShutter();

    expect(recorder.state.getState().countdownRemainingSec).toBe(expectedSec);
  },
);
