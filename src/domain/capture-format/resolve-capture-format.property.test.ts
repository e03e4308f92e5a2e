import * as fc from 'fast-check';

import type { CaptureRequest } from './capture-request';
import { resolveCaptureFormat } from './resolve-capture-format';
import { resolveSession } from '../../../test/fakes/camera/validate-configuration';
import { PHONES } from '../../../test/fakes/phones/phones';
import { createCaptureRequest } from '../../../test/support/create-capture-request';
import { CAPTURE_MODES } from '../modes/modes';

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

function assertForAnyRequest(assertProperty: (request: CaptureRequest) => void) {
  fc.assert(
    fc.property(settingsArbitrary, contextArbitrary, (settings, context) =>
      assertProperty(createCaptureRequest(settings, context)),
    ),
    { seed: 1, numRuns: 500 },
  );
}

it('resolves to a configuration that the phone reports', () => {
  assertForAnyRequest((request) => {
    const format = resolveCaptureFormat(request);
    fc.pre(format !== null);

    expect(() => resolveSession(request.capabilities, format.configuration)).not.toThrow();
  });
});

it('applies no Pro feature on the free tier', () => {
  assertForAnyRequest((request) => {
    const format = resolveCaptureFormat({ ...request, isPro: false });
    fc.pre(format !== null);
    const { pipeline, codec, colorProfile, photo } = format.configuration;

    expect(['dual', 'cinematic']).not.toContain(pipeline);
    expect(['hd', '4k']).toContain(format.resolution);
    expect(['hevc', 'h264']).toContain(codec);
    expect(['sdr', 'hdr10bit']).toContain(colorProfile);
    expect([photo?.isRaw, photo?.isHighResolution]).not.toContain(true);
  });
});

it('resolves every mode except Dual and Cinematic on every phone', () => {
  assertForAnyRequest((request) => {
    fc.pre(request.mode !== 'dual' && request.mode !== 'cinematic');

    expect(resolveCaptureFormat(request)?.mode).toBe(request.mode);
  });
});
