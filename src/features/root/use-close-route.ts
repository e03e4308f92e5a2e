import { useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

/**
 * Returns a function that closes the calling route. Unlike `router.back`, a repeated or late call,
 * as from a double tap or a slow save, does not also close the route under it.
 */
export function useCloseRoute(): () => void {
  const router = useRouter();
  const isOpenRef = useRef(false);

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  return () => {
    if (isOpenRef.current) router.back();
    isOpenRef.current = false;
  };
}
