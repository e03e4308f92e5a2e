import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ToastHost } from './toast-host';
import { useIsInForeground } from './use-is-in-foreground';
import type { ToastPosition } from './use-toast-bounds';

interface RouteOverlaysProps {
  toastPosition: ToastPosition;
  children: ReactNode;
}

/** Hosts dialogs and toasts in each route, because iOS presents modal routes above the root view. */
export function RouteOverlays({ toastPosition, children }: RouteOverlaysProps): ReactElement {
  const isFocused = useIsFocused();
  // A notice about a take that ended in the background must not expire before the user returns.
  const isInForeground = useIsInForeground();

  return (
    <Portal.Host>
      {children}
      {isFocused && isInForeground && <ToastHost position={toastPosition} />}
    </Portal.Host>
  );
}
