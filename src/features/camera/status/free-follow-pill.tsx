import type { ReactElement } from 'react';

import { MODES } from '@/domain/modes/modes';
import { useIsPro } from '@/store/entitlement';
import { useIsFreeFollowAvailable } from '@/store/follow-quota';
import { useIsLibraryLoaded } from '@/store/takes';

import { StatusPill } from './status-pill';
import { useCameraMode } from '../use-camera-mode';

/** Tells the free tier, before recording, whether today's Follow is still available. */
export function FreeFollowPill(): ReactElement | null {
  const usesQuota = MODES[useCameraMode()].vertical === 'automatic';
  const isPro = useIsPro();
  const isQuotaKnown = useIsLibraryLoaded();
  const isAvailable = useIsFreeFollowAvailable();

  if (!usesQuota || isPro || !isQuotaKnown) return null;
  if (isAvailable) return <StatusPill markColor="accent" message="1 free Follow left today" />;
  return (
    <StatusPill
      markColor="warning"
      message="No free Follow left today"
      detail="Under 10 s is still free"
    />
  );
}
