import { computeHorizonDegrees, resolveOrientation } from './resolve-orientation';

function computeGravity(rollDegrees: number, magnitude = 1) {
  const radians = (rollDegrees * Math.PI) / 180;
  return { x: -Math.sin(radians) * magnitude, y: -Math.cos(radians) * magnitude };
}

it('enters landscape_left when the top edge points left', () => {
  expect(resolveOrientation({ x: -1, y: 0 }, 'portrait')).toBe('landscape_left');
});

it('enters landscape_right when the top edge points right', () => {
  expect(resolveOrientation({ x: 1, y: 0 }, 'portrait')).toBe('landscape_right');
});

it('returns to portrait at a roll of 25°', () => {
  expect(resolveOrientation(computeGravity(25), 'landscape_left')).toBe('portrait');
});

it.each([
  ['portrait', 55],
  ['landscape_left', 35],
] as const)('keeps %s at a roll of %i°', (orientation, rollDegrees) => {
  expect(resolveOrientation(computeGravity(rollDegrees), orientation)).toBe(orientation);
});

it('keeps the orientation while the phone is nearly flat', () => {
  expect(resolveOrientation(computeGravity(0, 0.2), 'landscape_left')).toBe('landscape_left');
});

it('keeps the orientation while the phone is upside down', () => {
  expect(resolveOrientation({ x: 0, y: 1 }, 'landscape_right')).toBe('landscape_right');
});

describe('computeHorizonDegrees', () => {
  it.each([
    ['portrait', { x: -0.1, y: -1 }],
    ['landscape_left', { x: -1, y: 0.1 }],
    ['landscape_right', { x: 1, y: -0.1 }],
  ] as const)('turns the horizon against a counterclockwise roll in %s', (orientation, gravity) => {
    expect(computeHorizonDegrees(gravity, orientation)).toBeCloseTo(5.71);
  });

  it('reports no horizon while the phone lies flat', () => {
    expect(computeHorizonDegrees({ x: 0.1, y: 0.1 }, 'portrait')).toBeNull();
  });
});
