import type { Settings } from '@/domain/settings/settings';

import { resolveCaptureFormat } from './resolve-capture-format';
import { resolveSwitchedFormat } from './resolve-switched-format';
import { PHONES } from '../../../test/fakes/phones/phones';
import { createCaptureRequest } from '../../../test/support/domain/create-capture-request';

function switchLens(settings: Partial<Settings>, lensId: string) {
  const format = resolveCaptureFormat(createCaptureRequest(settings))!;
  const lens = PHONES.pro.capabilities.lenses.find(({ id }) => id === lensId)!;
  return resolveSwitchedFormat(format, lens);
}

it('continues in a format of the same size on the other lens', () => {
  expect(switchLens({}, 'back-telephoto')?.configuration.primarySource).toEqual({
    lensId: 'back-telephoto',
    formatId: '4k-60-sdr',
  });
});

it('returns null when the other lens lacks the frame rate at that size', () => {
  expect(switchLens({ fps: 120 }, 'back-telephoto')).toBeNull();
});

it('swaps the two sources in Vlog', () => {
  expect(switchLens({ mode: 'vlog' }, 'front')?.configuration).toMatchObject({
    primarySource: { lensId: 'front' },
    secondarySource: { lensId: 'back-main' },
  });
});

it('returns null in a pipeline that cannot switch', () => {
  expect(switchLens({ mode: 'timelapse' }, 'back-telephoto')).toBeNull();
});
