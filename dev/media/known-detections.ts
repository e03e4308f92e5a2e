import { createStore, get, set } from 'idb-keyval';

import type { Detection, DetectionFrame } from '@capture-engine/contract';

// The browser has no detector, so the detections of each recorded or chosen file are stored. The
// key is a hash of the file's first bytes, which survives moves, copies and appended fragments.
export const HEADER_BYTE_COUNT = 256 * 1024;
const store = createStore('known-detections', 'frames');

function hashHeader(bytes: Uint8Array): Promise<ArrayBuffer> {
  return crypto.subtle.digest('SHA-256', bytes.slice(0, HEADER_BYTE_COUNT));
}

function findNearestFrame(frames: DetectionFrame[], tMs: number): DetectionFrame | undefined {
  const index = frames.findLastIndex((frame) => frame.tMs <= tMs);
  const [previous, next] = [frames[index], frames[index + 1]];
  return previous && next && next.tMs - tMs < tMs - previous.tMs ? next : previous;
}

export async function saveDetections(
  mediaBytes: Uint8Array,
  frames: DetectionFrame[],
): Promise<void> {
  await set(await hashHeader(mediaBytes), frames, store);
}

/** Nothing is detected in a file with no saved detections. */
export async function loadDetector(mediaBytes: Uint8Array): Promise<(tMs: number) => Detection[]> {
  const frames = await get<DetectionFrame[]>(await hashHeader(mediaBytes), store);
  return (tMs) => findNearestFrame(frames ?? [], tMs)?.detections ?? [];
}
