import { saveScriptText } from '@/store/scripts';
import { getSettings, updateSettings } from '@/store/settings';

import { isAtScriptEnd } from './teleprompter-state';
import { addScript, SAMPLE_BODY } from '../../../test/support/workflows/add-script';
import { launchTeleprompter } from '../../../test/support/workflows/launch-teleprompter';

const SECOND_PARAGRAPH_OFFSET = SAMPLE_BODY.indexOf('Today');

describe('fixed pace', () => {
  it.each([
    ['English at 40 wpm in the smallest text', SAMPLE_BODY, 40, 16, 45_000],
    ['English at 300 wpm in the largest text', SAMPLE_BODY, 300, 40, 6000],
    ['one word a paragraph', 'word\n'.repeat(50), 300, 24, 10_000],
    ['a script with long cues', '[walk to the window]\nOne two.\n[sit down again]', 60, 24, 2000],
    ['Chinese', '今天我们去公园散步吧。'.repeat(5), 120, 24, 15_000],
  ])(
    'finishes %s within 2%% of the read time',
    async (_name, body, speedWpm, teleprompterFontSize, readTimeMs) => {
      const app = await launchTeleprompter({ body, settings: { teleprompterFontSize } });
      app.teleprompter.setSpeed(speedWpm);

      await app.startRehearsal(readTimeMs * 0.98);
      expect(isAtScriptEnd(app.getState())).toBe(false);
      await jest.advanceTimersByTimeAsync(readTimeMs * 0.04);
      expect(isAtScriptEnd(app.getState())).toBe(true);
    },
  );

  it('applies a new speed to the rest of the run', async () => {
    const app = await launchTeleprompter();
    await app.startRehearsal(5000);

    app.teleprompter.setSpeed(240);
    await jest.advanceTimersByTimeAsync(5100);

    expect(app.getCurrentWord()).toBeNull();
  });

  it('does not advance while the user drags', async () => {
    const app = await launchTeleprompter();
    await app.startRehearsal();

    app.teleprompter.setDragging(true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.getCurrentWord()).toBe('Last');
  });

  it('resumes from the line to which the user dragged', async () => {
    const app = await launchTeleprompter();
    await app.startRehearsal();

    app.teleprompter.setDragging(true);
    app.teleprompter.seekTo(SECOND_PARAGRAPH_OFFSET);
    app.teleprompter.setDragging(false);
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.getCurrentWord()).toBe('will');
  });
});

describe('takes', () => {
  it('runs one countdown when the self-timer is also on', async () => {
    const app = await launchTeleprompter({ settings: { selfTimerSec: 3 } });

    await app.startTake(500);

    expect(app.recorder.state.getState().phase).toBe('recording');
    expect(app.getState().phase).toBe('running');
  });

  it('keeps recording after the end of the script', async () => {
    const app = await launchTeleprompter();

    await app.startTake(20_000);

    expect(app.getCurrentWord()).toBeNull();
    expect(app.recorder.state.getState().phase).toBe('recording');
  });

  it('returns to where the take began, even after a drag during it', async () => {
    const app = await launchTeleprompter();
    app.teleprompter.seekTo(SECOND_PARAGRAPH_OFFSET);
    await app.startTake(2000);
    app.teleprompter.seekTo(0);

    await app.stopRecording();

    expect(app.getCurrentWord()).toBe('Today');
  });

  it('starts a take where the interrupted rehearsal began', async () => {
    const app = await launchTeleprompter();
    await app.startRehearsal(5000);

    app.recorder.pressShutter();

    expect(app.getCurrentWord()).toBe('Last');
  });

  it('is ready again when the countdown is cancelled', async () => {
    const app = await launchTeleprompter();
    app.recorder.pressShutter();

    app.recorder.pressShutter();

    expect(app.getState().phase).toBe('ready');
  });

  it('adds no countdown without Pro', async () => {
    const app = await launchTeleprompter({ isPro: false });

    await app.startRecording(500);

    expect(app.recorder.state.getState().phase).toBe('recording');
  });
});

describe('rehearsals', () => {
  it('records nothing', async () => {
    const app = await launchTeleprompter();

    await app.startRehearsal(2000);

    expect(app.getTakeIds()).toEqual([]);
  });

  it('ends when the app goes to the background', async () => {
    const app = await launchTeleprompter();
    await app.startRehearsal(2000);

    app.services.appState.setForeground(false);

    expect(app.getState().phase).toBe('ready');
  });

  it('does not start when the overlay is closed during the countdown', async () => {
    const app = await launchTeleprompter();
    app.teleprompter.togglePlayback();

    updateSettings(app.store, { isTeleprompterVisible: false });
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.getState().phase).toBe('ready');
  });
});

describe('scripts', () => {
  it('remembers the speed of each script', async () => {
    const app = await launchTeleprompter();
    app.teleprompter.setSpeed(200);
    addScript(app.store, 'Other');
    app.teleprompter.showScript('Other');
    app.teleprompter.setSpeed(60);

    app.teleprompter.showScript('Sample');

    expect(app.getState().speedWpm).toBe(200);
  });

  it('keeps the reading position after an edit above it', async () => {
    const app = await launchTeleprompter();
    app.teleprompter.seekTo(SECOND_PARAGRAPH_OFFSET);

    saveScriptText(app.store, 'Sample', { title: 'Sample', body: `Hello!\n${SAMPLE_BODY}` }, 1);

    expect(app.getCurrentWord()).toBe('Today');
  });

  it('leaves Photo mode to show a script', async () => {
    const app = await launchTeleprompter({ settings: { mode: 'photo' } });

    app.teleprompter.showScript('Sample');

    expect(getSettings(app.store).mode).toBe('follow');
  });
});

it('selects the front camera when a script is chosen', async () => {
  const app = await launchTeleprompter();

  app.teleprompter.showScript('Sample');
  await jest.advanceTimersByTimeAsync(500);

  expect(app.cameraSession.state.getState().format?.lens.position).toBe('front');
});
