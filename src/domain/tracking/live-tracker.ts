import { createLiveCrop } from '@/domain/crop/live-crop';
import type {
  Detection,
  DetectionFrame,
  ImageSize,
  NormalizedPoint,
  NormalizedRect,
} from '@capture-engine/contract';

import { readAppearance } from './appearance';
import { getCenterX, getCenterY } from './box-geometry';
import { createForwardTracker } from './forward-tracker';
import {
  chooseAutomaticTarget,
  getLatestObservation,
  updateLiveTarget,
  type LiveTarget,
} from './live-target';
import { createObjectValidator } from './object-validator';
import { readObservations } from './observation';
import { MAX_OCCLUSION_MS, TARGET_LOST_TIMEOUT_MS } from './target-segment';
import type { TargetSelection } from './target-selection';
import type { Track } from './track';
import { computeRing, RING_HOLD_MS, type VisiblePerson } from './visible-person';
import { isZoomJump } from './zoom-track';

export type LiveTrackingStatus = 'searching' | 'following' | 'lost';

export interface LiveTrackingFrame {
  /** In order of first appearance, and from left to right among those who appeared together. */
  people: VisiblePerson[];
  objectBox: NormalizedRect | null;
  /** A fraction of the frame width. */
  cropCenterX: number;
  status: LiveTrackingStatus;
}

/** Selections carry the times of the frames given to `trackFrame`. */
export interface LiveTracker {
  /**
   * `magnification` is that of the selected lens times its zoom factor. Ignores a frame whose time
   * is invalid or out of order, and those that directly follow a jump in `magnification`.
   */
  trackFrame(frame: DetectionFrame, magnification?: number): LiveTrackingFrame;
  /** Returns the latest frame, with any selection made since. */
  getFrame(): LiveTrackingFrame;
  /** Returns null, and changes nothing, when the person has gone. */
  selectPerson(id: number): TargetSelection | null;
  selectObject(detection: Detection, point: NormalizedPoint): TargetSelection;
  /** Returns the user's choice with its latest box, or null for an automatic target. */
  getCurrentSelection(): TargetSelection | null;
  /** For the start of a recording, whose automatic target is the largest person at that time. */
  reselectAutomaticTarget(): void;
  /** Forgets all people and the selection. For a camera switch. */
  resetTracks(): void;
}

/** A box that is seen only once gets no ring, so that false detections do not flash. */
const MIN_RING_OBSERVATION_COUNT = 2;
/** A frame that is older than this is not late: the capture clock has restarted. */
const MAX_FRAME_DELAY_MS = 1000;
/** The pause in tracking at a zoom jump, while frames can still show the previous view. */
const ZOOM_LATENCY_MS = 250;

export function createLiveTracker(frameSize: ImageSize): LiveTracker {
  let tracker = createForwardTracker(frameSize);
  let crop = createLiveCrop(frameSize);
  let tracks: Track[] = [];
  let target: LiveTarget | null = null;
  let latestMs: number | null = null;
  let latestMagnification: number | null = null;

  function getAgeMs({ tMs }: { tMs: number }): number {
    return (latestMs ?? tMs) - tMs;
  }

  function getStatus(): LiveTrackingStatus {
    if (!target) return 'searching';
    return getAgeMs(getLatestObservation(target)) > TARGET_LOST_TIMEOUT_MS ? 'lost' : 'following';
  }

  function isTargetOccluded(): boolean {
    if (!target) return false;
    const observation = getLatestObservation(target);
    return observation.occlusion > 0 && getAgeMs(observation) < MAX_OCCLUSION_MS;
  }

  function getFrame(): LiveTrackingFrame {
    const people = tracks
      .filter((track) => track.observationCount >= MIN_RING_OBSERVATION_COUNT)
      .filter((track) => getAgeMs(track.observation) <= RING_HOLD_MS)
      .map(({ id, observation }) => ({
        id,
        box: observation.box,
        ring: computeRing(observation, frameSize),
        isTarget: target?.kind === 'person' && target.track.id === id,
      }));
    const object = target?.kind === 'object' ? target.observation : null;
    const objectBox = object && getAgeMs(object) <= RING_HOLD_MS ? object.box : null;
    return { people, objectBox, cropCenterX: crop.getCenterX(), status: getStatus() };
  }

  function trackFrame(frame: DetectionFrame, magnification = 1): LiveTrackingFrame {
    if (!Number.isFinite(frame.tMs)) return getFrame();
    if (getAgeMs(frame) > MAX_FRAME_DELAY_MS) resetTracks();
    if (latestMs !== null && frame.tMs <= latestMs) return getFrame();
    const elapsedMs = -getAgeMs(frame);
    const zoomRatio = magnification / (latestMagnification ?? magnification);
    if (isZoomJump(zoomRatio)) {
      if (elapsedMs < ZOOM_LATENCY_MS) return getFrame();
      tracker.applyZoom(zoomRatio);
    }
    latestMs = frame.tMs;
    latestMagnification = magnification;
    tracks = tracker.trackFrame(frame);
    target &&= updateLiveTarget(target, tracks, frame);
    if (getStatus() !== 'following' && !isTargetOccluded()) reselectAutomaticTarget();
    const followedTarget = getStatus() === 'following' ? target : null;
    crop.advance(followedTarget && getLatestObservation(followedTarget), elapsedMs);
    return getFrame();
  }

  function setTarget(nextTarget: LiveTarget): void {
    target = nextTarget;
    crop.resetTargetVelocity();
  }

  function isAutomatic(): boolean {
    return !target || (target.kind === 'person' && target.isAutomatic);
  }

  function reselectAutomaticTarget(): void {
    const nextTarget = isAutomatic() ? chooseAutomaticTarget(tracks, latestMs ?? 0) : null;
    if (nextTarget) setTarget(nextTarget);
  }

  function selectPerson(id: number): TargetSelection | null {
    const track = tracks.find((candidate) => candidate.id === id);
    if (!track) return null;
    setTarget({ kind: 'person', isAutomatic: false, track, bystanders: [] });
    return getCurrentSelection();
  }

  function selectObject(detection: Detection, point: NormalizedPoint): TargetSelection {
    const tMs = latestMs ?? 0;
    const [observation] = readObservations({ tMs, detections: [detection] }, detection.kind);
    if (observation) {
      setTarget({ kind: 'object', observation, validator: createObjectValidator(observation) });
    }
    const box = observation?.box ?? { ...point, width: 0, height: 0 };
    const appearance = readAppearance(detection.appearance);
    return { kind: 'object', tMs, startMs: tMs, box, appearance, point };
  }

  function getCurrentSelection(): TargetSelection | null {
    if (!target || isAutomatic()) return null;
    const { tMs, box, appearance } = getLatestObservation(target);
    const common = { kind: target.kind, tMs, startMs: latestMs ?? tMs, box };
    return target.kind === 'person'
      ? { ...common, appearance: target.track.appearance?.map(Math.round) ?? null, point: null }
      : { ...common, appearance, point: { x: getCenterX(box), y: getCenterY(box) } };
  }

  function resetTracks(): void {
    tracker = createForwardTracker(frameSize);
    crop = createLiveCrop(frameSize);
    tracks = [];
    target = null;
    latestMs = null;
    latestMagnification = null;
  }

  return {
    trackFrame,
    getFrame,
    selectPerson,
    selectObject,
    getCurrentSelection,
    reselectAutomaticTarget,
    resetTracks,
  };
}
