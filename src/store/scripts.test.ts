import { getActiveScript, getScript, getScripts, moveScript, saveScriptText } from './scripts';
import { updateSettings } from './settings';
import { addScript } from '../../test/support/workflows/add-script';
import { killProcess, launchWorkflows } from '../../test/support/workflows/launch-workflows';

async function launchWithScripts(...bodies: string[]) {
  const { services, workflows } = await launchWorkflows();
  const { store } = workflows;
  for (const body of bodies) addScript(store, body);
  return { services, store, getTitles: () => getScripts(store).map(({ title }) => title) };
}

it('lists a new script first', async () => {
  const { getTitles } = await launchWithScripts('A', 'B', 'C');

  expect(getTitles()).toEqual(['C', 'B', 'A']);
});

it('moves an edited script to the top', async () => {
  const { store, getTitles } = await launchWithScripts('A', 'B', 'C');

  saveScriptText(store, 'A', { title: 'A', body: 'Edited' }, 1);

  expect(getTitles()).toEqual(['A', 'C', 'B']);
});

it('keeps the speed of an edited script', async () => {
  const { store } = await launchWithScripts('A');

  saveScriptText(store, 'A', { title: 'A', body: 'Edited' }, 1);

  expect(getScript(store, 'A')?.lastSpeedWpm).toBe(120);
});

it('moves a script to another index', async () => {
  const { store, getTitles } = await launchWithScripts('A', 'B', 'C');

  moveScript(store, 0, 2);

  expect(getTitles()).toEqual(['B', 'A', 'C']);
});

it('uses the first script when the chosen one no longer exists', async () => {
  const { store } = await launchWithScripts('A', 'B');

  updateSettings(store, { activeScriptId: 'deleted' });

  expect(getActiveScript(store)?.title).toBe('B');
});

it.each([
  '\uFFFD after a decoding error',
  '\uFFFC',
  '\\n is a backslash',
  "'); DROP TABLE scripts",
])('keeps the text %j across a relaunch', async (text) => {
  const { services, store } = await launchWithScripts();
  saveScriptText(store, 'id', { title: text, body: text }, 1);
  await store.preferences.flushChanges();

  const { workflows } = await launchWorkflows({ services: killProcess(services) });

  expect(getScript(workflows.store, 'id')).toMatchObject({ title: text, body: text });
});
