import type { CameraPosition } from '@capture-engine/contract';

import { countTimelapseFrames } from './count-timelapse-frames';
import type { EncodedImage, MediaBackend, VideoWriter, VideoWriterOptions } from './media-backend';
import {
  createVideoFile,
  decodeDescriptor,
  decodeVideo,
  detectShots,
  encodeDescriptor,
  type ImageDescriptor,
  registerScene,
  type Shot,
} from './media-descriptor';
import type { FakeProcess } from '../fake-process';
import { runAsync } from '../run-async';
import { detectSubjects, type Scene } from '../scenes';

/** A render takes one second of timer time, whatever its length. */
const RENDER_STEP_COUNT = 10;
const RENDER_STEP_MS = 100;
const SHOT_SAMPLE_INTERVAL_MS = 100;

export interface DescriptorBackend extends MediaBackend {
  /** Starts `scene` from its time 0 in front of every camera. */
  setScene: (scene: Scene) => void;
}

function encodeImage(image: Omit<ImageDescriptor, 'type'>): EncodedImage {
  const { width, height } = image;
  return { width, height, bytes: encodeDescriptor({ type: 'image', ...image }) };
}

/** Stores a `MediaDescriptor` in place of encoded frames. Zoom and orientation move no box. */
export function createDescriptorBackend(
  process: FakeProcess,
  initialScene: Scene,
): DescriptorBackend {
  let scene = initialScene;
  let sceneStartMs = Date.now();

  function createShot(fileStartMs: number, position: CameraPosition): Shot {
    return {
      fromMs: Date.now() - fileStartMs,
      position,
      sceneId: registerScene(scene),
      sceneOffsetMs: fileStartMs - sceneStartMs,
    };
  }

  function createVideoWriter({ format, timelapse, getView }: VideoWriterOptions): VideoWriter {
    const fileStartMs = Date.now();
    let lastShot = { ...createShot(fileStartMs, getView().position), fromMs: 0 };
    const shots = [lastShot];
    const shotSampler = process.startInterval(() => {
      const shot = createShot(fileStartMs, getView().position);
      const keys = ['position', 'sceneId', 'sceneOffsetMs'] as const;
      if (keys.every((key) => shot[key] === lastShot[key])) return;
      lastShot = shot;
      shots.push(shot);
    }, SHOT_SAMPLE_INTERVAL_MS);

    function encodeVideo(capturedDurationMs: number, isFinalized: boolean): Promise<Uint8Array> {
      const fps = timelapse?.playbackFps ?? format.fps;
      const durationMs = timelapse
        ? (countTimelapseFrames(timelapse, capturedDurationMs) * 1000) / fps
        : capturedDurationMs;
      return Promise.resolve(createVideoFile({ ...format, fps, durationMs, shots, isFinalized }));
    }

    return {
      flushFragment: (capturedDurationMs) => encodeVideo(capturedDurationMs, false),
      finishFile: (capturedDurationMs) => encodeVideo(capturedDurationMs, true),
      close: () => runAsync(() => shotSampler.remove()),
    };
  }

  return {
    setScene(newScene) {
      scene = newScene;
      sceneStartMs = Date.now();
    },
    detectLiveFrame: () => detectSubjects(scene(Date.now() - sceneStartMs)),
    startVideoWriter: (options) => Promise.resolve(createVideoWriter(options)),
    capturePhoto({ width, height, position }) {
      const shots = [{ ...createShot(Date.now(), position), fromMs: 0 }];
      return Promise.resolve(encodeImage({ width, height, shots, cropRect: null }));
    },
    inspectVideo: (bytes) =>
      runAsync(() => {
        const { durationMs, width, height, fps, codec, colorProfile, logGamut, hasAudio } =
          decodeVideo(bytes);
        return { durationMs, width, height, fps, codec, colorProfile, logGamut, hasAudio };
      }),
    createDetector: (bytes) =>
      runAsync(() => {
        const { shots } = decodeDescriptor(bytes);
        return (tMs) => detectShots(shots, tMs);
      }),
    async renderVideo(plan, { readFile, reportProgress }) {
      const readVideo = ({ sourceUri }: { sourceUri: string }) => decodeVideo(readFile(sourceUri));
      const frameRates = plan.layers.map((layer) => layer.imageSequenceFps ?? readVideo(layer).fps);
      const hasAudio = plan.audioSources.some((source) => readVideo(source).hasAudio);
      for (let step = 1; step <= RENDER_STEP_COUNT; step += 1) {
        await process.wait(RENDER_STEP_MS);
        reportProgress(step / RENDER_STEP_COUNT);
      }
      const { untilMs, frameStride } = plan.thinning ?? { untilMs: 0, frameStride: 1 };
      return createVideoFile({
        plan,
        shots: plan.isVideoPassthrough
          ? plan.layers.flatMap((layer) => readVideo(layer).shots)
          : [],
        width: plan.width,
        height: plan.height,
        codec: plan.codec,
        colorProfile: plan.isHdr ? 'hdr10bit' : 'sdr',
        durationMs: (plan.durationMs - untilMs + untilMs / frameStride) / plan.speed,
        fps: (frameRates.at(-1) ?? 0) * plan.speed,
        hasAudio,
      });
    },
    cropPhoto: (bytes, cropRect) =>
      runAsync(() => {
        const source = decodeDescriptor(bytes);
        const width = Math.round(source.width * cropRect.width);
        const height = Math.round(source.height * cropRect.height);
        return encodeImage({ width, height, shots: [], cropRect });
      }),
    createThumbnail: (bytes, { maxEdgePixels }) =>
      runAsync(() => {
        const source = decodeDescriptor(bytes);
        const scale = Math.min(1, maxEdgePixels / Math.max(source.width, source.height));
        const width = Math.round(source.width * scale);
        const height = Math.round(source.height * scale);
        return encodeImage({ width, height, shots: [], cropRect: null }).bytes;
      }),
  };
}
