import { resolveEditableFormat } from '@/domain/settings/resolve-editable-format';

import { getFormatValues } from './format-values';
import { planFormatChoice } from './plan-format-choice';
import { resolveCaptureFormat } from './resolve-capture-format';
import { PHONES } from '../../../test/fakes/phones/phones';
import { assertForAnyRequest } from '../../../test/support/domain/assert-for-any-request';
import { createCaptureRequest } from '../../../test/support/domain/create-capture-request';
import { FORMAT_CHOICES } from '../../../test/support/domain/format-choices';

it('stores only the choice when nothing conflicts', () => {
  expect(planFormatChoice(createCaptureRequest({}), { fps: 24 })).toEqual({ fps: 24 });
});

it('lowers the frame rate for a resolution that lacks it', () => {
  const request = createCaptureRequest({ fps: 60 }, PHONES.old);

  expect(planFormatChoice(request, { resolution: '4k' })).toMatchObject({
    resolution: '4k',
    fps: 30,
  });
});

it('turns HDR off for H.264', () => {
  const request = createCaptureRequest({ colorProfile: 'hdr10bit' });

  expect(planFormatChoice(request, { codec: 'h264' })).toEqual({
    codec: 'h264',
    colorProfile: 'sdr',
  });
});

it('keeps stored Pro values on the free tier', () => {
  const request = createCaptureRequest(
    { codec: 'prores_hq', colorProfile: 'log', isOpenGate: true },
    { isPro: false },
  );

  expect(planFormatChoice(request, { fps: 24 })).toEqual({ fps: 24 });
});

it('stores the frame rate of Slow-mo apart from that of other modes', () => {
  const request = createCaptureRequest({ mode: 'slowmo', resolution: 'hd' });

  expect(planFormatChoice(request, { fps: 240 })).toEqual({ slowmoFps: 240 });
});

it('records every choice that has no reason against it, and plans no other', () => {
  assertForAnyRequest((storedRequest) => {
    const { request, findUnavailableReason } = resolveEditableFormat(
      { ...storedRequest, isPro: true },
      [],
    )!;

    for (const choice of FORMAT_CHOICES) {
      const changes = planFormatChoice(request, choice);
      const settings = { ...request.settings, ...changes };
      const values = changes && getFormatValues(resolveCaptureFormat({ ...request, settings })!);

      expect(values).toEqual(
        findUnavailableReason(choice) ? null : expect.objectContaining(choice),
      );
    }
  }, 150);
});
