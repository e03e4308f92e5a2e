import type { CaptureRequest } from './capture-request';
import type { FormatChoice } from './format-values';
import { resolveCaptureFormat } from './resolve-capture-format';
import { createReasonFinder, findPhotoUnavailableReason } from './unavailable-reasons';
import { PHONES } from '../../../test/fakes/phones/phones';
import { createCaptureRequest } from '../../../test/support/domain/create-capture-request';

function findReason(choice: FormatChoice, overrides: Partial<CaptureRequest>) {
  const request = createCaptureRequest({ colorProfile: 'hdr10bit' }, overrides);
  return createReasonFinder(request, resolveCaptureFormat(request)!.lens)(choice);
}

it('names the phone when no lens has the option in any mode', () => {
  expect(findReason({ colorProfile: 'log' }, { ...PHONES.old, mode: 'vlog' })).toBe('phone');
});

it('names the mode when Video has the option', () => {
  expect(findReason({ colorProfile: 'log' }, { mode: 'vlog' })).toBe('mode');
});

it('names the lens when another lens has the option', () => {
  const lensPreference = { position: 'front', magnification: 1 } as const;

  expect(findReason({ resolution: 'full_sensor' }, { lensPreference })).toBe('lens');
});

it('names the destination when only a drive can record the option', () => {
  const capabilities = { ...PHONES.pro.capabilities, maxInternalProResPixelRate: 0 };

  expect(findReason({ codec: 'prores_hq' }, { capabilities })).toBe('destination');
});

it('rules out an Open Gate format that is not taller than the selected resolution', () => {
  const lenses = PHONES.pro.capabilities.lenses.map((lens) => ({
    ...lens,
    videoFormats: lens.videoFormats.map((format) =>
      format.height === 3024 ? { ...format, width: 1920, height: 1440 } : format,
    ),
  }));
  const capabilities = { ...PHONES.pro.capabilities, lenses };

  expect(findReason({ resolution: 'full_sensor' }, { capabilities })).toBe('not_sharper');
});

it('has no reason against an option that only conflicts with another', () => {
  expect(findReason({ codec: 'h264' }, {})).toBeNull();
});

it('has no reason against a Pro option on the free tier', () => {
  expect(findReason({ colorProfile: 'log' }, { isPro: false })).toBeNull();
});

it('names the lens for 48 MP on the telephoto lens', () => {
  const request = createCaptureRequest(
    { mode: 'photo' },
    { lensPreference: { position: 'back', magnification: 5 } },
  );
  const { lens } = resolveCaptureFormat(request)!;

  expect(findPhotoUnavailableReason(request, lens, (photo) => photo.supportsHighResolution)).toBe(
    'lens',
  );
});
