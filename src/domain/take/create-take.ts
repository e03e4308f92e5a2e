import type { Take } from './take';

const INITIAL_FIELDS = {
  durationSec: 0,
  capturedDurationMs: 0,
  storage: 'internal',
  driveBookmark: null,
  rawPath: null,
  reactionClipPath: null,
  isSourceFinalized: false,
  renderedPath: null,
  verticalPath: null,
  thumbnailPath: null,
  thumbnailCropCenterX: null,
  sizeBytes: 0,
  photoLibraryId: null,
  verticalPhotoLibraryId: null,
  isAutoSavePending: false,
  isVerticalAutoSavePending: false,
  status: 'recording',
  isOriginalReady: false,
  verticalStatus: 'none',
  renderedSelectionCount: null,
  isWaitingForDrive: false,
  areDetectionsComplete: false,
  crashCount: 0,
  followCounted: false,
  hasFollowedVertical: false,
  errorMessage: null,
} satisfies Partial<Take>;

type NewTakeFields = Omit<Take, keyof typeof INITIAL_FIELDS> & Partial<Take>;

/** Returns a take as it is before its first frame, with the overrides in `fields`. */
export function createTake(fields: NewTakeFields): Take {
  return { ...INITIAL_FIELDS, ...fields };
}
