import fc from 'fast-check';

import { createLiveTracker } from '@/domain/tracking/live-tracker';
import type { Detection, DetectionFrame, ImageSize } from '@capture-engine/contract';

import { computeCropWidth } from './crop-geometry';
import { sampleCropPath } from './crop-path';
import { planFollow } from './plan-follow';
import {
  buildBody,
  buildSelection,
  planScene,
} from '../../../test/support/domain/build-detections';
import { runGenerator } from '../../../test/support/domain/run-generator';

const RUN_OPTIONS = { seed: 916, numRuns: 100 };

/** Uniform, unlike `fc.double`, most of whose values are tiny. */
const numberIn = (min: number, max: number) =>
  fc.integer({ min: 0, max: 9973 }).map((step) => min + ((max - min) * step) / 9973);
const sometimesInvalid = (arbitrary: fc.Arbitrary<number>) =>
  fc.oneof(
    { arbitrary, weight: 40 },
    { arbitrary: fc.constantFrom(NaN, Infinity, -Infinity, -1, 0, 1e-300, 1e300), weight: 1 },
  );

const fraction = sometimesInvalid(numberIn(-0.1, 1.1));
const time = sometimesInvalid(numberIn(-500, 9000));
const anyDetection: fc.Arbitrary<Detection> = fc.record({
  kind: fc.constantFrom('body', 'face', 'object'),
  x: fraction,
  y: fraction,
  width: fraction,
  height: fraction,
  confidence: fraction,
  appearance: fc.option(fc.array(sometimesInvalid(fc.nat(255)), { minLength: 23, maxLength: 24 })),
});
/** Each set of detections lasts for several frames, so that tracks are confirmed and followed. */
const anyFrames: fc.Arbitrary<DetectionFrame[]> = fc
  .array(
    fc.tuple(
      fc.array(anyDetection, { maxLength: 4 }),
      fc.array(sometimesInvalid(fc.nat(30)), { maxLength: 20 }),
    ),
  )
  .map((groups) =>
    groups
      .flatMap(([detections, offsetsMs]) => offsetsMs.map((offsetMs) => ({ detections, offsetMs })))
      .map(({ detections, offsetMs }, index) => ({ tMs: index * 100 + offsetMs, detections })),
  );
const anyFrameSize = fc.record({ width: fc.nat(8000), height: fc.nat(8000) });
const anyInput = fc.record({
  frames: anyFrames,
  selections: fc.array(
    fc.tuple(time, anyDetection, time).map((values) => buildSelection(...values)),
    { maxLength: 2 },
  ),
  cutTimesMs: fc.array(time, { maxLength: 3 }),
  durationMs: fc.oneof(
    { arbitrary: numberIn(0, 9000), weight: 20 },
    fc.constantFrom(NaN, Infinity, -1),
  ),
  frameSize: anyFrameSize,
});

const walker = fc.record({
  startX: numberIn(0.1, 0.9),
  speed: numberIn(-0.1, 0.1),
  height: numberIn(0.3, 0.8),
  absenceStartSec: numberIn(-2, 10),
});
type Walker = typeof walker extends fc.Arbitrary<infer Value> ? Value : never;

function locateWalker({ startX, speed, height }: Walker, timeSec: number) {
  return buildBody(startX + speed * timeSec, { height, confidence: height });
}

function detectWalkers(walkers: Walker[], timeSec: number) {
  return walkers
    .filter(({ absenceStartSec }) => timeSec < absenceStartSec || timeSec > absenceStartSec + 3)
    .map((person) => locateWalker(person, timeSec));
}

/** False for a `centerX` that is not finite. */
function isInsideFrame(centerX: number, frameSize: ImageSize) {
  return Math.abs(centerX - 0.5) <= (1 - computeCropWidth(frameSize)) / 2 + 1e-12;
}

it('keeps the planned crop finite and inside the frame for any input', () => {
  const property = fc.property(anyInput, (input) => {
    const { cropPath } = runGenerator(planFollow(input));

    expect(cropPath.filter(({ centerX }) => !isInsideFrame(centerX, input.frameSize))).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('gives keyframes times that increase from 0 for any input', () => {
  const property = fc.property(anyInput, (input) => {
    const timesMs = runGenerator(planFollow(input)).cropPath.map(({ tMs }) => tMs);

    expect(timesMs[0]).toBe(0);
    expect(timesMs.filter((tMs, index) => !(tMs > (timesMs[index - 1] ?? -1)))).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('keeps the live crop finite and inside the frame for any detections', () => {
  const property = fc.property(anyFrames, anyFrameSize, (frames, frameSize) => {
    const tracker = createLiveTracker(frameSize);
    const centers = frames.map((frame) => tracker.trackFrame(frame).cropCenterX);

    expect(centers.filter((centerX) => !isInsideFrame(centerX, frameSize))).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('never starts a pan before the tap: until then, the path is the same whoever is tapped', () => {
  const property = fc.property(walker, walker, numberIn(100, 7000), (first, second, tapMs) => {
    const planTap = (person: Walker) =>
      planScene(8, (timeSec) => detectWalkers([first, second], timeSec), {
        selections: [buildSelection(tapMs, locateWalker(person, tapMs / 1000))],
      }).cropPath;
    const [firstPath, secondPath] = [planTap(first), planTap(second)];

    for (const tMs of [tapMs - 1000, tapMs - 300, tapMs]) {
      expect(sampleCropPath(firstPath, tMs)).toBeCloseTo(sampleCropPath(secondPath, tMs), 4);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

it("gives the same path whatever the detector's confidence scale", () => {
  const property = fc.property(fc.array(walker, { minLength: 1, maxLength: 3 }), (walkers) => {
    const planWithScale = (scale: number) =>
      planScene(5, (timeSec) =>
        detectWalkers(walkers, timeSec).map((body) => ({
          ...body,
          confidence: scale * body.confidence,
        })),
      ).cropPath;

    expect(planWithScale(0.125)).toEqual(planWithScale(1));
  });
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 25 });
});
