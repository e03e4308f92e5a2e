import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyTextEdit, type EditedField } from '@/domain/script-text/apply-text-edit';
import { deriveTitle } from '@/domain/script-text/derive-title';
import { normalizeDisplayText } from '@/domain/script-text/normalize-text';
import type { Script, ScriptText } from '@/domain/script-text/script';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { getScript, removeScript, saveScriptText, setScript } from '@/store/scripts';
import type { Subscription } from '@capture-engine/contract';

import type { ScriptDeleter } from './script-deleter';

/** Counted from the first unsaved edit, so that continuous typing is saved too. */
const AUTOSAVE_DELAY_MS = 400;

type DraftFields = Record<keyof ScriptText, EditedField>;

/** The text in the editor. A script is created by the first save of a draft that is not empty. */
export interface ScriptDraft {
  state: StoreApi<DraftFields>;
  editField: (fieldName: keyof ScriptText, text: string) => void;
  saveChanges: () => void;
  /** Saves on backgrounding. Removing the subscription saves, or discards an empty draft. */
  startEditing: () => Subscription;
}

interface ScriptDraftDependencies {
  services: Pick<Services, 'appState' | 'clock'>;
  store: AppStore;
  scriptDeleter: ScriptDeleter;
}

/** A title that came from the first line is left out, so that it keeps following that line. */
function createFields(script: Script | null): DraftFields {
  const { title, body } = script ?? { title: '', body: '' };
  return {
    title: { text: title === deriveTitle(body) ? '' : title, overflowText: '' },
    body: { text: body, overflowText: '' },
  };
}

/** Returns null for a wholly empty draft. */
function resolveScriptText(fields: DraftFields): ScriptText | null {
  const firstLine = deriveTitle(fields.body.text);
  const title = normalizeDisplayText(fields.title.text) || firstLine;
  return title === '' ? null : { title, body: firstLine === '' ? '' : fields.body.text };
}

export function createScriptDraft(
  { services, store, scriptDeleter }: ScriptDraftDependencies,
  scriptId: string,
): ScriptDraft {
  const originalScript = getScript(store, scriptId);
  const state = createStore(() => createFields(originalScript));
  let saveTimeout: ReturnType<typeof setTimeout> | null = null;

  function saveChanges(): void {
    if (saveTimeout === null) return;
    clearTimeout(saveTimeout);
    saveTimeout = null;
    const text = resolveScriptText(state.getState());
    if (text) saveScriptText(store, scriptId, text, services.clock.getTimeMs());
  }

  function discardDraft(): void {
    if (!originalScript) {
      removeScript(store, scriptId);
      return;
    }
    // Undo restores the script as it was opened, not the last fragment that was autosaved.
    setScript(store, originalScript);
    scriptDeleter.deleteScript(scriptId);
  }

  return {
    state,
    saveChanges,
    editField(fieldName, text) {
      const previousText = state.getState()[fieldName].text;
      const field = applyTextEdit(fieldName, previousText, text);
      state.setState({ [fieldName]: field });
      if (field.text !== previousText) saveTimeout ??= setTimeout(saveChanges, AUTOSAVE_DELAY_MS);
    },
    startEditing() {
      const subscription = services.appState.addForegroundListener(saveChanges);
      return {
        remove() {
          subscription.remove();
          saveChanges();
          if (!resolveScriptText(state.getState())) discardDraft();
        },
      };
    },
  };
}
