import { useCell } from 'tinybase/ui-react';

import { decideFollowCharge, type FollowChargeDecision } from '@/domain/quota/decide-follow-charge';
import type { Take } from '@/domain/take/take';
import { formatLocalDate } from '@/domain/text/format-local-date';

import type { AppStore } from './app-store';
import { getEntitlement } from './entitlement';
import { useAppStore } from './store-context';
import { getTake, updateTake } from './takes';
import { useTodayStartMs } from './use-today-start-ms';

interface FollowRequest {
  take: Take;
  hasTarget: boolean;
  /** Wall-clock time, which selects the day's quota. */
  timeMs: number;
}

export function isFollowQuotaUsed(store: AppStore, timeMs: number): boolean {
  return store.library.tables.getCell('followQuota', formatLocalDate(timeMs), 'used') === 1;
}

/** Returns what `chargeFollowQuota` would decide, and changes nothing. */
export function checkFollowQuota(store: AppStore, request: FollowRequest): FollowChargeDecision {
  return decideFollowCharge({
    take: request.take,
    hasTarget: request.hasTarget,
    isPro: getEntitlement(store).isPro,
    isQuotaUsed: isFollowQuotaUsed(store, request.timeMs),
  });
}

/** Checks the quota and, when the decision is `charge`, uses it in the same transaction. */
export function chargeFollowQuota(store: AppStore, request: FollowRequest): FollowChargeDecision {
  const { tables } = store.library;
  const takeId = request.take.id;
  return tables.transaction(() => {
    const decision = checkFollowQuota(store, request);
    if (decision === 'charge') {
      tables.setRow('followQuota', formatLocalDate(request.timeMs), { used: 1, takeId });
      updateTake(store, takeId, { followCounted: true });
    }
    return decision;
  });
}

function findChargedDate({ library: { tables } }: AppStore, takeId: string): string | undefined {
  return tables
    .getRowIds('followQuota')
    .find((localDate) => tables.getCell('followQuota', localDate, 'takeId') === takeId);
}

/** Refunds the date that the take was charged to, unless it already has a followed vertical. */
export function refundFollowQuota(store: AppStore, takeId: string): void {
  const take = getTake(store, takeId);
  if (!take?.followCounted || take.hasFollowedVertical) return;
  const { tables } = store.library;
  const chargedDate = findChargedDate(store, takeId);
  tables.transaction(() => {
    if (chargedDate) tables.setRow('followQuota', chargedDate, { used: 0, takeId: null });
    updateTake(store, takeId, { followCounted: false });
  });
}

/**
 * Restores the charge of a take that was rebuilt from its manifest, to the date of its recording.
 * That is never after the date that was charged, so it cannot use up a quota that is still free.
 */
export function restoreFollowCharge(store: AppStore, take: Take): void {
  if (!take.followCounted || isFollowQuotaUsed(store, take.createdAt)) return;
  if (findChargedDate(store, take.id)) return;
  const charge = { used: 1, takeId: take.id };
  store.library.tables.setRow('followQuota', formatLocalDate(take.createdAt), charge);
}

/** Whether today's quota is unused. It does not depend on the entitlement. */
export function useIsFreeFollowAvailable(): boolean {
  const localDate = formatLocalDate(useTodayStartMs());
  return useCell('followQuota', localDate, 'used', useAppStore().library.tables) !== 1;
}
