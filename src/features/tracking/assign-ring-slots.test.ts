import type { VisiblePerson } from '@/domain/tracking/visible-person';

import { assignRingSlots } from './assign-ring-slots';

function createPerson(id: number): VisiblePerson {
  return {
    id,
    box: { x: 0, y: 0, width: 0.1, height: 0.5 },
    ring: { centerX: 0.05, centerY: 0.05, radius: 0.05 },
    isTarget: false,
  };
}

it('keeps a person in their slot when an earlier one leaves', () => {
  const slots = assignRingSlots([createPerson(1), createPerson(2)], [createPerson(2)]);

  expect(slots.slice(0, 2)).toMatchObject([null, { id: 2 }]);
});

it('gives a newcomer the first free slot', () => {
  const slots = assignRingSlots([null, createPerson(2)], [createPerson(2), createPerson(3)]);

  expect(slots.slice(0, 2)).toMatchObject([{ id: 3 }, { id: 2 }]);
});

it('gives the target a slot in a crowd', () => {
  const crowd = Array.from({ length: 20 }, (_, id) => createPerson(id));
  const target = { ...createPerson(20), isTarget: true };

  expect(assignRingSlots([], [...crowd, target])).toContain(target);
});
