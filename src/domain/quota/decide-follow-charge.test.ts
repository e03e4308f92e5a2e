import { decideFollowCharge } from './decide-follow-charge';

const take = { capturedDurationMs: 15_000, followCounted: false, hasFollowedVertical: false };
const blockedInput = { take, hasTarget: true, isPro: false, isQuotaUsed: true };

it('charges the first long take of the day', () => {
  expect(decideFollowCharge({ ...blockedInput, isQuotaUsed: false })).toBe('charge');
});

it.each([
  [9999.9, 'free'],
  [10_000, 'blocked'],
])('decides that a take of %d ms is %s once the quota is used', (capturedDurationMs, expected) => {
  expect(decideFollowCharge({ ...blockedInput, take: { ...take, capturedDurationMs } })).toBe(
    expected,
  );
});

it.each([
  ['Pro', { isPro: true }],
  ['a take with no target', { hasTarget: false }],
  ['a take that was already charged', { take: { ...take, followCounted: true } }],
  ['a take that already has a followed vertical', { take: { ...take, hasFollowedVertical: true } }],
])('exempts %s', (_description, overrides) => {
  expect(decideFollowCharge({ ...blockedInput, ...overrides })).toBe('free');
});
