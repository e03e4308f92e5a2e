import { measureGroupShift } from './group-shift';
import { computeLinkCost } from './link-cost';
import { computeMotionCost } from './motion-model';
import { observePeople } from './observe-people';
import { extendTrack, startTrack } from './track';
import { BLUE, buildBody, buildFrames, RED } from '../../../test/support/domain/build-detections';

/** Cuts the scene's largest person at 1 s, and reads both parts towards the cut. */
function buildTrackPair(scene: Parameters<typeof buildFrames>[1]) {
  const tracks = buildFrames(2, scene).map((frame) => startTrack(observePeople(frame)[0]!, 16 / 9));
  const earlier = tracks.slice(0, 10).reduce(extendTrack);
  const later = tracks.slice(10).reduceRight(extendTrack);
  return [earlier, later] as const;
}

const buildShiftedPair = (shiftY: number) =>
  buildTrackPair((timeSec) => [buildBody(0.5, { y: timeSec < 1 ? 0.2 : 0.2 + shiftY })]);

it('is lower for someone who keeps approaching than for a sudden retreat', () => {
  const approach = buildTrackPair((timeSec) => [buildBody(0.5, { y: 0.2 + 0.06 * (timeSec - 1) })]);
  const retreat = buildTrackPair((timeSec) => [
    buildBody(0.5, { y: 0.2 - 0.06 * Math.abs(timeSec - 1) }),
  ]);

  expect(computeMotionCost(approach[0].motion, approach[1].motion)).toBeLessThan(
    computeMotionCost(retreat[0].motion, retreat[1].motion),
  );
});

it('does not depend on a more confident box elsewhere in the frame', () => {
  const weakBody = buildBody(0.2, { height: 0.7, confidence: 0.3 });
  const aloneCost = computeLinkCost(...buildTrackPair(() => [weakBody]));

  expect(computeLinkCost(...buildTrackPair(() => [weakBody, buildBody(0.8)]))).toBe(aloneCost);
});

it('stays negative when only the colors change between two frames', () => {
  const pair = buildTrackPair((timeSec) => [
    buildBody(0.5, { appearance: timeSec < 1 ? RED : BLUE }),
  ]);

  expect(computeLinkCost(...pair)).toBeLessThan(0);
});

describe('the group shift', () => {
  it('is what most people have in common', () => {
    const links = new Map([0.1, 0.1, -0.15].map(buildShiftedPair));

    expect(measureGroupShift(links).top).toBeCloseTo(0.1);
  });

  it('is zero for two people', () => {
    const links = new Map([0.1, 0.1].map(buildShiftedPair));

    expect(measureGroupShift(links)).toEqual({ top: 0, bottom: 0 });
  });

  it('lowers the cost of a link that moves with it', () => {
    const pair = buildShiftedPair(0.1);

    expect(computeLinkCost(...pair, { top: 0.1, bottom: 0.1 })).toBeLessThan(
      computeLinkCost(...pair),
    );
  });
});
