import { sampleCropPath } from './crop-path';
import {
  buildBody,
  buildFace,
  buildFrames,
  buildSelection,
  planScene,
} from '../../../test/support/domain/build-detections';

const twoPeople = () => [buildBody(0.25, { height: 0.7 }), buildBody(0.75)];
const leavesAt3Sec = (timeSec: number) => [timeSec <= 3 && buildBody(0.8)];

describe('following', () => {
  it('starts on the target', () => {
    expect(planScene(5, twoPeople).cropPath[0]?.centerX).toBeCloseTo(0.25);
  });

  it('trails a brisk walker by little more than the dead zone', () => {
    const { cropPath } = planScene(6, (timeSec) => [buildBody(0.05 + 0.15 * timeSec)]);

    expect(Math.abs(sampleCropPath(cropPath, 3000) - 0.5)).toBeLessThan(0.035);
  });

  it('pans during a gap in detections to where the target reappears', () => {
    const { cropPath } = planScene(9, (timeSec) => [
      timeSec <= 3 && buildBody(0.2),
      timeSec >= 5.5 && buildBody(0.7),
    ]);

    expect(sampleCropPath(cropPath, 5500)).toBeGreaterThan(0.55);
  });

  it('keeps a runner inside at a sharp turn', () => {
    const runAndTurn = (timeSec: number) => [
      buildBody(Math.max(0.85 - 0.35 * Math.abs(timeSec - 4), 0.15)),
    ];

    // The runner turns at x 0.85, and the crop extends 0.158 beyond its center.
    expect(sampleCropPath(planScene(8, runAndTurn).cropPath, 4000)).toBeGreaterThan(0.692);
  });

  it('stays still for a swaying speaker', () => {
    const { cropPath } = planScene(20, (timeSec) => [
      buildBody(0.4 + 0.02 * Math.sin(3 * timeSec)),
    ]);

    expect(new Set(cropPath.map(({ centerX }) => centerX)).size).toBe(1);
  });

  it('keeps the head inside when the body is wider than the crop', () => {
    const scene = () => [buildBody(0.5, { width: 0.7 }), buildFace(0.75, { width: 0.1 })];

    expect(sampleCropPath(planScene(3, scene).cropPath, 1000)).toBeCloseTo(0.687, 3);
  });

  it('stops at the edge of a 4:3 frame', () => {
    const frameSize = { width: 4032, height: 3024 };
    const { cropPath } = planScene(3, () => [buildBody(0.07)], { frameSize });

    expect(sampleCropPath(cropPath, 1000)).toBe(0.2109375);
  });
});

describe('a tap on another person', () => {
  const { cropPath } = planScene(10, twoPeople, {
    selections: [buildSelection(5000, buildBody(0.75))],
  });

  it('moves nothing before the tap', () => {
    expect(sampleCropPath(cropPath, 5000)).toBeCloseTo(0.25, 6);
  });

  it('starts the pan at the tap', () => {
    expect(sampleCropPath(cropPath, 5200)).toBeGreaterThan(0.28);
  });

  it('reaches the person within 2 s', () => {
    expect(sampleCropPath(cropPath, 7000)).toBeGreaterThan(0.7);
  });
});

describe('a lost target', () => {
  const { cropPath, trackSamples } = planScene(12, leavesAt3Sec);

  it('is held for 2 s', () => {
    expect(sampleCropPath(cropPath, 5000)).toBeCloseTo(0.8, 6);
  });

  it('is then eased to the center', () => {
    expect(sampleCropPath(cropPath, 6000)).toBeGreaterThan(0.65);
    expect(sampleCropPath(cropPath, 9000)).toBeCloseTo(0.5);
  });

  it('ends the track samples with a lost one', () => {
    expect(trackSamples.at(-1)).toMatchObject({ tMs: 5000, targetId: 'person-1', lost: true });
  });
});

it('is waiting at the entrance when the target comes into view', () => {
  const { cropPath } = planScene(12, (timeSec) => [timeSec >= 6 && buildBody(0.2)]);

  expect(sampleCropPath(cropPath, 6000)).toBeLessThan(0.27);
});

it('cuts at a camera switch', () => {
  const scene = (timeSec: number) => [buildBody(timeSec < 4 ? 0.25 : 0.75)];
  const { cropPath } = planScene(8, scene, { cutTimesMs: [4000] });

  expect(sampleCropPath(cropPath, 3999)).toBeCloseTo(0.25);
  expect(sampleCropPath(cropPath, 4000)).toBeCloseTo(0.75);
});

it('centers the crop and reports no target when nobody is detected', () => {
  const { cropPath, hasTarget } = planScene(5, () => []);

  expect(hasTarget).toBe(false);
  expect(cropPath.map(({ centerX }) => centerX)).toEqual([0.5, 0.5]);
});

it('loses only the one frame whose time jumps ahead', () => {
  const frames = buildFrames(10, twoPeople);
  frames[20] = { tMs: 9000, detections: [] };

  expect(planScene(10, twoPeople, { frames }).trackSamples).toHaveLength(99);
});
