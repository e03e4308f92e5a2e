import {
  AppendOnlyStreamTarget,
  AudioBufferSource,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import { createContext } from '../drawing/shapes';

const FRAGMENT_DURATION_SEC = 0.5;

interface Mp4EncoderOptions {
  width: number;
  height: number;
  bitRate: number;
  hasAudio: boolean;
}

export interface Mp4Encoder {
  context: OffscreenCanvasRenderingContext2D;
  /** Encodes the current contents of `context`. */
  addFrame(tMs: number, durationMs: number): Promise<void>;
  /** Appends to the audio track. */
  addAudio(audio: AudioBuffer): Promise<void>;
  /** Resolves with the bytes written since the last call: whole fragments, until `finalize`. */
  readNewBytes(): Promise<Uint8Array>;
  finalize(): Promise<void>;
  /** Releases the codecs, unless `finalize` has done so. */
  close(): Promise<void>;
}

export async function concatenateBytes(chunks: BlobPart[]): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

/** Writes a fragmented MP4 file in H.264 and Opus; Chromium on Linux encodes neither HEVC nor AAC. */
export async function createMp4Encoder({
  width,
  height,
  bitRate,
  hasAudio,
}: Mp4EncoderOptions): Promise<Mp4Encoder> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  const stream = new WritableStream<Uint8Array>({
    write(chunk) {
      chunks.push(chunk.slice());
    },
  });
  const output = new Output({
    format: new Mp4OutputFormat({
      fastStart: 'fragmented',
      minimumFragmentDuration: FRAGMENT_DURATION_SEC,
    }),
    target: new AppendOnlyStreamTarget(stream),
  });
  // H.264 requires even dimensions.
  const context = createContext(width + (width % 2), height + (height % 2));
  const videoSource = new CanvasSource(context.canvas, {
    codec: 'avc',
    quality: new Quality({ bitrate: Math.round(bitRate) }),
    keyFrameInterval: FRAGMENT_DURATION_SEC,
  });
  const audioSource = new AudioBufferSource({ codec: 'opus', quality: new Quality('high') });
  output.addVideoTrack(videoSource);
  if (hasAudio) output.addAudioTrack(audioSource);
  // Makes the header, which identifies a file in known-detections.ts, unique.
  output.setMetadataTags({ comment: crypto.randomUUID() });
  await output.start();

  return {
    context,
    addFrame: (tMs, durationMs) => videoSource.add(tMs / 1000, durationMs / 1000),
    addAudio: (audio) => audioSource.add(audio),
    readNewBytes: () => concatenateBytes(chunks.splice(0)),
    finalize: () => output.finalize(),
    async close() {
      if (output.state === 'started') await output.cancel();
    },
  };
}
