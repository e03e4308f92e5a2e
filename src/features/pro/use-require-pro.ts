import { useRouter } from 'expo-router';

import { useWorkflows } from '@/features/root/workflows-context';
import { getEntitlement } from '@/store/entitlement';

/**
 * Returns a function that runs `onUnlocked` at once for a Pro user. Otherwise it opens the Pro
 * sheet, and runs `onUnlocked` when the sheet closes after a purchase or restore.
 */
export function useRequirePro(): (onUnlocked?: () => void) => void {
  const { entitlement, store } = useWorkflows();
  const router = useRouter();

  return (onUnlocked) => {
    if (getEntitlement(store).isPro) {
      onUnlocked?.();
      return;
    }
    entitlement.setUnlockCallback(onUnlocked);
    router.navigate('/pro');
  };
}
