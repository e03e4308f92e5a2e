import { getCenterX } from '@/domain/tracking/box-geometry';
import type { Detection } from '@capture-engine/contract';

import { computePhotoCrop } from './compute-photo-crop';

const SMALL_PERSON: Detection = {
  kind: 'body',
  x: 0.25,
  y: 0.4,
  width: 0.1,
  height: 0.4,
  confidence: 0.9,
};
const LARGE_PERSON: Detection = { ...SMALL_PERSON, x: 0.6, width: 0.2, height: 0.6 };

function computeCrop(input: Partial<Parameters<typeof computePhotoCrop>[0]>) {
  const photoSize = { width: 4000, height: 3000 };
  const detections = [SMALL_PERSON, LARGE_PERSON];
  return computePhotoCrop({ photoSize, detections, selection: null, ...input });
}

it('centers a full-height 9:16 crop on the frame when no person is detected', () => {
  expect(computeCrop({ detections: [] })).toEqual({
    x: 0.2890625,
    y: 0,
    width: 0.421875,
    height: 1,
  });
});

it('centers on the largest person', () => {
  expect(getCenterX(computeCrop({}))).toBeCloseTo(0.7);
});

it('centers on the selected person where the photo shows them', () => {
  const selection = { kind: 'person', box: { ...SMALL_PERSON, x: 0.29 } } as const;

  expect(getCenterX(computeCrop({ selection }))).toBeCloseTo(0.3);
});

it('does not replace an undetected selected person with another person', () => {
  const selection = { kind: 'person', box: SMALL_PERSON } as const;

  expect(getCenterX(computeCrop({ selection, detections: [LARGE_PERSON] }))).toBeCloseTo(0.3);
});

it('centers on a selected object', () => {
  const selection = { kind: 'object', box: { ...SMALL_PERSON, x: 0.29 } } as const;

  expect(getCenterX(computeCrop({ selection }))).toBeCloseTo(0.34);
});

it('stays inside the photo for a person at its edge', () => {
  expect(computeCrop({ detections: [{ ...SMALL_PERSON, x: 0 }] }).x).toBe(0);
});
