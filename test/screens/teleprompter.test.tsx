import { act, screen } from '@testing-library/react-native';

import type { Settings } from '@/domain/settings/settings';

import { advanceTime } from '../support/screens/advance-time';
import { fireAccessibilityAction, pressButton, pressOption } from '../support/screens/controls';
import { fireGesture } from '../support/screens/gestures';
import { renderApp } from '../support/screens/render-app';
import { rotatePhone } from '../support/screens/rotate-phone';
import { addScript, SAMPLE_BODY } from '../support/workflows/add-script';

async function openTeleprompter(body = SAMPLE_BODY, settings: Partial<Settings> = {}) {
  const app = await renderApp({
    isPro: true,
    settings: { isTeleprompterVisible: true, mode: 'video', ...settings },
  });
  await act(() => addScript(app.workflows.store, body, 'Sample'));
  await advanceTime(0);
  return app;
}

async function startRehearsal(durationMs: number): Promise<void> {
  await pressButton('Rehearse');
  await advanceTime(3000 + durationMs);
}

it('closes with its button', async () => {
  await openTeleprompter();

  await pressButton('Teleprompter');

  expect(screen.queryByLabelText('Script text')).toBeNull();
});

it('is absent in Photo mode', async () => {
  await openTeleprompter(SAMPLE_BODY, { mode: 'photo' });

  expect(screen.queryByLabelText('Script text')).toBeNull();
});

it('counts a rehearsal down from the chosen length', async () => {
  await openTeleprompter();
  await pressButton('Countdown, 3 seconds');
  await pressButton('Countdown, 5 seconds');

  await pressButton('Rehearse');

  expect(screen.getByLabelText('Starting in 10')).toBeOnTheScreen();
});

it('resumes on a second tap', async () => {
  await openTeleprompter();
  await startRehearsal(0);
  await fireGesture('script-tap');

  await fireGesture('script-tap');

  expect(screen.getByText('Scrolling')).toBeOnTheScreen();
});

it('says when the script is finished', async () => {
  await openTeleprompter('One two.');
  await startRehearsal(1500);

  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

it('returns from the end to the first word', async () => {
  await openTeleprompter('One two.');
  await startRehearsal(1500);

  await pressButton('Back to start');

  expect(screen.getByTestId('current-text')).toHaveTextContent('One');
});

it('keeps the reading position when the phone turns', async () => {
  const { services } = await openTeleprompter();
  await startRehearsal(2000);
  await pressButton('Pause');

  await rotatePhone(services, 'portrait');

  expect(screen.getByTestId('current-text')).toHaveTextContent('everything');
});

it('shows a cue without making it the current word', async () => {
  await openTeleprompter('[smile] Hello there');

  expect(screen.getByTestId('cue-text')).toHaveTextContent('[smile]');
  expect(screen.getByTestId('current-text')).toHaveTextContent('Hello');
});

it.each([
  ['one 50,000-character paragraph', 'word '.repeat(10_000), 5],
  ['10,000 paragraphs', 'word\n'.repeat(10_000), 25],
])('lays out only the nearby part of %s', async (_name, body, expectedBlockCount) => {
  const { workflows } = await openTeleprompter(body);

  await act(() => workflows.teleprompter.seekTo(25_000));

  expect(screen.getAllByTestId('script-block')).toHaveLength(expectedBlockCount);
});

it('moves to the next paragraph through an accessibility action', async () => {
  await openTeleprompter();

  await fireAccessibilityAction(screen.getByLabelText('Script text'), 'increment');

  expect(screen.getByTestId('current-text')).toHaveTextContent('Today');
});

it('highlights the next word to say in Voice', async () => {
  const { services } = await openTeleprompter();
  await pressOption('radio', 'Voice');
  await startRehearsal(0);

  await act(() => services.speechRecognizer.emitTranscript('last year I filmed'));

  expect(screen.getByTestId('current-text')).toHaveTextContent('everything');
});

it('selects Fixed with a notice when the speech permission is refused', async () => {
  const { services } = await openTeleprompter();
  services.speechRecognizer.setPermission('undetermined');
  services.speechRecognizer.setPromptAnswer('denied');

  await pressOption('radio', 'Voice');

  expect(screen.getByRole('radio', { name: 'Fixed' })).toBeChecked();
  expect(screen.getByText('Speech access is off. Using Fixed pace.')).toBeOnTheScreen();
});
