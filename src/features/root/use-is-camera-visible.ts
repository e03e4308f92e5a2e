import { usePathname } from 'expo-router';
import { useState } from 'react';

/** Routes through which the screen under them stays visible. */
const TRANSPARENT_PATHNAMES = ['/pro', '/dial'];

/** Whether Camera is the current route, or is covered only by transparent ones. */
export function useIsCameraVisible(): boolean {
  const pathname = usePathname();
  const [wasVisible, setWasVisible] = useState(true);
  const isVisible = TRANSPARENT_PATHNAMES.includes(pathname) ? wasVisible : pathname === '/';
  if (isVisible !== wasVisible) setWasVisible(isVisible);
  return isVisible;
}
