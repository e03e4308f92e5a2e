import { type ErrorBoundaryProps, router, Stack, useCanGoBack } from 'expo-router';
import type { ReactElement } from 'react';

import { RecoveryScreen } from '@/features/root/recovery-screen';
import { RouteOverlays } from '@/features/root/route-overlays';
import { UiProviders } from '@/features/root/ui-providers';

/** Toasts on any other route appear at the top, away from its main action. */
const BOTTOM_TOAST_ROUTES = ['scripts/index', 'settings'];

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const canGoBack = useCanGoBack();
  return (
    <RecoveryScreen
      error={error}
      onRetry={() => void retry()}
      onBack={canGoBack ? () => router.back() : undefined}
    />
  );
}

// The anchor keeps Camera under any screen that a link opens.
export const unstable_settings = { anchor: 'index', screenErrorBoundary: ErrorBoundary };

export default function RootLayout(): ReactElement {
  return (
    <UiProviders>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteOverlays
            toastPosition={BOTTOM_TOAST_ROUTES.includes(route.name) ? 'bottom' : 'top'}
          >
            {children}
          </RouteOverlays>
        )}
      >
        <Stack.Screen name="index" />
        {/* A back swipe from anywhere would compete with scrubbing on these two screens. */}
        <Stack.Screen name="takes/[takeId]" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="retarget/[takeId]" options={{ gestureEnabled: false }} />
        {/* Each press of New creates an id, so a double tap would stack two editors. */}
        <Stack.Screen name="scripts/[scriptId]" dangerouslySingular={(name) => name} />
        <Stack.Screen
          name="pro"
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        <Stack.Screen
          name="dial"
          options={{ presentation: 'transparentModal', animation: 'none' }}
        />
      </Stack>
    </UiProviders>
  );
}
