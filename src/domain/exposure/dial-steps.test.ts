import { findNearestStepIndex, listDialSteps } from './dial-steps';
import { PHONES } from '../../../test/fakes/phones/phones';
import { resolveTestFormat } from '../../../test/support/domain/resolve-test-format';

describe('shutter', () => {
  it.each([24, 25, 30, 50, 60, 120])('ends at one frame at %i fps', (fps) => {
    const steps = listDialSteps('shutter', resolveTestFormat({ fps }), 'fraction');

    expect(steps.at(-1)?.value).toBe(1 / fps);
  });

  it.each([24, 25, 30, 50, 60, 120])('includes half a frame at %i fps', (fps) => {
    const steps = listDialSteps('shutter', resolveTestFormat({ fps }), 'fraction');

    expect(steps.map(({ value }) => value)).toContain(1 / (2 * fps));
  });

  it('ends at 360 degrees', () => {
    const steps = listDialSteps('shutter', resolveTestFormat({ fps: 24 }), 'degrees');

    expect(steps.at(-1)).toEqual({ value: 1 / 24, label: '360°' });
  });

  it.each(['photo', 'timelapse'] as const)('reaches 30 s in %s', (mode) => {
    const steps = listDialSteps('shutter', resolveTestFormat({ mode }), 'fraction');

    expect(steps.at(-1)).toEqual({ value: 30, label: '30s' });
  });

  it('ends at the sensor limit for RAW photos', () => {
    const format = resolveTestFormat({ mode: 'photo', isRawPhoto: true });

    expect(listDialSteps('shutter', format, 'fraction').at(-1)?.value).toBe(1);
  });
});

it('runs ISO from the base value of the sensor to its last standard value', () => {
  const format = resolveTestFormat({}, { capabilities: PHONES.old.capabilities });

  const values = listDialSteps('iso', format, 'fraction').map(({ value }) => value);

  expect([values[0], values[1], values.at(-1)]).toEqual([22, 25, 800]);
});

it('runs white balance from 2000 K to 10000 K in steps of 50 K', () => {
  const steps = listDialSteps('whiteBalance', resolveTestFormat({}), 'fraction');

  expect([steps[0]?.value, steps[1]?.value, steps.at(-1)?.value]).toEqual([2000, 2050, 10_000]);
});

it('runs focus from 0 to 1', () => {
  const steps = listDialSteps('focus', resolveTestFormat({}), 'fraction');

  expect([steps[0], steps.at(-1)]).toEqual([
    { value: 0, label: 'Near' },
    { value: 1, label: 'Far' },
  ]);
});

it('finds the step nearest to a value between two steps', () => {
  const steps = [100, 125, 160].map((value) => ({ value, label: null }));

  expect(findNearestStepIndex(steps, 137)).toBe(1);
});
