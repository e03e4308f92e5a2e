import * as fc from 'fast-check';

import type { CaptureRequest } from '@/domain/capture-format/capture-request';
import { CAPTURE_MODES } from '@/domain/modes/modes';

import { createCaptureRequest } from './create-capture-request';
import { PHONES } from '../../fakes/phones/phones';

const settingsArbitrary = fc.record({
  mode: fc.constantFrom(...CAPTURE_MODES),
  resolution: fc.constantFrom(null, 'hd', '4k'),
  fps: fc.constantFrom(24, 25, 30, 50, 60, 120),
  codec: fc.constantFrom('hevc', 'h264', 'prores_proxy', 'prores_lt', 'prores_422', 'prores_hq'),
  stabilization: fc.constantFrom('off', 'standard', 'cinematic', 'extended'),
  colorProfile: fc.constantFrom('sdr', 'hdr10bit', 'log'),
  isOpenGate: fc.boolean(),
  photoFileType: fc.constantFrom('heif', 'jpeg'),
  isHighResolutionPhoto: fc.boolean(),
  isRawPhoto: fc.boolean(),
  slowmoFps: fc.constantFrom(120, 240),
  destination: fc.constantFrom('internal', 'external'),
});

const contextArbitrary = fc.record({
  capabilities: fc.constantFrom(...Object.values(PHONES).map((phone) => phone.capabilities)),
  isPro: fc.boolean(),
  lensPreference: fc.record({
    position: fc.constantFrom('front', 'back'),
    magnification: fc.constantFrom(0.5, 1, 5),
  }),
});

/** Checks a property on seeded combinations of settings, mode, phone, lens and tier. */
export function assertForAnyRequest(
  assertProperty: (request: CaptureRequest) => void,
  runCount = 500,
) {
  fc.assert(
    fc.property(settingsArbitrary, contextArbitrary, (settings, context) =>
      assertProperty(createCaptureRequest(settings, context)),
    ),
    { seed: 1, numRuns: runCount },
  );
}
