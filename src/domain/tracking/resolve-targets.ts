import type { TakeTracks } from './associate-detections';
import { matchObjectSelection, matchPersonSelection } from './match-selection';
import type { Observation } from './observation';
import { listSelectionRanges } from './selection-ranges';
import { listAutomaticRuns, listSelectedRuns, type TargetRun } from './target-runs';
import type { Target, TargetSegment } from './target-segment';
import type { TargetSelection } from './target-selection';
import {
  findFirstInRange,
  findRangeAt,
  intersectRanges,
  sliceTimeRange,
  type TimeRange,
} from './time-series';

interface SelectedTarget {
  target: Target;
  observations: Observation[];
}

/** A gentle pan takes this long, so it starts this long before its target comes into view. */
const ENTRANCE_LEAD_MS = 3000;

/** Returns who is followed when, as consecutive segments that cover the take. */
export function* resolveTargets(
  tracks: TakeTracks,
  selections: readonly TargetSelection[],
): Generator<void, TargetSegment[]> {
  const segments: TargetSegment[] = [];
  const selectionRanges = listSelectionRanges(selections, tracks.shots.at(-1)?.endMs ?? 0);
  let objectCount = 0;
  for (const { selection, ...selectionRange } of selectionRanges) {
    const selectionShot = selection && findRangeAt(tracks.shots, selection.tMs);
    let selected: SelectedTarget | null = null;
    if (selectionShot && selection.kind === 'object') {
      const candidates = sliceTimeRange(tracks.objectObservations, selectionRange);
      selected = {
        target: { kind: 'object', id: ++objectCount, isAutomatic: false },
        observations: yield* matchObjectSelection(selection, candidates, selectionShot),
      };
    } else if (selectionShot) {
      const person = yield* matchPersonSelection(selection, tracks.people, selectionShot);
      selected = person && {
        target: { kind: 'person', id: person.id, isAutomatic: false },
        observations: person.observations,
      };
    }

    for (const shot of tracks.shots) {
      const range = intersectRanges(shot, selectionRange);
      if (range.startMs >= range.endMs) continue;
      let runs: TargetRun[] = [];
      if (selected && findFirstInRange(selected.observations, shot)) {
        runs = yield* listSelectedRuns(selected.target, selected.observations, range);
      } else if (shot !== selectionShot) {
        // There is no selection, or it was made on a camera that shows other people.
        runs = yield* listAutomaticRuns(tracks.people, range);
      }
      segments.push(...coverRange(runs, range, shot));
    }
  }
  return segments;
}

/** Turns `runs` into segments, and fills the rest of `range` with segments without a target. */
function coverRange(runs: TargetRun[], range: TimeRange, shot: TimeRange): TargetSegment[] {
  const segments: TargetSegment[] = [];
  let startMs = range.startMs;
  function appendSegment(endMs: number, target: Target | null, observations: Observation[]): void {
    if (endMs <= startMs) return;
    const startsWithCut = startMs === shot.startMs;
    segments.push({ startMs, endMs, target, observations, startsWithCut });
    startMs = endMs;
  }
  for (const run of runs) {
    appendSegment(run.startMs - ENTRANCE_LEAD_MS, null, []);
    appendSegment(run.endMs, run.target, run.observations);
  }
  appendSegment(range.endMs, null, []);
  return segments;
}
