import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Row } from 'tinybase/store';
import { useRow, useSortedRowIds } from 'tinybase/ui-react';

import { DEFAULT_SPEED_WPM, type Script, type ScriptText } from '@/domain/script-text/script';
import type { Subscription } from '@capture-engine/contract';

import { addTableListener } from './add-table-listener';
import type { AppStore } from './app-store';
import { addSettingsListener, getSettings } from './settings';
import { useAppStore } from './store-context';

/** TinyBase discards a string that is U+FFFC or starts with U+FFFD, so a backslash precedes those. */
function escapeText(text: string): string {
  return /^[\\\uFFFC\uFFFD]/.test(text) ? `\\${text}` : text;
}

function unescapeText(cell: string): string {
  return cell.startsWith('\\') ? cell.slice(1) : cell;
}

/** The table schema gives every existing row each cell of `Script`; a missing row is empty. */
function convertRowToScript(id: string, row: Row): Script | null {
  if (!('body' in row)) return null;
  const script = { ...row, id } as Script;
  return { ...script, title: unescapeText(script.title), body: unescapeText(script.body) };
}

export function getScript(store: AppStore, scriptId: string): Script | null {
  return convertRowToScript(scriptId, store.preferences.tables.getRow('scripts', scriptId));
}

/** In list order. */
export function getScripts(store: AppStore): Script[] {
  const scriptIds = store.preferences.tables.getSortedRowIds('scripts', 'sortIndex');
  return scriptIds.flatMap((scriptId) => getScript(store, scriptId) ?? []);
}

/** Returns the script for the teleprompter: the chosen one, or else the first that has a body. */
export function getActiveScript(store: AppStore): Script | null {
  const { activeScriptId } = getSettings(store);
  const scripts = getScripts(store).filter(({ body }) => body !== '');
  return scripts.find(({ id }) => id === activeScriptId) ?? scripts[0] ?? null;
}

export function setScript(store: AppStore, { id, title, body, ...cells }: Script): void {
  const row = { ...cells, title: escapeText(title), body: escapeText(body) };
  store.preferences.tables.setRow('scripts', id, row);
}

/** Creates or updates a script, and moves it to the top of the list. */
export function saveScriptText(
  store: AppStore,
  scriptId: string,
  text: ScriptText,
  updatedAt: number,
): void {
  const sortIndex = (getScripts(store)[0]?.sortIndex ?? 1) - 1;
  const lastSpeedWpm = getScript(store, scriptId)?.lastSpeedWpm ?? DEFAULT_SPEED_WPM;
  setScript(store, { ...text, id: scriptId, sortIndex, updatedAt, lastSpeedWpm });
}

export function setScriptSpeed(store: AppStore, scriptId: string, speedWpm: number): void {
  const { tables } = store.preferences;
  if (!tables.hasRow('scripts', scriptId)) return;
  tables.setCell('scripts', scriptId, 'lastSpeedWpm', speedWpm);
}

/** Moves the script at `fromIndex` of the list to `toIndex`. */
export function moveScript(store: AppStore, fromIndex: number, toIndex: number): void {
  const { tables } = store.preferences;
  const scripts = getScripts(store);
  const firstSortIndex = scripts[0]?.sortIndex ?? 0;
  scripts.splice(toIndex, 0, ...scripts.splice(fromIndex, 1));
  tables.transaction(() => {
    scripts.forEach(({ id }, index) =>
      tables.setCell('scripts', id, 'sortIndex', firstSortIndex + index),
    );
  });
}

export function removeScript(store: AppStore, scriptId: string): void {
  store.preferences.tables.delRow('scripts', scriptId);
}

export function addScriptsListener(store: AppStore, listener: () => void): Subscription {
  return addTableListener(store.preferences.tables, 'scripts', listener);
}

export function useScript(scriptId: string): Script | null {
  const row = useRow('scripts', scriptId, useAppStore().preferences.tables);
  return useMemo(() => convertRowToScript(scriptId, row), [scriptId, row]);
}

/** In list order. */
export function useScriptIds(): string[] {
  const { tables } = useAppStore().preferences;
  return useSortedRowIds({ tableId: 'scripts', cellId: 'sortIndex' }, tables);
}

/** Returns the id of `getActiveScript`. */
export function useActiveScriptId(): string | undefined {
  const store = useAppStore();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        addScriptsListener(store, onChange),
        addSettingsListener(store, onChange),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => getActiveScript(store)?.id);
}
