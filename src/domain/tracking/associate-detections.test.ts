import { associateDetections } from './associate-detections';
import { getCenterX } from './box-geometry';
import {
  BLUE,
  buildBody,
  buildFace,
  buildFollowInput,
  RED,
} from '../../../test/support/domain/build-detections';
import { runGenerator } from '../../../test/support/domain/run-generator';

/** Returns where each person is first and last seen. */
function listRoutes(...parameters: Parameters<typeof buildFollowInput>) {
  const { people } = runGenerator(associateDetections(buildFollowInput(...parameters)));
  return people.map(({ observations }) =>
    [observations[0]!, observations.at(-1)!].map(({ box }) => Number(getCenterX(box).toFixed(1))),
  );
}

it('tells identical people who cross apart by their direction', () => {
  const routes = listRoutes(6, (timeSec) => [
    buildBody(0.2 + 0.1 * timeSec),
    Math.abs(timeSec - 3) > 0.3 && buildBody(0.8 - 0.1 * timeSec),
  ]);

  expect(routes).toEqual([
    [0.2, 0.8],
    [0.8, 0.2],
  ]);
});

it.each([
  ['bottom edges', { y: 0.3 }, { y: 0.2 }],
  ['colors', { appearance: RED }, { appearance: BLUE }],
])('tells people who meet and turn back apart by their %s', (_cue, first, second) => {
  const routes = listRoutes(6, (timeSec) => {
    const offset = 0.1 * Math.abs(timeSec - 3);
    return [buildBody(0.5 - offset, first), offset > 0.03 && buildBody(0.5 + offset, second)];
  });

  expect(routes).toEqual([
    [0.2, 0.2],
    [0.8, 0.8],
  ]);
});

it('ignores a brief false detection', () => {
  expect(listRoutes(3, (timeSec) => [timeSec < 0.4 && buildBody(0.3)])).toEqual([]);
});

it('recognizes a person who returns on the other side a minute later', () => {
  const routes = listRoutes(65, (timeSec) => [
    timeSec < 2 && buildBody(0.9, { appearance: RED }),
    timeSec > 62 && buildBody(0.1, { appearance: RED }),
  ]);

  expect(routes).toEqual([[0.9, 0.1]]);
});

it('does not take a newcomer for the person who just left at the same spot', () => {
  const routes = listRoutes(8, (timeSec) => [
    timeSec < 4 && buildBody(0.9, { appearance: RED }),
    timeSec > 4.5 && buildBody(0.9, { appearance: BLUE }),
  ]);

  expect(routes).toHaveLength(2);
});

it('keeps an unbroken track through a sudden change of light', () => {
  const routes = listRoutes(8, (timeSec) => [
    buildBody(0.5, { appearance: timeSec < 4 ? RED : BLUE }),
  ]);

  expect(routes).toHaveLength(1);
});

it('keeps identities when a lens switch doubles the zoom', () => {
  const routes = listRoutes(8, (timeSec) => {
    const zoom = timeSec < 4 ? 1 : 2;
    const size = { y: 0.5 - 0.2 * zoom, width: 0.08 * zoom, height: 0.4 * zoom };
    return [
      buildBody(0.5 - 0.1 * zoom, { ...size, appearance: RED }),
      buildBody(0.5 + 0.1 * zoom, { ...size, appearance: BLUE }),
    ];
  });

  expect(routes).toEqual([
    [0.4, 0.3],
    [0.6, 0.7],
  ]);
});

it('keeps one track for a seated person whose body is detected only at times', () => {
  const routes = listRoutes(10, (timeSec) => [
    timeSec % 2 < 1 && buildBody(0.5, { width: 0.3, height: 0.4 }),
    buildFace(0.5, { width: 0.08, height: 0.15 }),
  ]);

  expect(routes).toHaveLength(1);
});

it('follows a close-up in which only the face is detected', () => {
  const routes = listRoutes(4, (timeSec) => [
    buildFace(0.3 + 0.1 * timeSec, { width: 0.2, height: 0.4 }),
  ]);

  expect(routes).toEqual([[0.3, 0.7]]);
});

it('keeps one track when the detector alternates between the full and the upper body', () => {
  const routes = listRoutes(10, (timeSec) => [
    buildBody(0.5, { height: timeSec % 1 < 0.5 ? 0.7 : 0.3 }),
  ]);

  expect(routes).toHaveLength(1);
});

it('tracks a person who is detected only every 600 ms', () => {
  const routes = listRoutes(6, (timeSec) => [Math.round(10 * timeSec) % 6 === 0 && buildBody(0.5)]);

  expect(routes).toHaveLength(1);
});
