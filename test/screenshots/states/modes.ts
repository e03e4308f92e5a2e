import { grantPro, startRecording } from '../../e2e/support/app';
import { completeIntroduction, pressButton, selectMode, waitForText } from '../support/actions';
import type { Action, ScreenState, StateSequence } from '../support/screen-state';
import { discardRecording, recordTake } from '../support/take-actions';

const RECORDING: ScreenState = {
  setup: [startRecording],
  teardown: [discardRecording],
  isSetUpPerOrientation: true,
};

const chooseFirstTakeAsClip: Action = async (page) => {
  const bytes = await page.evaluate(() => {
    const { services, workflows } = window.dev;
    const [take] = Object.values(workflows.store.library.tables.getTable('takes'));
    return services.disk.readFile(services.files.getUri(take!.sourcePath as string))!;
  });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton('Choose video')(page);
  const file = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
};

/** Photo records only during a long exposure, which is among the states of the dials. */
export const MODES: StateSequence = {
  states: {
    'follow-ready': { setup: [completeIntroduction, grantPro] },
    'follow-recording': RECORDING,
    'photo-ready': { setup: [selectMode('Photo')] },
    'video-ready': { setup: [selectMode('Video')] },
    'video-recording': RECORDING,
    'reaction-no-video': { setup: [recordTake(500), selectMode('Reaction')] },
    'reaction-ready': { setup: [chooseFirstTakeAsClip, waitForText('Change video')] },
    'reaction-recording': RECORDING,
    'vlog-ready': { setup: [selectMode('Vlog')] },
    'vlog-recording': RECORDING,
    'timelapse-ready': { setup: [selectMode('Timelapse')] },
    'timelapse-recording': RECORDING,
    'dual-ready': { setup: [selectMode('Dual')] },
    'dual-recording': RECORDING,
    'cinematic-ready': { setup: [selectMode('Cinematic')] },
    'cinematic-recording': RECORDING,
    'slow-mo-ready': { setup: [selectMode('Slow-mo')] },
    'slow-mo-recording': RECORDING,
  },
};
