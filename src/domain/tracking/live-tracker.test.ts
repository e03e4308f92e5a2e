import { createLiveTracker } from './live-tracker';
import {
  BLUE,
  buildBody,
  buildFace,
  buildFrames,
  buildObject,
  HD_FRAME_SIZE,
  RED,
} from '../../../test/support/domain/build-detections';

const LARGE_LEFT = buildBody(0.25, { height: 0.75, appearance: RED });
const SMALL_RIGHT = buildBody(0.75, { appearance: BLUE });
const BALL = buildObject(0.7, { appearance: RED });
const bothPeople = () => [LARGE_LEFT, SMALL_RIGHT];

let tracker = createLiveTracker(HD_FRAME_SIZE);
let clockMs = 0;

beforeEach(() => {
  tracker = createLiveTracker(HD_FRAME_SIZE);
  clockMs = 50_000;
});

function playScene(...parameters: Parameters<typeof buildFrames>) {
  for (const { detections } of buildFrames(...parameters)) {
    clockMs += 100;
    tracker.trackFrame({ tMs: clockMs, detections });
  }
  return tracker.getFrame();
}

function getTargetX() {
  return tracker.getFrame().people.find(({ isTarget }) => isTarget)?.ring.centerX;
}

describe('rings', () => {
  it('are centered on the face', () => {
    const { people } = playScene(1, () => [buildBody(0.5), buildFace(0.52)]);

    expect(people).toMatchObject([{ ring: { centerX: 0.52, centerY: 0.26 } }]);
  });

  it('are at the top of a body without a face', () => {
    expect(playScene(1, () => [buildBody(0.5)]).people[0]?.ring.centerY).toBeCloseTo(0.244, 3);
  });

  it('keep their ids when people cross', () => {
    const { people } = playScene(6, (timeSec) => [
      buildBody(0.2 + 0.1 * timeSec, { appearance: RED }),
      Math.abs(timeSec - 3) > 0.4 && buildBody(0.8 - 0.1 * timeSec, { appearance: BLUE }),
    ]);

    expect(people.map(({ id, ring }) => `${id} at ${ring.centerX.toFixed(1)}`)).toEqual([
      '1 at 0.8',
      '2 at 0.2',
    ]);
  });

  it('outlast a few missed detections', () => {
    playScene(1, bothPeople);

    expect(playScene(0.3, () => []).people).toHaveLength(2);
  });

  it('do not appear for a single detection', () => {
    expect(playScene(0.1, bothPeople).people).toEqual([]);
  });
});

describe('the automatic target', () => {
  it('is searched for in an empty scene', () => {
    expect(playScene(3, () => [])).toMatchObject({ status: 'searching', cropCenterX: 0.5 });
  });

  it('is not replaced by a larger newcomer', () => {
    playScene(1, () => [SMALL_RIGHT]);
    playScene(3, bothPeople);

    expect(getTargetX()).toBe(0.75);
  });

  it('becomes the largest person on request', () => {
    playScene(1, () => [SMALL_RIGHT]);
    playScene(3, bothPeople);
    tracker.reselectAutomaticTarget();

    expect(getTargetX()).toBe(0.25);
  });

  it('is chosen again once it is lost', () => {
    playScene(1, bothPeople);
    playScene(2.1, () => [SMALL_RIGHT]);

    expect(getTargetX()).toBe(0.75);
  });

  it('is not replaced by someone who hides it for 3 s', () => {
    const target = buildBody(0.3, { appearance: BLUE });
    playScene(1, () => [target]);
    playScene(5, (timeSec) => [LARGE_LEFT, (timeSec < 1 || timeSec > 4) && target]);

    expect(getTargetX()).toBe(0.3);
  });

  it('changes from a face on a poster to someone who walks in', () => {
    playScene(3, (timeSec) => [buildFace(0.25), timeSec > 2 && SMALL_RIGHT]);

    expect(getTargetX()).toBe(0.75);
  });

  it('stays wholly inside the crop when walking briskly', () => {
    const { cropCenterX } = playScene(4.1, (timeSec) => [buildBody(0.1 + 0.15 * timeSec)]);

    // The body ends at x 0.76, and the crop extends 0.158 beyond its center.
    expect(cropCenterX).toBeGreaterThan(0.602);
  });
});

describe('a tapped person', () => {
  beforeEach(() => {
    playScene(1, bothPeople);
    tracker.selectPerson(2);
  });

  it('is the current selection', () => {
    expect(tracker.getCurrentSelection()).toMatchObject({
      kind: 'person',
      tMs: 51_000,
      box: { x: 0.69 },
      appearance: BLUE,
    });
  });

  it('is held for 2 s after leaving', () => {
    playScene(3, bothPeople);
    const { status, cropCenterX } = playScene(2, () => [LARGE_LEFT]);

    expect(status).toBe('following');
    expect(cropCenterX).toBeCloseTo(0.725);
  });

  it('is then lost, and not replaced by a bystander', () => {
    const { status, cropCenterX } = playScene(8, () => [LARGE_LEFT]);

    expect(status).toBe('lost');
    expect(cropCenterX).toBeCloseTo(0.5);
  });

  it('is followed again after a long absence', () => {
    playScene(30, () => [LARGE_LEFT]);
    playScene(1, () => [LARGE_LEFT, buildBody(0.5, { appearance: BLUE })]);

    expect(getTargetX()).toBe(0.5);
  });

  it('survives a frame that arrives out of order', () => {
    tracker.trackFrame({ tMs: clockMs - 200, detections: [] });

    expect(getTargetX()).toBe(0.75);
  });

  it('is forgotten at a camera switch', () => {
    tracker.resetTracks();

    expect(tracker.getCurrentSelection()).toBeNull();
  });
});

describe('a held object', () => {
  beforeEach(() => {
    playScene(1, () => [LARGE_LEFT]);
    tracker.selectObject(BALL, { x: 0.7, y: 0.65 });
  });

  it('takes the crop from a person', () => {
    expect(playScene(4, () => [LARGE_LEFT, BALL]).cropCenterX).toBeCloseTo(0.675);
  });

  it('is lost when its confidence collapses', () => {
    const frame = playScene(3, () => [LARGE_LEFT, { ...BALL, confidence: 0.1 }]);

    expect(frame).toMatchObject({ status: 'lost', objectBox: null });
  });
});
