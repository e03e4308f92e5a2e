import type { VideoSample } from 'mediabunny';

import type { RenderLayer, RenderPlan } from '@capture-engine/contract';

import { type AudioClip, decodeAudio, mixAudio, stretchAudio } from './audio';
import { drawFrame } from './frame-reader';
import { type LayerSource, openImageSequenceSource, openVideoSource } from './layer-source';
import { createMp4Encoder } from './mp4-encoder';
import { openVideo } from './open-video';
import { computeOutputTimeMs, listOutputFrames } from './plan-timing';
import type { FakeDisk } from '../../test/fakes/fake-disk';
import type { RenderJob } from '../../test/fakes/media/media-backend';
import { sampleKeyframes } from '../../test/fakes/media/sample-keyframes';
import type { Context } from '../drawing/shapes';

async function openLayerSource(
  { sourceUri, imageSequenceFps }: RenderLayer,
  job: RenderJob,
  disk: FakeDisk,
): Promise<LayerSource> {
  if (imageSequenceFps === null) return openVideoSource(job.readFile(sourceUri));
  const imageUris = disk.listUris(sourceUri).filter((uri) => uri.endsWith('.jpg'));
  return openImageSequenceSource(imageUris.sort().map(job.readFile), imageSequenceFps);
}

async function renderAudio(plan: RenderPlan, job: RenderJob): Promise<AudioBuffer | null> {
  const clips: AudioClip[] = [];
  for (const { sourceUri, startMs } of plan.audioSources) {
    const bytes = job.readFile(sourceUri);
    const { info } = await openVideo(bytes);
    if (info.hasAudio) clips.push({ buffer: await decodeAudio(bytes), startMs });
  }
  if (clips.length === 0) return null;
  return stretchAudio(await mixAudio(clips, plan.durationMs), plan.speed);
}

function drawLayer(
  context: Context,
  frame: VideoSample,
  keyframeValues: number[],
  tMs: number,
): void {
  const { sourceRect, destinationRect, cornerRadius } = sampleKeyframes(keyframeValues, tMs);
  const { width, height } = context.canvas;
  const rect = new DOMRect(
    destinationRect.x * width,
    destinationRect.y * height,
    destinationRect.width * width,
    destinationRect.height * height,
  );
  context.save();
  context.beginPath();
  context.roundRect(
    rect.x,
    rect.y,
    rect.width,
    rect.height,
    cornerRadius * Math.min(rect.width, rect.height),
  );
  context.clip();
  drawFrame(context, frame, sourceRect, rect);
  context.restore();
}

/**
 * Always encodes H.264 in Rec.709. The development camera records that whatever format is selected,
 * so the plan's codec, HDR flag and color table do not apply.
 */
export async function renderVideo(
  plan: RenderPlan,
  job: RenderJob,
  disk: FakeDisk,
): Promise<Uint8Array> {
  const layers = await Promise.all(
    plan.layers.map(async (layer) => ({
      ...layer,
      source: await openLayerSource(layer, job, disk),
    })),
  );
  const topLayer = layers.at(-1);
  if (!topLayer) throw new Error('plan.layers is empty');
  const frames = listOutputFrames(
    plan,
    topLayer.source.frameTimesMs.map((tMs) => topLayer.startMs + tMs),
  );
  const audio = await renderAudio(plan, job);
  const encoder = await createMp4Encoder({ ...plan, hasAudio: audio !== null });

  try {
    if (audio) await encoder.addAudio(audio);
    for (const [index, { planTimeMs, outputTimeMs }] of frames.entries()) {
      job.reportProgress(index / frames.length);
      encoder.context.fillRect(0, 0, plan.width, plan.height);
      for (const { source, startMs, keyframeValues } of layers) {
        const frame = await source.readFrame(planTimeMs - startMs);
        drawLayer(encoder.context, frame, keyframeValues, planTimeMs);
      }
      const endMs = frames[index + 1]?.outputTimeMs ?? computeOutputTimeMs(plan, plan.durationMs);
      await encoder.addFrame(outputTimeMs, endMs - outputTimeMs);
    }
    await encoder.finalize();
    return await encoder.readNewBytes();
  } finally {
    await Promise.all([encoder.close(), ...layers.map(({ source }) => source.close())]);
  }
}
