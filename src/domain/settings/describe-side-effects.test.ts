import type { FormatValues } from '@/domain/capture-format/format-values';

import { describeSideEffects } from './describe-side-effects';

const VALUES: FormatValues = {
  fps: 30,
  resolution: '4k',
  colorProfile: 'hdr10bit',
  codec: 'hevc',
  stabilization: 'standard',
};

it('returns null when only the edited row changed', () => {
  expect(describeSideEffects(VALUES, { ...VALUES, fps: 60 }, 'fps')).toBeNull();
});

it('lists every other row that changed', () => {
  const current = { ...VALUES, fps: 120, resolution: 'hd', colorProfile: 'sdr' } as const;

  expect(describeSideEffects(VALUES, current, 'fps')).toBe(
    'Also changed: resolution to HD, HDR off.',
  );
});

it('reports that Log turned HDR off', () => {
  expect(describeSideEffects(VALUES, { ...VALUES, colorProfile: 'log' }, 'log')).toBe(
    'Also changed: HDR off.',
  );
});

it('omits the resolution that returns when Open Gate is turned off', () => {
  expect(
    describeSideEffects({ ...VALUES, resolution: 'full_sensor' }, VALUES, 'openGate'),
  ).toBeNull();
});
