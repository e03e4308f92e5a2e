import type { Take, TakeVersion } from '@/domain/take/take';

/**
 * What Clip review shows for one version of a take. `preview` plays the original through the moving
 * crop while the vertical renders, and `not_made` offers to make the vertical.
 */
export type ReviewStage =
  'ready' | 'preview' | 'preparing' | 'not_made' | 'blocked' | 'failed' | 'drive_absent';

interface ReviewConditions {
  isDriveAbsent: boolean;
  /** Whether the user has Pro or today's free Follow. */
  isFollowAvailable: boolean;
}

export function getReviewStage(
  take: Pick<Take, 'status' | 'verticalStatus' | 'isOriginalReady' | 'isWaitingForDrive'>,
  version: TakeVersion,
  { isDriveAbsent, isFollowAvailable }: ReviewConditions,
): ReviewStage {
  // A finished vertical is in internal storage, so it needs no drive.
  if (version === 'vertical' && take.verticalStatus === 'ready') return 'ready';
  if (isDriveAbsent || take.isWaitingForDrive) return 'drive_absent';
  if (!take.isOriginalReady) return take.status === 'failed' ? 'failed' : 'preparing';
  if (version === 'original') return 'ready';

  switch (take.verticalStatus) {
    case 'none':
      return 'not_made';
    case 'blocked':
      return isFollowAvailable ? 'not_made' : 'blocked';
    case 'processing':
      return 'preview';
    default:
      return take.verticalStatus;
  }
}
