import { computeRingMarker } from './compute-ring-marker';

const PICTURE_SIZE = { width: 800, height: 400 };
const COVERED_HEIGHT = 52;

function computeRect(centerY: number) {
  const person = { id: 1, ring: { centerX: 0.5, centerY, radius: 0.0625 } };
  return computeRingMarker(person, PICTURE_SIZE, COVERED_HEIGHT).rect;
}

it('gives an uncovered ring a square touch target', () => {
  expect(computeRect(0.5)).toEqual({ left: 375, top: 175, width: 50, height: 50 });
});

it('extends the touch target of a covered ring 44 points below the controls', () => {
  expect(computeRect(0.0625)).toMatchObject({ top: 0, height: 96 });
});
