import type { AppStore } from '@/store/app-store';
import { addSettingsListener, getSettings } from '@/store/settings';
import {
  type CameraSessionStore,
  isManualPhoto,
} from '@/workflows/camera-session/camera-session-state';
import type { Notices } from '@/workflows/notices/notices';

/** Tells the user when a manual exposure starts to override the choice of 48 MP. */
export function reportResolutionLimit(
  sessionState: CameraSessionStore,
  store: AppStore,
  notices: Notices,
): void {
  let wasLimited = false;

  function checkLimit(): void {
    const session = sessionState.getState();
    const isLimited =
      isManualPhoto(session) &&
      session.format?.lens.photo.supportsHighResolution === true &&
      getSettings(store).isHighResolutionPhoto;
    if (isLimited && !wasLimited) {
      notices.showNotice({ tone: 'info', message: 'Manual exposure limits photos to 12 MP' });
    }
    wasLimited = isLimited;
  }

  sessionState.subscribe(checkLimit);
  addSettingsListener(store, checkLimit);
}
