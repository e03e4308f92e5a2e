import type { TakeTracks } from './associate-detections';
import { matchObjectSelection, matchPersonSelection } from './match-selection';
import type { Observation } from './observation';
import { listAutomaticRuns, listSelectedRuns, type TargetRun } from './target-runs';
import type { Target, TargetSegment } from './target-segment';
import type { TargetSelection } from './target-selection';
import { findFirstInRange, sliceTimeRange, type TimeRange } from './time-series';

/** The range in which one selection applies; null stands for the automatic choice. */
interface SelectionRange extends TimeRange {
  selection: TargetSelection | null;
}

interface SelectedTarget {
  target: Target;
  observations: Observation[];
}

/** The time that the crop needs to reach a target, so it sets off this long before one appears. */
const ENTRANCE_LEAD_MS = 1500;

/**
 * Returns who is followed when, as consecutive segments that cover the take. `selections` are in
 * the order in which they were made, and each overrides the earlier ones from its `startMs`.
 */
export function* resolveTargets(
  tracks: TakeTracks,
  selections: readonly TargetSelection[],
): Generator<void, TargetSegment[]> {
  const segments: TargetSegment[] = [];
  const objectSelections = selections.filter(({ kind }) => kind === 'object');
  for (const { selection, ...selectionRange } of listSelectionRanges(selections)) {
    const selectionShot = selection && findShot(tracks.shots, selection.tMs);
    let selected: SelectedTarget | null = null;
    if (selectionShot && selection.kind === 'object') {
      const candidates = sliceTimeRange(tracks.objectObservations, selectionRange);
      selected = {
        target: { kind: 'object', id: objectSelections.indexOf(selection) + 1, isAutomatic: false },
        observations: yield* matchObjectSelection(selection, candidates, selectionShot),
      };
    } else if (selectionShot) {
      const person = matchPersonSelection(selection, tracks.people, selectionShot);
      selected = person && {
        target: { kind: 'person', id: person.id, isAutomatic: false },
        observations: person.observations,
      };
    }
    for (const shot of tracks.shots) {
      const range = {
        startMs: Math.max(shot.startMs, selectionRange.startMs),
        endMs: Math.min(shot.endMs, selectionRange.endMs),
      };
      if (range.startMs >= range.endMs) continue;
      let runs: TargetRun[] = [];
      if (selected && findFirstInRange(selected.observations, shot)) {
        runs = yield* listSelectedRuns(selected.target, selected.observations, range);
      } else if (shot !== selectionShot) {
        runs = yield* listAutomaticRuns(tracks.people, range);
      }
      segments.push(...coverRange(runs, range, shot));
    }
  }
  return segments;
}

export function findShot(shots: readonly TimeRange[], tMs: number): TimeRange | null {
  return shots.find((shot) => tMs < shot.endMs) ?? shots.at(-1) ?? null;
}

function listSelectionRanges(selections: readonly TargetSelection[]): SelectionRange[] {
  const ranges: SelectionRange[] = [];
  let endMs = Infinity;
  for (const selection of [...selections].reverse()) {
    if (selection.startMs < endMs) {
      ranges.unshift({ selection, startMs: selection.startMs, endMs });
      endMs = selection.startMs;
    }
  }
  return [{ selection: null, startMs: 0, endMs }, ...ranges];
}

function coverRange(runs: TargetRun[], range: TimeRange, shot: TimeRange): TargetSegment[] {
  const segments: TargetSegment[] = [];
  let startMs = range.startMs;
  function appendSegment(endMs: number, target: Target | null, observations: Observation[]): void {
    if (endMs <= startMs) return;
    segments.push({
      startMs,
      endMs,
      target,
      observations,
      startsWithCut: startMs === shot.startMs,
    });
    startMs = endMs;
  }
  for (const run of runs) {
    appendSegment(run.startMs - ENTRANCE_LEAD_MS, null, []);
    appendSegment(run.endMs, run.target, run.observations);
  }
  appendSegment(range.endMs, null, []);
  return segments;
}
