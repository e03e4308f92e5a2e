import { SAMPLE_BODY } from '../../../test/support/workflows/add-script';
import { launchTeleprompter } from '../../../test/support/workflows/launch-teleprompter';

async function startListening(body = SAMPLE_BODY) {
  const app = await launchTeleprompter({ body, settings: { teleprompterMode: 'voice' } });
  await app.startRehearsal();
  return { ...app, recognizer: app.services.speechRecognizer };
}

describe('following', () => {
  it('advances to the word after the last spoken one', async () => {
    const { recognizer, getCurrentWord } = await startListening();

    recognizer.emitTranscript('last year I filmed everything twice');

    expect(getCurrentWord()).toBe('Once');
  });

  it('does not advance during silence', async () => {
    const { getCurrentWord } = await startListening();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getCurrentWord()).toBe('Last');
  });

  it('follows text pasted from a word processor', async () => {
    const { recognizer, getCurrentWord } = await startListening(
      '\uFEFF\tLast\u00A0year 🎥 I filmed\vevery\u00ADthing twice.\r\n\r\nOnce wide.',
    );

    recognizer.emitTranscript('last year I filmed everything twice');

    expect(getCurrentWord()).toBe('Once');
  });

  it('follows right-to-left text', async () => {
    const { recognizer, getCurrentWord } = await startListening('שלום לכולם, היום נצלם סרטון אחד');

    recognizer.emitTranscript('שלום לכולם היום');

    expect(getCurrentWord()).toBe('נצלם');
  });

  it('continues from the line to which the user dragged', async () => {
    const { teleprompter, recognizer, getCurrentWord } = await startListening();
    recognizer.emitTranscript('last year');

    teleprompter.seekTo(SAMPLE_BODY.indexOf('Today'));
    await jest.advanceTimersByTimeAsync(0);
    recognizer.emitTranscript('today I');

    expect(getCurrentWord()).toBe('will');
  });

  it('passes the script’s language and rare words to the recognizer', async () => {
    const { recognizer } = await startListening('Das ist nicht Hallstatt');

    expect(recognizer.getRecognitionOptions()).toEqual({
      locale: 'de',
      contextualStrings: ['Hallstatt'],
    });
  });

  it('stops recognition while paused', async () => {
    const { teleprompter, recognizer } = await startListening();

    teleprompter.togglePlayback();

    expect(recognizer.getRecognitionOptions()).toBeNull();
  });
});

describe('permission', () => {
  it('is not requested at a fixed pace', async () => {
    const { services, startRehearsal } = await launchTeleprompter();
    services.speechRecognizer.setPermission('undetermined');

    await startRehearsal();

    expect(await services.speechRecognizer.getPermission()).toBe('undetermined');
  });

  it('is requested on selecting Voice, before any countdown', async () => {
    const { services, teleprompter } = await launchTeleprompter();
    services.speechRecognizer.setPermission('undetermined');

    teleprompter.selectMode('voice');
    await jest.advanceTimersByTimeAsync(0);

    expect(await services.speechRecognizer.getPermission()).toBe('granted');
  });
});

describe('fallback to Fixed', () => {
  it('happens when the language has no on-device model', async () => {
    const { services, teleprompter, getState } = await launchTeleprompter();
    services.speechRecognizer.setOnDeviceAvailable(false);

    teleprompter.selectMode('voice');
    await jest.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({ mode: 'fixed', fallbackReason: 'unavailable' });
  });

  it('happens when the camera captures no sound', async () => {
    const { teleprompter, getState } = await launchTeleprompter({
      settings: { mode: 'slowmo', slowmoAudio: 'off' },
    });

    teleprompter.selectMode('voice');
    await jest.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({ mode: 'fixed', fallbackReason: 'no_audio' });
  });

  it('continues from the spoken position when recognition fails', async () => {
    const { recognizer, getCurrentWord } = await startListening();
    recognizer.emitTranscript('last year I filmed everything twice');

    recognizer.failRecognition();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getCurrentWord()).toBe('and');
  });
});
