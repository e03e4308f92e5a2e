import { act, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Dimensions } from 'react-native';
import { createStore, useStore } from 'zustand';

import { AppProviders } from '@/features/root/app-providers';
import type { Orientation } from '@capture-engine/contract';

import { advanceTime } from './advance-time';
import { FAKE_VIEWS } from '../../fakes/fake-views';
import { type LaunchOptions, launchWorkflows } from '../workflows/launch-workflows';

/** Long enough for the camera to start and for the live tracker to confirm the people in view. */
const STARTUP_MS = 1000;

type LaunchedApp = Awaited<ReturnType<typeof launchWorkflows>>;

interface RenderOptions extends LaunchOptions {
  initialUrl?: string;
  views?: Partial<typeof FAKE_VIEWS>;
}

function resizeWindow(orientation: Orientation): void {
  const size =
    orientation === 'portrait' ? { width: 393, height: 852 } : { width: 852, height: 393 };
  const metrics = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Launches the whole app on fake services and fake timers. */
export async function renderApp({ initialUrl = '/', views, ...options }: RenderOptions = {}) {
  // `renderRouter` discards pending timers, so the workflows start after it and the routes wait.
  const launchState = createStore<LaunchedApp | null>(() => null);
  function Providers({ children }: PropsWithChildren) {
    const launchedApp = useStore(launchState);
    return launchedApp && <AppProviders {...launchedApp}>{children}</AppProviders>;
  }
  const view = await renderRouter('./src/app', { initialUrl, wrapper: Providers });

  const app = await launchWorkflows(options);
  Object.assign(app.services, FAKE_VIEWS, views);
  resizeWindow(app.services.display.getOrientation());
  app.services.display.addOrientationListener(resizeWindow);
  await act(() => launchState.setState(app));
  await advanceTime(STARTUP_MS);
  return { ...app, view };
}

export function renderSettings(options: LaunchOptions = {}) {
  return renderApp({ ...options, initialUrl: '/settings' });
}
