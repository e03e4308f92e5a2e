import type {
  CameraPosition,
  Detection,
  ImageSize,
  NormalizedRect,
  RenderPlan,
} from '@capture-engine/contract';

import type { VideoInfo } from './media-backend';
import { detectSubjects, emptyScene, type Scene } from '../scenes';

/** The part of a file from `fromMs` on that shows one scene through one camera. */
export interface Shot {
  fromMs: number;
  position: CameraPosition;
  sceneId: number;
  /** The scene's time minus the file's time. */
  sceneOffsetMs: number;
}

export interface VideoDescriptor extends VideoInfo {
  type: 'video';
  shots: Shot[];
  /** False for a recording that ended with no final write. */
  isFinalized: boolean;
  /** The plan of a rendered file. */
  plan: RenderPlan | null;
}

export interface ImageDescriptor extends ImageSize {
  type: 'image';
  shots: Shot[];
  /** The part of the source that a cropped photo shows. */
  cropRect: NormalizedRect | null;
}

/** A media file in tests: JSON lines, of which the last complete one describes the file. */
export type MediaDescriptor = VideoDescriptor | ImageDescriptor;

/** A scene is a function, so descriptors refer to it by its index here. */
const registeredScenes: Scene[] = [];

export function registerScene(scene: Scene): number {
  if (!registeredScenes.includes(scene)) registeredScenes.push(scene);
  return registeredScenes.indexOf(scene);
}

export function detectShots(shots: Shot[], tMs: number): Detection[] {
  const shot = shots.findLast(({ fromMs }) => fromMs <= tMs);
  const scene = shot && registeredScenes[shot.sceneId];
  return scene ? detectSubjects(scene(tMs + shot.sceneOffsetMs)) : [];
}

export function encodeDescriptor(descriptor: MediaDescriptor): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify(descriptor)}\n`);
}

/** Throws when `bytes` hold no complete descriptor. */
export function decodeDescriptor(bytes: Uint8Array): MediaDescriptor {
  const lastCompleteLine = new TextDecoder().decode(bytes).split('\n').at(-2) ?? '';
  return JSON.parse(lastCompleteLine) as MediaDescriptor;
}

export function decodeVideo(bytes: Uint8Array): VideoDescriptor {
  const descriptor = decodeDescriptor(bytes);
  if (descriptor.type === 'video' && descriptor.durationMs > 0) return descriptor;
  throw new Error('The file has no video frame');
}

/** Returns the bytes of a video of `scene`: by default 12 s of an empty scene in 1080p30. */
export function createVideoFile({
  scene = emptyScene,
  ...overrides
}: Partial<VideoDescriptor> & { scene?: Scene } = {}): Uint8Array {
  return encodeDescriptor({
    type: 'video',
    durationMs: 12_000,
    width: 1920,
    height: 1080,
    fps: 30,
    codec: 'hevc',
    colorProfile: 'sdr',
    logGamut: null,
    hasAudio: true,
    shots: [{ fromMs: 0, position: 'back', sceneId: registerScene(scene), sceneOffsetMs: 0 }],
    isFinalized: true,
    plan: null,
    ...overrides,
  });
}
