import type { ColorProfile, LogGamut, Stabilization, VideoCodec } from '@capture-engine/contract';

export type CaptureMode =
  | 'photo'
  | 'video'
  | 'follow'
  | 'vlog'
  | 'slowmo'
  | 'timelapse'
  | 'dual'
  | 'reaction'
  | 'cinematic';
export type TakeMode = CaptureMode | 'imported';
export type Resolution = 'hd' | '4k' | 'full_sensor';
export type StorageDestination = 'internal' | 'external';
export type TakeStatus = 'recording' | 'processing' | 'ready' | 'failed';

/** `blocked` means that the daily quota was used. While `processing`, an older file may exist. */
export type VerticalStatus = 'none' | 'processing' | 'ready' | 'blocked' | 'failed';

/** One recording, photo or imported video. Paths are `Files` paths, except as noted. */
export interface Take {
  id: string;
  mode: TakeMode;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  /** The playing time, which differs from the captured time in Slow-mo and Timelapse. */
  durationSec: number;
  capturedDurationMs: number;

  /** The upright frame size in pixels. */
  width: number;
  height: number;
  resolution: Resolution;
  fps: number;
  codec: VideoCodec;
  colorProfile: ColorProfile;
  logGamut: LogGamut | null;
  stabilization: Stabilization;

  storage: StorageDestination;
  /** The directory of an `external` take; see `ExternalDirectory`. */
  driveBookmark: string | null;
  /** The captured file, which is never modified. For an `external` take, its name on the drive. */
  sourcePath: string;
  /** The DNG file of a RAW photo, whose `sourcePath` is the HEIF or JPEG. */
  rawPath: string | null;
  /** The video that a Reaction take was recorded over. It is kept until `isOriginalReady`. */
  reactionClipPath: string | null;
  /** False when the writer did not close the source, which then ends at its last fragment. */
  isSourceFinalized: boolean;
  /** The finished video of a mode that composites or retimes its source, or a repaired source. */
  renderedPath: string | null;
  verticalPath: string | null;
  thumbnailPath: string | null;
  /** The center of the vertical crop in the thumbnail's frame, as a fraction of its width. */
  thumbnailCropCenterX: number | null;
  /** The total of all the take's media. */
  sizeBytes: number;
  photoLibraryId: string | null;
  verticalPhotoLibraryId: string | null;
  /** True until the automatic copy to the photo library is confirmed. */
  isAutoSavePending: boolean;
  /** The same for the 9:16 copy of a photo. A vertical video is only saved on request. */
  isVerticalAutoSavePending: boolean;

  /** Covers the vertical too: a take is `processing` or `failed` when its vertical is. */
  status: TakeStatus;
  /** True once the original is verified, so that it can be played, shared and saved. */
  isOriginalReady: boolean;
  verticalStatus: VerticalStatus;
  /** How many entries of the selections log `verticalPath` was rendered from. */
  renderedSelectionCount: number | null;
  /** True while processing waits for the take's drive; `status` is then `ready`. */
  isWaitingForDrive: boolean;
  /** Whether the detections file covers the whole take. */
  areDetectionsComplete: boolean;
  /** How often the process died while this take was being processed. */
  crashCount: number;
  /** Whether the take was charged to a day's quota. */
  followCounted: boolean;
  /** Whether a vertical that follows a target, not a centered one, was ever completed. */
  hasFollowedVertical: boolean;
  /** The reason for a failure, in the user's words. */
  errorMessage: string | null;
}

/** `original` is the take as it was filmed, and `vertical` is its 9:16 crop. */
export type TakeVersion = 'original' | 'vertical';
