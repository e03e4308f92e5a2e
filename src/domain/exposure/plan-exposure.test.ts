import { planExposure } from './plan-exposure';
import { resolveTestFormat } from '../../../test/support/domain/resolve-test-format';

// The sensor has ISO 32 to 3200 and exposes for at most 1 s.
const VIDEO = resolveTestFormat({ fps: 30 });
const PHOTO = resolveTestFormat({ mode: 'photo' });
const TIMELAPSE = resolveTestFormat({ mode: 'timelapse' });

it('leaves exposure to the camera when both values are automatic', () => {
  expect(planExposure({ shutter: null, iso: null }, 4, VIDEO).preview).toBeNull();
});

it('derives ISO from a manual shutter', () => {
  expect(planExposure({ shutter: 0.01, iso: null }, 4, VIDEO).preview?.iso).toBe(400);
});

it('limits a derived ISO to the sensor', () => {
  expect(planExposure({ shutter: 0.001, iso: null }, 40, VIDEO).preview?.iso).toBe(3200);
});

it('derives the shutter from a manual ISO', () => {
  expect(planExposure({ shutter: null, iso: 800 }, 4, VIDEO).preview?.shutterSec).toBe(0.005);
});

it('limits a derived shutter to one frame', () => {
  expect(planExposure({ shutter: null, iso: 32 }, 4, VIDEO).preview?.shutterSec).toBe(1 / 30);
});

it('ignores the meter when both values are manual', () => {
  const { preview } = planExposure({ shutter: 0.01, iso: 100 }, 4, VIDEO);

  expect(preview).toEqual({ shutterSec: 0.01, iso: 100 });
});

describe('long shutter', () => {
  it('previews its brightness at a short shutter and a higher ISO', () => {
    expect(planExposure({ shutter: 1, iso: 100 }, 4, PHOTO)).toEqual({
      preview: { shutterSec: 1 / 15, iso: 1500 },
      longExposure: { shutterSec: 1, iso: 100 },
    });
  });

  it('requests the full brightness even above the ISO limit of the preview', () => {
    const { preview } = planExposure({ shutter: 1, iso: 800 }, 4, TIMELAPSE);

    expect(preview).toEqual({ shutterSec: 1 / 30, iso: 24_000 });
  });

  it('gives a stack the brightness of one of its frames', () => {
    expect(planExposure({ shutter: 30, iso: 100 }, 4, PHOTO).preview?.iso).toBe(1500);
  });

  it('exposes a stack correctly in daylight under automatic ISO', () => {
    const { preview } = planExposure({ shutter: 30, iso: null }, 0.032, PHOTO);

    expect(preview).toEqual({ shutterSec: 0.001, iso: 32 });
  });
});
