import type { Detection } from '@capture-engine/contract';

import { observePeople } from './observe-people';
import { buildBody, buildFace, buildObject } from '../../../test/support/domain/build-detections';

const observeDetections = (...detections: Detection[]) => observePeople({ tMs: 0, detections });

it('merges a face with its body', () => {
  expect(observeDetections(buildBody(0.5), buildFace(0.5))).toMatchObject([
    { box: { width: 0.12 }, face: { width: 0.04 } },
  ]);
});

it('gives each of two overlapping bodies its own face', () => {
  const people = observeDetections(
    buildBody(0.5),
    buildBody(0.54),
    buildFace(0.54),
    buildFace(0.5),
  );

  expect(people.map(({ face }) => face?.x)).toEqual([0.48, 0.52]);
});

it('estimates the body of a lone face', () => {
  expect(observeDetections(buildFace(0.5))).toMatchObject([
    { box: { x: 0.44, width: 0.12, height: 0.64 }, isEstimated: true },
  ]);
});

it('drops a weak box inside a confident one', () => {
  expect(observeDetections(buildBody(0.5), buildBody(0.51, { confidence: 0.3 }))).toHaveLength(1);
});

it('keeps a weak box that stands apart', () => {
  expect(observeDetections(buildBody(0.5), buildBody(0.8, { confidence: 0.3 }))).toHaveLength(2);
});

it('takes the wider of two people whom the frame cuts off for the nearer one', () => {
  const people = observeDetections(
    buildBody(0.5, { y: 0.125, width: 0.5, height: 0.875 }),
    buildBody(0.75, { y: 0.25, width: 0.25, height: 0.75 }),
  );

  expect(people.map(({ occlusion }) => occlusion)).toEqual([0, 0.5]);
});

it('clips a box to the frame', () => {
  const [person] = observeDetections(buildBody(0, { width: 0.25, y: 0.5, height: 2 }));

  expect(person?.box).toEqual({ x: 0, y: 0.5, width: 0.125, height: 0.5 });
});

it.each([{ x: NaN }, { width: -0.1 }, { height: Infinity }, { x: 1.5 }, { confidence: NaN }])(
  'discards a box with %o',
  (overrides) => {
    expect(observeDetections(buildBody(0.5, overrides))).toEqual([]);
  },
);

it('does not take an object for a person', () => {
  expect(observeDetections(buildObject(0.5))).toEqual([]);
});
