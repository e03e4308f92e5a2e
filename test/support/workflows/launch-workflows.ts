import type { Settings } from '@/domain/settings/settings';
import { updateSettings } from '@/store/settings';
import { createWorkflows } from '@/workflows/create-workflows';

import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../fakes/create-fake-services';

export interface LaunchOptions extends FakeServicesOptions {
  /** Replaces the services that the other options describe. */
  services?: FakeServices;
  /** Whether the store account owns Pro. */
  isPro?: boolean;
  /** `hasCompletedOnboarding` defaults to whether the camera permission was ever requested. */
  settings?: Partial<Settings>;
}

/** Starts the app's workflows without React, on fake timers, and lets their launch work finish. */
export async function launchWorkflows(options: LaunchOptions = {}) {
  jest.useFakeTimers({ now: Date.now() });
  const services = options.services ?? createFakeServices(options);
  if (options.isPro) services.purchases.setOwnership('purchase');

  const workflows = await createWorkflows(services);
  const hasCompletedOnboarding = (await services.camera.getPermission('camera')) !== 'undetermined';
  updateSettings(workflows.store, { hasCompletedOnboarding, ...options.settings });
  await jest.advanceTimersByTimeAsync(0);
  return { services, workflows };
}

/** Kills the app's process, and returns the services of its next launch on the same phone. */
export function killProcess({ process, phone, disk, clock }: FakeServices): FakeServices {
  process.kill();
  return createFakeServices({ phone, disk, timeMs: clock.getTimeMs() });
}
