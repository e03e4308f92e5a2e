import type { VisiblePerson } from '@/domain/tracking/visible-person';

/** Rings are mounted in advance, so that a person who enters the picture causes no render. */
export const RING_SLOT_COUNT = 12;

export type RingSlots = (VisiblePerson | null)[];

function compareProminence(first: VisiblePerson, second: VisiblePerson): number {
  return Number(second.isTarget) - Number(first.isTarget) || second.box.height - first.box.height;
}

/**
 * Gives each person a slot that stays the same while they are visible. Free slots are assigned in
 * the order of `people`. With more people than slots, the target and the tallest have priority.
 */
export function assignRingSlots(previousSlots: RingSlots, people: VisiblePerson[]): RingSlots {
  const prominentPeople = [...people].sort(compareProminence).slice(0, RING_SLOT_COUNT);
  const unassignedPeople = people.filter(
    (person) =>
      prominentPeople.includes(person) && !previousSlots.some((slot) => slot?.id === person.id),
  );
  return Array.from(
    { length: RING_SLOT_COUNT },
    (_, index) =>
      prominentPeople.find(({ id }) => id === previousSlots[index]?.id) ??
      unassignedPeople.shift() ??
      null,
  );
}
