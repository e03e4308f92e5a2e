import type { DetectionFrame } from '@capture-engine/contract';

import { detectInView, type Feed } from './feed';
import type { FeedPlayer } from './feed-player';
import { createViewPainter } from './view-painter';
import type {
  CameraView,
  VideoWriter,
  VideoWriterOptions,
} from '../../test/fakes/media/media-backend';
import { mixAudio } from '../media/audio';
import { HEADER_BYTE_COUNT, saveDetections } from '../media/known-detections';
import { concatenateBytes, createMp4Encoder } from '../media/mp4-encoder';

const BITS_PER_PIXEL = 0.15;
const VIEW_SAMPLE_INTERVAL_MS = 33;

interface ViewSample {
  tMs: number;
  feed: Feed;
  view: CameraView;
}

/**
 * Only the camera's view is sampled in real time. Each frame is painted later for its exact
 * timestamp, so a loaded CPU delays the file but drops no frame.
 */
export async function startVideoWriter(
  feedPlayer: FeedPlayer,
  { format, timelapse, getView }: VideoWriterOptions,
): Promise<VideoWriter> {
  function sampleView(tMs: number): ViewSample {
    const view = getView();
    return { tMs, view, feed: feedPlayer.getFeed(view.position) };
  }

  const firstSample = sampleView(0);
  const audio = format.hasAudio ? firstSample.feed.audio : null;
  const { width, height } = firstSample.feed.getFrameSize(firstSample.view);
  const bitRate = BITS_PER_PIXEL * width * height * format.fps;
  const encoder = await createMp4Encoder({ width, height, bitRate, hasAudio: audio !== null });
  const painter = createViewPainter();
  const recording = feedPlayer.startRecording();
  const viewSamples: ViewSample[] = [];
  const samplingTimer = setInterval(
    () => viewSamples.push(sampleView(feedPlayer.getTimeMs())),
    VIEW_SAMPLE_INTERVAL_MS,
  );

  const frameDurationMs = 1000 / format.fps;
  const detectionFrames: DetectionFrame[] = [];
  let nextCaptureMs = 0;
  let audioEndMs = 0;
  let header = new Uint8Array();

  async function encodeNextFrame(): Promise<void> {
    const { feed, view } = viewSamples.findLast(({ tMs }) => tMs <= nextCaptureMs) ?? firstSample;
    const fileTimeMs = (detectionFrames.length * 1000) / format.fps;
    await painter.paintView(encoder.context, feed, view, nextCaptureMs);
    await encoder.addFrame(fileTimeMs, frameDurationMs);
    detectionFrames.push({
      tMs: fileTimeMs,
      detections: detectInView(feed, view, Math.round(nextCaptureMs)),
    });
    const interval = timelapse?.intervals.findLast(({ fromMs }) => fromMs <= nextCaptureMs);
    nextCaptureMs += interval?.intervalMs ?? frameDurationMs;
  }

  async function encodeUntil(endMs: number): Promise<void> {
    if (audio && endMs > audioEndMs) {
      await encoder.addAudio(
        await mixAudio([{ ...audio, startMs: -audioEndMs }], endMs - audioEndMs),
      );
      audioEndMs = endMs;
    }
    while (nextCaptureMs < endMs) await encodeNextFrame();
  }

  async function readNewBytes(): Promise<Uint8Array> {
    const bytes = await encoder.readNewBytes();
    if (header.length < HEADER_BYTE_COUNT) header = await concatenateBytes([header, bytes.slice()]);
    await saveDetections(header, detectionFrames);
    return bytes;
  }

  return {
    // A whole number of milliseconds is a whole number of audio samples.
    encodeFrames: (capturedDurationMs) => encodeUntil(Math.floor(capturedDurationMs)),
    async flushFragment(capturedDurationMs) {
      await encodeUntil(capturedDurationMs);
      return readNewBytes();
    },
    async finishFile(capturedDurationMs) {
      await encodeUntil(capturedDurationMs);
      await encoder.finalize();
      return readNewBytes();
    },
    async close() {
      clearInterval(samplingTimer);
      recording.remove();
      await painter.close();
      await encoder.close();
    },
  };
}
