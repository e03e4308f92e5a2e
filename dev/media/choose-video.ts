import { z } from 'zod';

import type { DetectionFrame } from '@capture-engine/contract';

import { saveDetections } from './known-detections';

const boxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  confidence: z.number(),
  appearance: z.array(z.number()).nullish(),
  kind: z.enum(['body', 'face', 'object']).default('body'),
});
const detectionsFileSchema = z.object({
  detections: z.array(z.object({ tMs: z.number(), boxes: z.array(boxSchema) })),
});

function chooseFiles(): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: true, accept: 'video/*,.json' });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function parseDetectionsFile(file: File): Promise<DetectionFrame[]> {
  const { detections } = detectionsFileSchema.parse(JSON.parse(await file.text()));
  return detections.map(({ tMs, boxes }) => ({ tMs, detections: boxes }));
}

/** Asks for a video and, in the same selection, its `.detections.json`. Null means cancelled. */
export async function chooseVideo(): Promise<{ name: string; bytes: Uint8Array } | null> {
  const files = await chooseFiles();
  if (files.length === 0) return null;
  const detectionsFile = files.find((file) => file.name.endsWith('.json'));
  const videoFile = files.find((file) => file !== detectionsFile);
  if (!videoFile) throw new Error('The selection has a .json file but no video');
  const bytes = new Uint8Array(await videoFile.arrayBuffer());
  if (detectionsFile) await saveDetections(bytes, await parseDetectionsFile(detectionsFile));
  return { name: videoFile.name, bytes };
}
