import { z } from 'zod';

const STORAGE_KEY = 'launch-options';

const launchOptionsSchema = z.object({
  phone: z.enum(['pro', 'midRange', 'old', 'android']).default('pro'),
  scene: z
    .enum(['twoCrossing', 'oneWalker', 'twoStanding', 'movingObject', 'empty'])
    .default('twoCrossing'),
  /** Applies to a desktop window; a phone-sized one follows its own shape. */
  orientation: z.enum(['portrait', 'landscape_left', 'landscape_right']).default('portrait'),
  /** The status of each permission that has not been requested or set. */
  permission: z.enum(['undetermined', 'granted', 'denied']).default('undetermined'),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Returns the options after `changes`, and keeps them for the next page load. */
export function updateLaunchOptions(changes: Record<string, string>): LaunchOptions {
  const storedOptions = Object.fromEntries(
    new URLSearchParams(localStorage.getItem(STORAGE_KEY) ?? ''),
  );
  const options = launchOptionsSchema.parse({ ...storedOptions, ...changes });
  localStorage.setItem(STORAGE_KEY, new URLSearchParams(options).toString());
  return options;
}

/** Query parameters, as in `/?phone=old&permission=granted`, replace the stored options. */
export function loadLaunchOptions(): LaunchOptions {
  return updateLaunchOptions(Object.fromEntries(new URLSearchParams(location.search)));
}
