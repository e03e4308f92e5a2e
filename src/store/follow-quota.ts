import { useCell } from 'tinybase/ui-react';

import { decideFollowCharge, type FollowChargeDecision } from '@/domain/quota/decide-follow-charge';
import { formatLocalDate } from '@/domain/quota/format-local-date';
import type { Take } from '@/domain/take/take';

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

/** Refunds the date that the take was charged to, unless it already has a followed vertical. */
export function refundFollowQuota(store: AppStore, takeId: string): void {
  const take = getTake(store, takeId);
  if (!take?.followCounted || take.hasFollowedVertical) return;
  const { tables } = store.library;
  const chargedDate = tables
    .getRowIds('followQuota')
    .find((localDate) => tables.getCell('followQuota', localDate, 'takeId') === takeId);
  tables.transaction(() => {
    if (chargedDate) tables.setRow('followQuota', chargedDate, { used: 0, takeId: null });
    updateTake(store, takeId, { followCounted: false });
  });
}

/** Whether today's quota is unused. It does not depend on the entitlement. */
export function useIsFreeFollowAvailable(): boolean {
  const localDate = formatLocalDate(useTodayStartMs());
  return useCell('followQuota', localDate, 'used', useAppStore().library.tables) !== 1;
}
