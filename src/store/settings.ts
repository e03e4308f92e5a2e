import { useMemo } from 'react';
import { useCell, useRow } from 'tinybase/ui-react';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { Subscription } from '@capture-engine/contract';

import { addTableListener } from './add-table-listener';
import type { AppStore } from './app-store';
import { SINGLE_ROW_ID } from './schema';
import { useAppStore } from './store-context';

export function getSettings(store: AppStore): Settings {
  return { ...DEFAULT_SETTINGS, ...store.preferences.tables.getRow('settings', SINGLE_ROW_ID) };
}

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
  store.preferences.tables.setPartialRow('settings', SINGLE_ROW_ID, changes);
}

export function addSettingsListener(
  store: AppStore,
  listener: (settings: Settings) => void,
): Subscription {
  return addTableListener(store.preferences.tables, 'settings', () => listener(getSettings(store)));
}

export function useSettings(): Settings {
  const row = useRow('settings', SINGLE_ROW_ID, useAppStore().preferences.tables);
  return useMemo(() => ({ ...DEFAULT_SETTINGS, ...row }), [row]);
}

/** Renders again only when this setting changes. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const cell = useCell('settings', SINGLE_ROW_ID, key, useAppStore().preferences.tables);
  return (cell ?? DEFAULT_SETTINGS[key]) as Settings[Key];
}
