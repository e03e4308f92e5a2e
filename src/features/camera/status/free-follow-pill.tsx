import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MODES } from '@/domain/modes/modes';
import { useRequirePro } from '@/features/pro/use-require-pro';
import { useIsPro } from '@/store/entitlement';
import { useIsFreeFollowAvailable } from '@/store/follow-quota';
import { useIsLibraryLoaded, useLatestTakeId, useTake } from '@/store/takes';
import { StatusPill } from '@/ui/status-pill';
import { Touchable } from '@/ui/touchable';

import { useCameraMode } from '../use-camera-mode';

/** Tells the free tier whether today's Follow is left, and offers Pro after a blocked take. */
export function FreeFollowPill(): ReactElement | null {
  const usesQuota = MODES[useCameraMode()].vertical === 'automatic';
  const isPro = useIsPro();
  const isQuotaKnown = useIsLibraryLoaded();
  const isAvailable = useIsFreeFollowAvailable();
  const isLatestTakeBlocked = useTake(useLatestTakeId())?.verticalStatus === 'blocked';
  const requirePro = useRequirePro();

  if (!usesQuota || isPro || !isQuotaKnown) return null;
  if (isAvailable) return <StatusPill markColor="accent" message="1 free Follow left today" />;
  if (!isLatestTakeBlocked) {
    return (
      <StatusPill
        markColor="warning"
        message="No free Follow left today"
        detail="Under 10 s is still free"
      />
    );
  }
  return (
    <Touchable accessibilityHint="Opens Pro" onPress={() => requirePro()} style={styles.target}>
      <StatusPill markColor="warning" message="Follow used today: Pro or tomorrow" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
});
