import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/screens/advance-time';
import { buyPro, fireAccessibilityAction, pressButton } from '../support/screens/controls';
import { renderApp } from '../support/screens/render-app';
import { addScript, SAMPLE_BODY } from '../support/workflows/add-script';

const AUTOSAVE_MS = 500;

/** Opens the list with `titles` in that order. */
async function openScripts(titles: string[], isPro = false) {
  const app = await renderApp({ initialUrl: '/scripts', isPro });
  for (const title of [...titles].reverse()) {
    await act(() => addScript(app.workflows.store, SAMPLE_BODY, title));
  }
  await advanceTime(250);
  return app;
}

function getListedTitles(): string[] {
  return screen
    .getAllByRole('button', { name: /^Edit / })
    .map(({ props }) => String(props.accessibilityLabel).replace('Edit ', ''));
}

async function performCardAction(title: string, actionName: string): Promise<void> {
  const card = screen.getByRole('button', { name: `Edit ${title}` });
  await fireAccessibilityAction(card, actionName);
  await advanceTime(250);
}

async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(AUTOSAVE_MS);
}

describe('list', () => {
  it('shows the word count and the read time at the script’s speed', async () => {
    await openScripts(['A']);

    expect(screen.getByText('30 words · 0:15')).toBeOnTheScreen();
  });

  it('reorders through an accessibility action', async () => {
    await openScripts(['A', 'B', 'C']);

    await performCardAction('A', 'moveDown');

    expect(getListedTitles()).toEqual(['B', 'A', 'C']);
  });

  it('restores a deleted script at its index', async () => {
    await openScripts(['A', 'B', 'C']);
    await performCardAction('B', 'delete');

    await pressButton('Undo');
    await advanceTime(250);

    expect(getListedTitles()).toEqual(['A', 'B', 'C']);
  });

  it('undoes consecutive deletions together', async () => {
    await openScripts(['A', 'B', 'C']);
    await performCardAction('A', 'delete');
    await performCardAction('C', 'delete');

    await pressButton('Undo');
    await advanceTime(250);

    expect(getListedTitles()).toEqual(['A', 'B', 'C']);
  });

  it('shows the chosen script on the camera', async () => {
    await openScripts(['A', 'B'], true);

    await pressButton('Use B on the camera');

    expect(screen.getByRole('button', { name: 'Change script, B' })).toBeOnTheScreen();
  });

  it('continues to the camera after Pro is bought', async () => {
    await openScripts(['A']);
    await pressButton('Use A on the camera');
    await advanceTime(1000);

    await buyPro();

    expect(screen.getByRole('button', { name: 'Change script, A' })).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('lists a new script under its first line, without Pro', async () => {
    await openScripts([]);
    await pressButton('New');

    await fireEvent.changeText(screen.getByLabelText('Script'), 'Lake walk\nWe left at six.');
    await pressButton('Back');

    expect(getListedTitles()).toEqual(['Lake walk']);
  });

  it('discards an empty draft', async () => {
    await openScripts([]);
    await pressButton('New');

    await pressButton('Back');

    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  });

  it('shows the word count and the read time', async () => {
    await renderApp({ initialUrl: '/scripts/new' });

    await enterText('Script', 'word '.repeat(112));

    expect(screen.getByText('112 words · 0:48')).toBeOnTheScreen();
  });

  it('cannot use a script that has no body', async () => {
    await renderApp({ initialUrl: '/scripts/new' });

    await enterText('Title', 'Idea');

    expect(screen.getByRole('button', { name: 'Use on the camera' })).toBeDisabled();
  });

  it('says which part of a paste did not fit in the body', async () => {
    await renderApp({ initialUrl: '/scripts/new' });

    await enterText('Script', `${'word '.repeat(10_000)}And that is why we left before dawn.`);

    expect(
      screen.getByText(
        'The limit is 50,000 characters. 36 more didn’t fit, from “And that is why we left…”',
      ),
    ).toBeOnTheScreen();
  });

  it('says what did not fit in the title', async () => {
    await renderApp({ initialUrl: '/scripts/new' });

    await enterText('Title', `${'a'.repeat(80)}bc`);

    expect(screen.getByText('The limit is 80 characters. “bc” didn’t fit.')).toBeOnTheScreen();
  });
});

it('marks the script that the camera shows although it was never chosen', async () => {
  const settings = { isTeleprompterVisible: true };
  const { workflows } = await renderApp({ initialUrl: '/scripts', isPro: true, settings });

  await act(() => addScript(workflows.store));
  await advanceTime(250);

  expect(screen.getByText('In use')).toBeOnTheScreen();
});
