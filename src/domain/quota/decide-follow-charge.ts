import type { Take } from '@/domain/take/take';

const MIN_CHARGED_DURATION_MS = 10_000;

/** `charge` uses up today's quota; `free` renders without touching it. */
export type FollowChargeDecision = 'free' | 'charge' | 'blocked';

interface FollowChargeInput {
  take: Pick<Take, 'capturedDurationMs' | 'followCounted' | 'hasFollowedVertical'>;
  /** False when nobody was detected, so that the crop is centered. */
  hasTarget: boolean;
  isPro: boolean;
  isQuotaUsed: boolean;
}

export function decideFollowCharge(input: FollowChargeInput): FollowChargeDecision {
  const { take, hasTarget, isPro, isQuotaUsed } = input;
  const isShort = take.capturedDurationMs < MIN_CHARGED_DURATION_MS;
  const isAlreadyGranted = take.followCounted || take.hasFollowedVertical;
  if (isPro || isShort || isAlreadyGranted || !hasTarget) return 'free';
  return isQuotaUsed ? 'blocked' : 'charge';
}
