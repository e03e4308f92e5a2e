import { getScript, getScripts } from '@/store/scripts';

import { createScriptDraft } from './script-draft';
import { addScript } from '../../../test/support/workflows/add-script';
import { launchWorkflows } from '../../../test/support/workflows/launch-workflows';

/** The store holds the scripts `Newer` and `Older`; any other id opens a new one. */
async function openDraft(scriptId: string) {
  const { services, workflows } = await launchWorkflows();
  const { store, notices } = workflows;
  addScript(store, 'Older');
  addScript(store, 'Newer');
  const draft = createScriptDraft({ ...workflows, services }, scriptId);
  const editing = draft.startEditing();
  return { services, store, notices, draft, editing, getSaved: () => getScript(store, scriptId) };
}

it('saves during continuous typing', async () => {
  const { draft, getSaved } = await openDraft('new');

  for (const body of ['H', 'He', 'Hel']) {
    draft.editField('body', body);
    await jest.advanceTimersByTimeAsync(150);
  }

  expect(getSaved()?.body).toBe('Hel');
});

it('saves at once on backgrounding', async () => {
  const { services, draft, getSaved } = await openDraft('new');
  draft.editField('body', 'Hello');

  services.appState.setForeground(false);

  expect(getSaved()?.body).toBe('Hello');
});

it('saves at once on leaving', async () => {
  const { draft, editing, getSaved } = await openDraft('new');
  draft.editField('body', 'Hello');

  editing.remove();

  expect(getSaved()?.body).toBe('Hello');
});

it('updates a title that came from the first line', async () => {
  const { draft, editing, getSaved } = await openDraft('Older');
  draft.editField('body', 'Lake walk\nWe left at six.');

  editing.remove();

  expect(getSaved()?.title).toBe('Lake walk');
});

it('keeps a draft that has only a title', async () => {
  const { draft, editing, getSaved } = await openDraft('new');
  draft.editField('title', 'Idea');

  editing.remove();

  expect(getSaved()).toMatchObject({ title: 'Idea', body: '' });
});

it('discards a new draft that was emptied after a save', async () => {
  const { draft, editing, getSaved } = await openDraft('new');
  draft.editField('body', 'Hello');
  draft.saveChanges();
  draft.editField('body', ' \n');

  editing.remove();

  expect(getSaved()).toBeNull();
});

it('offers to restore an existing script that was emptied', async () => {
  const { notices, draft, editing, getSaved } = await openDraft('Older');
  draft.editField('body', 'Ol');
  draft.saveChanges();
  draft.editField('body', '');
  editing.remove();

  notices.state.getState().queue[0]?.action?.onPress();

  expect(getSaved()?.body).toBe('Older');
});

it('does not move a script that was opened without an edit', async () => {
  const { store, editing } = await openDraft('Older');

  editing.remove();

  expect(getScripts(store).map(({ title }) => title)).toEqual(['Newer', 'Older']);
});
