import Lock from 'lucide-react-native/icons/lock';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import { decideFollowCharge, type FollowChargeDecision } from '@/domain/quota/decide-follow-charge';
import type { Take } from '@/domain/take/take';
import { useWorkflows } from '@/features/root/workflows-context';
import { useIsPro } from '@/store/entitlement';
import { useIsFreeFollowAvailable } from '@/store/follow-quota';
import { Button } from '@/ui/button';
import { StateMessage } from '@/ui/state-message';

import type { ReviewStage } from './review-stage';

type MessageStage = Exclude<ReviewStage, 'ready' | 'preview' | 'preparing' | 'drive_absent'>;

const NOT_MADE_TEXTS: Record<FollowChargeDecision, string> = {
  free: 'Make a 9:16 version that keeps the person in frame.',
  charge: 'Make a 9:16 version that keeps the person in frame. It uses today’s free Follow.',
  blocked: 'Today’s free Follow is used. Following a person needs Pro, or can wait until tomorrow.',
};

function getMessage(
  stage: MessageStage,
  take: Take,
  chargeDecision: FollowChargeDecision,
): ComponentProps<typeof StateMessage> {
  switch (stage) {
    case 'not_made':
      return {
        icon: RectangleVertical,
        title: 'No vertical yet',
        text: NOT_MADE_TEXTS[chargeDecision],
      };
    case 'blocked':
      return {
        icon: Lock,
        title: 'Follow used today:\nPro or tomorrow',
        text: 'Your horizontal take is safe. You can make its vertical later.',
      };
    case 'failed':
      return {
        icon: TriangleAlert,
        iconColor: 'warning',
        title: take.isOriginalReady ? 'The vertical didn’t finish' : 'This take didn’t finish',
        text: take.errorMessage ?? undefined,
      };
  }
}

export function StageMessage({ stage, take }: { stage: MessageStage; take: Take }): ReactElement {
  const { processing } = useWorkflows();
  const isPro = useIsPro();
  const isQuotaUsed = !useIsFreeFollowAvailable();
  const chargeDecision = decideFollowCharge({ take, hasTarget: true, isPro, isQuotaUsed });
  const hasEarlierVertical = take.verticalPath !== null;

  return (
    <StateMessage {...getMessage(stage, take, chargeDecision)} textColor="textOnScrim">
      {hasEarlierVertical && (
        <Button
          label="Undo Retarget"
          variant="secondary"
          size="compact"
          onPress={() => void processing.cancelVertical(take.id)}
        />
      )}
    </StateMessage>
  );
}
