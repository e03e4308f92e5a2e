import type { Detection, NormalizedRect } from '@capture-engine/contract';

export type Rgb = readonly [red: number, green: number, blue: number];

/** A person or object in a 16:9 frame. `box` may extend beyond the frame. */
export interface Subject {
  kind: 'person' | 'object';
  box: NormalizedRect;
  /** The four quarters of the box from top to bottom: head, torso, thighs and shins for a person. */
  rowColors: readonly [Rgb, Rgb, Rgb, Rgb];
}

/** Returns the subjects at `tMs`, farthest first. */
export type Scene = (tMs: number) => Subject[];

type Waypoint = readonly [tMs: number, centerX: number];

const TEAL_PERSON: Subject = {
  kind: 'person',
  box: { x: 0, y: 0.26, width: 0.12, height: 0.66 },
  rowColors: [
    [196, 142, 110],
    [24, 190, 178],
    [52, 58, 84],
    [44, 48, 70],
  ],
};
const YELLOW_PERSON: Subject = {
  kind: 'person',
  box: { x: 0, y: 0.28, width: 0.1, height: 0.55 },
  rowColors: [
    [128, 88, 66],
    [250, 204, 40],
    [206, 190, 156],
    [190, 174, 142],
  ],
};
const BALL_COLOR: Rgb = [240, 240, 244];
const BALL: Subject = {
  kind: 'object',
  box: { x: 0, y: 0.8, width: 0.0675, height: 0.12 },
  rowColors: [BALL_COLOR, BALL_COLOR, BALL_COLOR, BALL_COLOR],
};

/** A subject is detected while at least this fraction of its width is visible. */
const MIN_VISIBLE_FRACTION = 0.4;

function centerSubject(subject: Subject, centerX: number): Subject {
  return { ...subject, box: { ...subject.box, x: centerX - subject.box.width / 2 } };
}

/** Moves from `fromX` to `toX` and back once in each `periodMs`. */
function sampleOscillation(tMs: number, fromX: number, toX: number, periodMs: number): number {
  return fromX + ((toX - fromX) * (1 - Math.cos((2 * Math.PI * tMs) / periodMs))) / 2;
}

/** Eases between waypoints, and repeats after the last one. */
function interpolateWaypoints(waypoints: readonly [Waypoint, ...Waypoint[]], tMs: number): number {
  const loopTimeMs = tMs % Math.max(...waypoints.map(([waypointMs]) => waypointMs));
  let [fromMs, fromX] = waypoints[0];
  for (const [toMs, toX] of waypoints) {
    if (loopTimeMs < toMs)
      return sampleOscillation(loopTimeMs - fromMs, fromX, toX, 2 * (toMs - fromMs));
    [fromMs, fromX] = [toMs, toX];
  }
  return fromX;
}

export const emptyScene: Scene = () => [];

/** One person walks from x 0.2 to x 0.8 in 8 s, and back. */
export const oneWalkerScene: Scene = (tMs) => [
  centerSubject(TEAL_PERSON, sampleOscillation(tMs, 0.2, 0.8, 16_000)),
];

/** The larger person stands at x 0.25 and the smaller one at x 0.75. */
export const twoStandingScene: Scene = () => [
  centerSubject(YELLOW_PERSON, 0.75),
  centerSubject(TEAL_PERSON, 0.25),
];

/**
 * Two people cross at about 6 s. The larger one, who starts on the left, leaves on the right at
 * about 15 s and returns at about 20 s. They cross again, and the scene repeats after 30 s.
 */
export const twoCrossingScene: Scene = (tMs) => [
  centerSubject(
    YELLOW_PERSON,
    interpolateWaypoints(
      [
        [0, 0.75],
        [2000, 0.75],
        [10_000, 0.25],
        [22_000, 0.3],
        [30_000, 0.75],
      ],
      tMs,
    ),
  ),
  centerSubject(
    TEAL_PERSON,
    interpolateWaypoints(
      [
        [0, 0.25],
        [2000, 0.25],
        [10_000, 0.75],
        [12_000, 0.75],
        [17_000, 1.15],
        [18_000, 1.15],
        [23_000, 0.72],
        [30_000, 0.25],
      ],
      tMs,
    ),
  ),
];

/** A ball rolls from x 0.15 to x 0.85 in 6 s, and back. */
export const movingObjectScene: Scene = (tMs) => [
  centerSubject(BALL, sampleOscillation(tMs, 0.15, 0.85, 12_000)),
];

export function combineScenes(...scenes: Scene[]): Scene {
  return (tMs) => scenes.flatMap((scene) => scene(tMs));
}

function getFaceBox({ x, y, width, height }: NormalizedRect): NormalizedRect {
  return { x: x + 0.28 * width, y: y + 0.02 * height, width: 0.44 * width, height: 0.15 * height };
}

function measureOverlap(box: NormalizedRect, left: number, right: number): number {
  return Math.max(0, Math.min(box.x + box.width, right) - Math.max(box.x, left));
}

function detectBox(
  kind: Detection['kind'],
  box: NormalizedRect,
  rows: readonly Rgb[],
): Detection[] {
  const width = measureOverlap(box, 0, 1);
  if (width < MIN_VISIBLE_FRACTION * box.width) return [];
  const appearance = rows.flatMap((color) => [...color, ...color]);
  return [{ ...box, kind, x: Math.max(box.x, 0), width, confidence: 0.9, appearance }];
}

/** Returns what a detector reports: boxes are clipped to the frame, and occluded people are missed. */
export function detectSubjects(subjects: Subject[]): Detection[] {
  return subjects.flatMap(({ kind, box, rowColors }, index) => {
    if (kind === 'object') return detectBox('object', box, rowColors);
    const isOccluded = subjects.slice(index + 1).some((nearer) => {
      const overlap = measureOverlap(box, nearer.box.x, nearer.box.x + nearer.box.width);
      return nearer.kind === 'person' && overlap > (1 - MIN_VISIBLE_FRACTION) * box.width;
    });
    if (isOccluded) return [];
    const faceColors = rowColors.map(() => rowColors[0]);
    return [
      ...detectBox('body', box, rowColors),
      ...detectBox('face', getFaceBox(box), faceColors),
    ];
  });
}
