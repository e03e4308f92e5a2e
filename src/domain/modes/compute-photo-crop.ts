import { computeTargetX } from '@/domain/crop/compute-target-x';
import { computeCropWidth, computeCropX } from '@/domain/crop/crop-geometry';
import { FRAME_CENTER_X } from '@/domain/crop/crop-path';
import { computeOverlapFraction, getArea, getCenterX } from '@/domain/tracking/box-geometry';
import { observePeople } from '@/domain/tracking/observe-people';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import type { Detection, ImageSize, NormalizedRect } from '@capture-engine/contract';

/** Below this overlap, a person in the photo is not the one who was selected. */
const MIN_SELECTION_OVERLAP = 0.3;

interface PhotoCropInput {
  photoSize: ImageSize;
  detections: Detection[];
  /** The user's choice, as it was last seen in the viewfinder. */
  selection: Pick<TargetSelection, 'kind' | 'box'> | null;
}

function computeMutualOverlap(first: NormalizedRect, second: NormalizedRect): number {
  return Math.min(computeOverlapFraction(first, second), computeOverlapFraction(second, first));
}

function computeCenterX({ detections, selection }: PhotoCropInput, cropWidth: number): number {
  if (selection?.kind === 'object') return getCenterX(selection.box);

  const scoreBox = (box: NormalizedRect): number =>
    selection ? computeMutualOverlap(box, selection.box) : getArea(box);
  const [person] = observePeople({ tMs: 0, detections })
    .filter(({ box }) => !selection || scoreBox(box) >= MIN_SELECTION_OVERLAP)
    .sort((first, second) => scoreBox(second.box) - scoreBox(first.box));
  if (person) return computeTargetX(person, cropWidth);
  return selection ? getCenterX(selection.box) : FRAME_CENTER_X;
}

/** Returns the 9:16 crop around the selected target, else the largest person, else the center. */
export function computePhotoCrop(input: PhotoCropInput): NormalizedRect {
  const width = computeCropWidth(input.photoSize);
  return { x: computeCropX(computeCenterX(input, width), width), y: 0, width, height: 1 };
}
