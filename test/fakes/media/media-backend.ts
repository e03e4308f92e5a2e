import type {
  CameraPosition,
  Detection,
  ImageSize,
  MediaInfo,
  NormalizedRect,
  Orientation,
  RenderPlan,
  ThumbnailOptions,
  TimelapseOptions,
} from '@capture-engine/contract';

/** What one running camera is pointed at. */
export interface CameraView {
  position: CameraPosition;
  orientation: Orientation;
  /** The lens magnification multiplied by the zoom factor. */
  magnification: number;
  /** The upright frame size in pixels. */
  width: number;
  height: number;
}

export type VideoInfo = Omit<MediaInfo, 'sizeBytes'>;

export interface VideoWriterOptions {
  format: Omit<VideoInfo, 'durationMs'>;
  timelapse: TimelapseOptions | null;
  /** The result changes with zoom and camera switches. */
  getView: () => CameraView;
}

/** Calls never overlap. A write resolves with the bytes to append to the file. */
export interface VideoWriter {
  /** Encodes between fragments, as a real camera does, so that little is left to do at the end. */
  encodeFrames?: (capturedDurationMs: number) => Promise<void>;
  flushFragment(capturedDurationMs: number): Promise<Uint8Array>;
  finishFile(capturedDurationMs: number): Promise<Uint8Array>;
  /** Called once after the last write, however the recording ends. */
  close(): Promise<void>;
}

export interface EncodedImage extends ImageSize {
  bytes: Uint8Array;
}

export interface RenderJob {
  /** Throws `ERR_FILE_NOT_FOUND` for a missing file. */
  readFile: (uri: string) => Uint8Array;
  /** Throws once the job is cancelled or interrupted; the error must reach the caller. */
  reportProgress: (fraction: number) => void;
}

/**
 * The frames and encoded bytes behind the fake camera and media processor, which keep all state,
 * validation and file access. Detections include every object in view; the fakes report only the
 * tracked one.
 */
export interface MediaBackend {
  detectLiveFrame(view: CameraView): Detection[];
  /** The first frame is the one shown when the promise resolves. */
  startVideoWriter(options: VideoWriterOptions): Promise<VideoWriter>;
  capturePhoto(view: CameraView): Promise<EncodedImage>;
  /** Rejects when `bytes` are not a playable video. */
  inspectVideo(bytes: Uint8Array): Promise<VideoInfo>;
  /** Resolves with the detections of a video or photo as a function of its time. */
  createDetector(bytes: Uint8Array): Promise<(tMs: number) => Detection[]>;
  renderVideo(plan: RenderPlan, job: RenderJob): Promise<Uint8Array>;
  cropPhoto(bytes: Uint8Array, cropRect: NormalizedRect): Promise<EncodedImage>;
  createThumbnail(bytes: Uint8Array, options: ThumbnailOptions): Promise<Uint8Array>;
}
