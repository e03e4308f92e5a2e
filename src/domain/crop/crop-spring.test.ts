import { advanceSpring, applyDeadZone } from './crop-spring';

const AT_REST = { centerX: 0.3, velocity: 0 };

it('has 2/e of a step left after the time constant of 0.4 s', () => {
  expect(advanceSpring(AT_REST, 0.7, 400, 0.3).centerX).toBeCloseTo(0.4057, 4);
});

it('comes to rest without overshoot in one long step', () => {
  expect(advanceSpring(AT_REST, 0.7, 60_000, 0.3).centerX).toBe(0.7);
});

it('ignores a target inside the dead zone', () => {
  expect(applyDeadZone(0.5, 0.52)).toBe(0.5);
});

it('moves only until the target is at the edge of the dead zone', () => {
  expect(applyDeadZone(0.5, 0.6)).toBeCloseTo(0.575, 6);
});
