import { useIsPro } from '@/store/entitlement';

import { useRequirePro } from './use-require-pro';

interface ProGate {
  isLocked: boolean;
  /** While `isLocked`, opens the Pro sheet and runs `action` after a purchase. */
  runUnlocked: (action: () => void) => void;
}

export function useProGate(requiresPro: boolean): ProGate {
  const requirePro = useRequirePro();
  const isLocked = !useIsPro() && requiresPro;
  return { isLocked, runUnlocked: (action) => (isLocked ? requirePro(action) : action()) };
}
