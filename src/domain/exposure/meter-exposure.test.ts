import { meterExposure } from './meter-exposure';

it('corrects 30% of a one-stop overexposure', () => {
  expect(meterExposure(4, { shutterSec: 0.01, iso: 400, exposureOffsetEv: 1 })).toBeCloseTo(3.249);
});

it('ignores an error inside the dead band', () => {
  expect(meterExposure(4, { shutterSec: 0.01, iso: 400, exposureOffsetEv: 0.09 })).toBe(4);
});

it('does not overshoot while the camera keeps reporting an earlier exposure', () => {
  const staleReading = { shutterSec: 0.01, iso: 400, exposureOffsetEv: -2 };
  let isoSeconds = 4;

  for (let index = 0; index < 100; index++) isoSeconds = meterExposure(isoSeconds, staleReading);

  expect(isoSeconds).toBeGreaterThan(14.9);
  expect(isoSeconds).toBeLessThanOrEqual(16);
});
