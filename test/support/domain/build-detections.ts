import { type FollowInput, type FollowPlan, planFollow } from '@/domain/crop/plan-follow';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import type { Detection, DetectionFrame } from '@capture-engine/contract';

import { runGenerator } from './run-generator';

export const HD_FRAME_SIZE = { width: 1920, height: 1080 };

function buildAppearance(red: number, green: number, blue: number): number[] {
  return Array.from({ length: 8 }, () => [red, green, blue]).flat();
}

export const RED = buildAppearance(200, 40, 40);
export const BLUE = buildAppearance(40, 60, 190);

function buildDetection(centerX: number, detection: Omit<Detection, 'x'>): Detection {
  return { x: centerX - detection.width / 2, ...detection };
}

export function buildBody(centerX: number, overrides: Partial<Detection> = {}): Detection {
  const size = { y: 0.2, width: 0.12, height: 0.6 };
  return buildDetection(centerX, { kind: 'body', ...size, confidence: 0.8, ...overrides });
}

export function buildFace(centerX: number, overrides: Partial<Detection> = {}): Detection {
  const size = { y: 0.22, width: 0.04, height: 0.08 };
  return buildDetection(centerX, { kind: 'face', ...size, confidence: 0.8, ...overrides });
}

export function buildObject(centerX: number, overrides: Partial<Detection> = {}): Detection {
  const size = { y: 0.6, width: 0.08, height: 0.14 };
  return buildDetection(centerX, { kind: 'object', ...size, confidence: 0.8, ...overrides });
}

/** Returns the detections at a time in seconds; `false` stands for someone who is not detected. */
type DetectionScene = (timeSec: number) => (Detection | false)[];

export function buildFrames(durationSec: number, scene: DetectionScene): DetectionFrame[] {
  return Array.from({ length: Math.round(durationSec * 10) }, (_, index) => ({
    tMs: index * 100,
    detections: scene(index / 10).filter((detection) => detection !== false),
  }));
}

export function buildSelection(tMs: number, detection: Detection, startMs = tMs): TargetSelection {
  const { x, y, width, height, appearance = null } = detection;
  const kind = detection.kind === 'object' ? 'object' : 'person';
  return { kind, tMs, startMs, box: { x, y, width, height }, appearance, point: null };
}

export function buildFollowInput(durationSec: number, scene: DetectionScene): FollowInput {
  return {
    frames: buildFrames(durationSec, scene),
    selections: [],
    cutTimesMs: [],
    durationMs: durationSec * 1000,
    frameSize: HD_FRAME_SIZE,
  };
}

export function planScene(
  durationSec: number,
  scene: DetectionScene,
  overrides: Partial<FollowInput> = {},
): FollowPlan {
  return runGenerator(planFollow({ ...buildFollowInput(durationSec, scene), ...overrides }));
}
