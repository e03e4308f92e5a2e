import * as fc from 'fast-check';

import { resolveCaptureFormat } from './resolve-capture-format';
import { resolveSession } from '../../../test/fakes/camera/validate-configuration';
import { assertForAnyRequest } from '../../../test/support/domain/assert-for-any-request';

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
