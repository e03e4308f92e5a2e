import type { ReactElement } from 'react';

import type { Take } from '@/domain/take/take';
import { useLatestTakeId, useTake } from '@/store/takes';
import { Touchable } from '@/ui/touchable';

import { LastTakeThumbnail } from './last-take-thumbnail';
import { CameraRegion } from '../layout/camera-region';

function describeStatus({ status, verticalStatus }: Take): string {
  if (status === 'failed' || verticalStatus === 'failed') return 'Failed';
  if (status !== 'ready') return 'Processing';
  return verticalStatus === 'blocked' ? 'Vertical locked' : 'Ready';
}

export function LastTakeButton({
  onPress,
}: {
  onPress: (takeId: string) => void;
}): ReactElement | null {
  const take = useTake(useLatestTakeId());
  if (!take) return null;

  return (
    <CameraRegion name="lastTakeButton">
      <Touchable
        aria-label="Last take"
        aria-valuetext={describeStatus(take)}
        onPress={() => onPress(take.id)}
      >
        <LastTakeThumbnail key={take.id} take={take} />
      </Touchable>
    </CameraRegion>
  );
}
