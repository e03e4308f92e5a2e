import type { AppStore } from '@/store/app-store';
import { getEntitlement } from '@/store/entitlement';
import { getSettings } from '@/store/settings';

/** Returns null for Auto, which is all that the free tier has. */
export function getTimelapseIntervalMs(store: AppStore): number | null {
  return getEntitlement(store).isPro ? getSettings(store).timelapseIntervalMs : null;
}
