import type { DetectionFrame, NormalizedRect } from '@capture-engine/contract';

import { clipToFrame, computeOverlapFraction, getArea, getCenterX } from './box-geometry';
import { readObservations, type Observation } from './observation';
import { solveAssignment } from './solve-assignment';

/** Bounds the work for one frame. In a larger crowd, the smallest boxes are ignored. */
const MAX_BOX_COUNT = 20;
/** A box with less than this share of an overlapping box's confidence is a duplicate of it. */
const DUPLICATE_CONFIDENCE_RATIO = 0.75;
/** Frame heights. A box that ends below this continues outside the frame. */
const CUT_OFF_BOTTOM = 0.96;
/** The size of a standing adult, in face widths and face heights. */
const BODY_WIDTH_IN_FACES = 3;
const BODY_HEIGHT_IN_FACES = 8;
/** A face box ends at the forehead; the head extends above it by this many face heights. */
const CROWN_HEIGHT_IN_FACES = 0.4;
/** A body estimated from a face is less exact than a detected one. */
const ESTIMATED_BODY_NOISE_SCALE = 2;

/** Returns one observation for each person: a body with its face, or a face's estimated body. */
export function observePeople(frame: DetectionFrame): Observation[] {
  const bodies = removeDuplicates(keepLargest(readObservations(frame, 'body')));
  const faces = keepLargest(readObservations(frame, 'face'));
  const faceByBody = solveAssignment(bodies, faces, computeFaceCost);
  const mergedFaces = new Set(faceByBody.values());
  return [
    ...bodies.map((body) => describeBody(body, faceByBody.get(body)?.box ?? null, bodies)),
    ...faces.filter((face) => !mergedFaces.has(face)).map(estimateBody),
  ];
}

function describeBody(
  body: Observation,
  face: NormalizedRect | null,
  bodies: Observation[],
): Observation {
  let occlusion = 0;
  for (const other of bodies) {
    if (!isNearer(other.box, body.box)) continue;
    occlusion = Math.max(occlusion, computeOverlapFraction(body.box, other.box));
  }
  return { ...body, face, occlusion };
}

/** Compares where the feet are, or the widths when the frame cuts off both people. */
function isNearer(first: NormalizedRect, second: NormalizedRect): boolean {
  const firstBottom = Math.min(first.y + first.height, CUT_OFF_BOTTOM);
  const secondBottom = Math.min(second.y + second.height, CUT_OFF_BOTTOM);
  return firstBottom === secondBottom ? first.width > second.width : firstBottom > secondBottom;
}

function keepLargest(observations: Observation[]): Observation[] {
  return observations
    .sort((first, second) => getArea(second.box) - getArea(first.box))
    .slice(0, MAX_BOX_COUNT);
}

function isMostlyInside(inner: NormalizedRect, outer: NormalizedRect): boolean {
  return computeOverlapFraction(inner, outer) > 0.5;
}

function removeDuplicates(bodies: Observation[]): Observation[] {
  return bodies.filter(
    (body) =>
      !bodies.some(
        (other) =>
          body.confidence < DUPLICATE_CONFIDENCE_RATIO * other.confidence &&
          isMostlyInside(body.box, other.box),
      ),
  );
}

/** Ranges from -2, for a face at the top center of the body, to 0 for a face outside it. */
function computeFaceCost({ box: body }: Observation, { box: face }: Observation): number {
  if (!isMostlyInside(face, body)) return 0;
  const offsetX = Math.abs(getCenterX(face) - getCenterX(body)) / body.width;
  const offsetY = Math.abs(face.y - body.y) / body.height;
  return offsetX + offsetY - 2;
}

function estimateBody(observation: Observation): Observation {
  const face = observation.box;
  const width = BODY_WIDTH_IN_FACES * face.width;
  const body = clipToFrame({
    x: getCenterX(face) - width / 2,
    y: face.y - CROWN_HEIGHT_IN_FACES * face.height,
    width,
    height: BODY_HEIGHT_IN_FACES * face.height,
  });
  return {
    ...observation,
    box: body ?? face,
    face,
    isEstimated: true,
    noiseScale: ESTIMATED_BODY_NOISE_SCALE,
    // The colors of a face cannot be compared with those of a body.
    appearance: null,
  };
}
