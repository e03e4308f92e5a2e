import type { InsetLayoutChange } from '@/domain/take/take-events';
import { getCenterX } from '@/domain/tracking/box-geometry';

import { createInsetLayer } from './create-inset-layer';
import { sampleKeyframes } from '../../../test/fakes/media/sample-keyframes';

const START: InsetLayoutChange = { tMs: 0, x: 0.3, y: 0.5, shape: 'circle' };

function sampleInset(changes: InsetLayoutChange[], tMs: number) {
  const layer = createInsetLayer('inset.mov', changes, { width: 1920, height: 1080 });
  return sampleKeyframes(layer.keyframeValues, tMs);
}

it('holds the inset still until a drag starts', () => {
  const { destinationRect } = sampleInset([START, { ...START, tMs: 5000, x: 0.7 }], 4900);

  expect(getCenterX(destinationRect)).toBeCloseTo(0.3);
});

it('interpolates between the samples of a drag', () => {
  const changes = [START, { ...START, tMs: 1000, x: 0.4 }, { ...START, tMs: 1040, x: 0.5 }];

  expect(getCenterX(sampleInset(changes, 1020).destinationRect)).toBeCloseTo(0.45);
});

it('changes the shape between two frames', () => {
  const changes = [START, { ...START, tMs: 1000, shape: 'rect' } as const];

  expect([999, 1000].map((tMs) => sampleInset(changes, tMs).cornerRadius)).toEqual([0.5, 0]);
});

it('ends on the later of two changes with the same time', () => {
  const { destinationRect } = sampleInset([START, { ...START, x: 0.6 }], 100);

  expect(getCenterX(destinationRect)).toBeCloseTo(0.6);
});

it('uses the default layout when none was logged', () => {
  expect(getCenterX(sampleInset([], 0).destinationRect)).toBeCloseTo(0.2);
});
