import { FORMAT_SETTING_KEYS } from '@/domain/capture-format/capture-request';
import { addEntitlementListener } from '@/store/entitlement';
import { addSettingsListener, getSettings } from '@/store/settings';

import type { CameraSessionDependencies } from './camera-session-dependencies';
import { type CameraSessionStore, isManualPhoto } from './camera-session-state';

const INPUT_STATE_KEYS = [
  'isVisible',
  'isFormatLocked',
  'lensPreference',
  'reactionClipUri',
] as const;

/** Calls `listener` whenever the camera may need another configuration, or a restart. */
export function addConfigurationListener(
  { services, store, permissions }: CameraSessionDependencies,
  state: CameraSessionStore,
  listener: () => void,
): void {
  let previousSettings = getSettings(store);
  addSettingsListener(store, (settings) => {
    const hasChanged = FORMAT_SETTING_KEYS.some((key) => settings[key] !== previousSettings[key]);
    previousSettings = settings;
    if (hasChanged) listener();
  });

  addEntitlementListener(store, listener);
  permissions.state.subscribe(listener);
  services.appState.addForegroundListener((isInForeground) => {
    if (isInForeground) listener();
  });

  state.subscribe((current, previous) => {
    const hasChanged =
      INPUT_STATE_KEYS.some((key) => current[key] !== previous[key]) ||
      isManualPhoto(current) !== isManualPhoto(previous);
    if (hasChanged) listener();
  });
}
