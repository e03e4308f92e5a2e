import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { AppProviders } from '@/features/root/app-providers';
import { loadFonts } from '@/features/root/load-fonts';
import type { Services } from '@/services/services';
import { createWorkflows, type Workflows } from '@/workflows/create-workflows';

import { routeContext } from './route-context';

async function loadApp(services: Services): Promise<Workflows> {
  // A font that fails to load falls back to the system font, which must not block the camera.
  const [workflows] = await Promise.all([
    createWorkflows(services),
    Promise.allSettled([loadFonts()]),
  ]);
  return workflows;
}

interface AppProps {
  services: Services;
  workflowsPromise: Promise<Workflows>;
}

function App({ services, workflowsPromise }: AppProps): ReactElement | null {
  // Suspense is not used here because React delays revealing suspended content by up to 300 ms.
  const [workflows, setWorkflows] = useState<Workflows | null>(null);

  useEffect(() => {
    void workflowsPromise.then(setWorkflows);
  }, [workflowsPromise]);

  useEffect(() => {
    if (workflows) SplashScreen.hide();
  }, [workflows]);

  if (!workflows) return null;
  return (
    <AppProviders services={services} workflows={workflows}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

/** Starts the workflows on `services` and mounts the routes. Each entry point calls it once. */
export function registerApp(services: Services): Promise<Workflows> {
  void SplashScreen.preventAutoHideAsync();
  const workflowsPromise = loadApp(services);
  registerRootComponent(() => <App services={services} workflowsPromise={workflowsPromise} />);
  return workflowsPromise;
}
