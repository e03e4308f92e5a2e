import {
  BLUE,
  buildBody,
  buildFace,
  buildObject,
  buildSelection,
  planScene,
  RED,
} from '../../../test/support/domain/build-detections';

const LARGE_LEFT = buildBody(0.25, { height: 0.75, appearance: RED });
const SMALL_RIGHT = buildBody(0.75, { appearance: BLUE });
const BALL = buildObject(0.6, { appearance: RED });
const bothPeople = () => [LARGE_LEFT, SMALL_RIGHT];

function listTargets(...parameters: Parameters<typeof planScene>) {
  return planScene(...parameters).segments.map(
    ({ startMs, target }) => `${startMs}: ${target ? `${target.kind} ${target.id}` : 'none'}`,
  );
}

describe('the automatic target', () => {
  it('is the largest person', () => {
    expect(listTargets(5, () => [buildBody(0.1), LARGE_LEFT])).toEqual(['0: person 2']);
  });

  it('is not replaced by a larger passer-by', () => {
    expect(listTargets(8, (timeSec) => [SMALL_RIGHT, timeSec > 2 && LARGE_LEFT])).toEqual([
      '0: person 1',
    ]);
  });

  it('is kept when it returns just after being lost', () => {
    const scene = (timeSec: number) => [(timeSec <= 3 || timeSec >= 6) && LARGE_LEFT, SMALL_RIGHT];

    expect(listTargets(9, scene)).toEqual(['0: person 1']);
  });

  it('is someone who walks in, not a face on a poster', () => {
    const scene = (timeSec: number) => [buildFace(0.25), timeSec > 2 && SMALL_RIGHT];

    expect(listTargets(8, scene)).toEqual(['0: person 2']);
  });

  it('is a lone face when no body is ever detected', () => {
    expect(listTargets(5, () => [buildFace(0.25)])).toEqual(['0: person 1']);
  });

  it('is chosen again once it is lost', () => {
    expect(listTargets(8, (timeSec) => [timeSec <= 3 && LARGE_LEFT, SMALL_RIGHT])).toEqual([
      '0: person 1',
      '5000: person 2',
    ]);
  });
});

describe('a tapped person', () => {
  it('is followed from the tap', () => {
    const selections = [buildSelection(3000, SMALL_RIGHT)];

    expect(listTargets(8, bothPeople, { selections })).toEqual(['0: person 1', '3000: person 2']);
  });

  it('is never replaced by a bystander', () => {
    const scene = (timeSec: number) => [LARGE_LEFT, timeSec <= 3 && SMALL_RIGHT];
    const selections = [buildSelection(0, SMALL_RIGHT)];

    expect(listTargets(10, scene, { selections })).toEqual(['0: person 2', '5000: none']);
  });

  it('is followed again on returning', () => {
    const scene = (timeSec: number) => [LARGE_LEFT, (timeSec <= 3 || timeSec >= 20) && SMALL_RIGHT];
    const selections = [buildSelection(0, SMALL_RIGHT)];

    expect(listTargets(25, scene, { selections }).at(-1)).toBe('17000: person 2');
  });

  it('is matched by color when stabilization moves the box nearer to a neighbor', () => {
    const scene = () => [buildBody(0.62, { appearance: RED }), SMALL_RIGHT];
    const selections = [buildSelection(0, buildBody(0.67, { height: 0.5, appearance: BLUE }))];

    expect(listTargets(5, scene, { selections })).toEqual(['0: person 2']);
  });

  it('is awaited when out of frame at the start', () => {
    const scene = (timeSec: number) => [LARGE_LEFT, timeSec >= 8 && SMALL_RIGHT];
    const selections = [buildSelection(0, SMALL_RIGHT)];

    expect(listTargets(12, scene, { selections })).toEqual(['0: none', '5000: person 2']);
  });

  it('gives way to an automatic target only while the other camera is on', () => {
    const scene = (timeSec: number) =>
      timeSec >= 3 && timeSec < 6 ? [buildBody(0.5)] : bothPeople();
    const overrides = { selections: [buildSelection(0, SMALL_RIGHT)], cutTimesMs: [3000, 6000] };

    expect(listTargets(9, scene, overrides)).toEqual([
      '0: person 2',
      '3000: person 3',
      '6000: person 2',
    ]);
  });
});

describe('a later selection', () => {
  it('overrides all earlier ones for a whole clip', () => {
    const selections = [buildSelection(2000, LARGE_LEFT), buildSelection(6000, SMALL_RIGHT, 0)];

    expect(listTargets(8, bothPeople, { selections })).toEqual(['0: person 2']);
  });

  it('leaves an earlier one in force before its start', () => {
    const selections = [buildSelection(6000, SMALL_RIGHT, 0), buildSelection(2000, LARGE_LEFT)];

    expect(listTargets(8, bothPeople, { selections })).toEqual(['0: person 2', '2000: person 1']);
  });
});

describe('a held object', () => {
  it('is followed backwards from the touch for a whole clip', () => {
    const selections = [buildSelection(6000, BALL, 0)];

    expect(listTargets(8, () => [LARGE_LEFT, BALL], { selections })).toEqual(['0: object 1']);
  });

  it.each([
    ['its confidence collapses', { confidence: 0.1 }],
    ['its box slips onto another color', { appearance: BLUE }],
  ])('is lost when %s', (_cause, change) => {
    const scene = (timeSec: number) => [timeSec <= 3 ? BALL : { ...BALL, ...change }];
    const selections = [buildSelection(0, BALL)];

    expect(listTargets(10, scene, { selections })).toEqual(['0: object 1', '5000: none']);
  });

  it('is followed at a confidence that was low from the start', () => {
    const selections = [buildSelection(0, BALL)];

    expect(listTargets(8, () => [{ ...BALL, confidence: 0.1 }], { selections })).toEqual([
      '0: object 1',
    ]);
  });
});
