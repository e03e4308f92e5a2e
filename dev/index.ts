import { registerApp } from '@/register-app';
import type { Workflows } from '@/workflows/create-workflows';

import { createDevServices, type DevServices } from './create-dev-services';
import { loadLaunchOptions } from './simulator/launch-options';
import { mountPanel } from './simulator/mount-panel';

declare global {
  interface Window {
    /** For browser tests, benchmarks and the console. It is set once the app has started. */
    dev: { services: DevServices; workflows: Workflows };
  }
}

async function startApp(): Promise<void> {
  const options = loadLaunchOptions();
  const services = await createDevServices(options);
  mountPanel(services, options);
  window.dev = { services, workflows: await registerApp(services) };
}

void startApp();
