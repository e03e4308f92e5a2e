import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { useEntitlement } from '@/store/entitlement';
import { Button } from '@/ui/button';
import { HeroLayout } from '@/ui/hero-layout';
import { Sheet } from '@/ui/sheet';
import { useAnnouncement } from '@/ui/use-announcement';

import { PurchaseActions } from './purchase-actions';
import { useProFeatures } from './use-pro-features';

const SUCCESS_TITLE = 'Pro is unlocked.';
const SUCCESS_DISPLAY_MS = 1800;

export function ProSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { haptics, purchases } = useServices();
  const { entitlement } = useWorkflows();
  const features = useProFeatures();
  const { isPro, source } = useEntitlement();
  const [wasProOnOpen] = useState(isPro);
  const isNewlyUnlocked = isPro && !wasProOnOpen;
  const closeSheet = useEffectEvent(onClose);

  useAnnouncement(isNewlyUnlocked ? SUCCESS_TITLE : undefined);

  useEffect(() => {
    if (!isNewlyUnlocked) return;
    haptics.playHaptic('success');
    const timer = setTimeout(() => closeSheet(), SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [haptics, isNewlyUnlocked]);

  // Unmounting covers every way to leave the sheet, including the system back gesture.
  useEffect(() => entitlement.closeOffer, [entitlement]);

  return (
    <Sheet onClose={onClose}>
      {isPro ? (
        <HeroLayout
          isInSheet
          title={isNewlyUnlocked ? SUCCESS_TITLE : 'You have Pro.'}
          text={
            source === 'family'
              ? 'Shared with you by your family.'
              : 'Thank you. It’s yours for good.'
          }
          features={features.map((feature) => ({ ...feature, icon: Check }))}
        >
          <Button label="Done" onPress={onClose} />
        </HeroLayout>
      ) : (
        <HeroLayout
          isInSheet
          title="Pro. Yours for good."
          text={
            purchases.supportsFamilySharing
              ? 'One purchase, shared with your family.'
              : 'One purchase, no subscription.'
          }
          features={features}
        >
          <PurchaseActions />
        </HeroLayout>
      )}
    </Sheet>
  );
}
