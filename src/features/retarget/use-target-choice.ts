import { useState } from 'react';

import { createPersonSelection } from '@/domain/tracking/playhead-frame';
import type { TargetSelection } from '@/domain/tracking/target-selection';
import type { VisiblePerson } from '@/domain/tracking/visible-person';
import type { Playback } from '@/features/playback/use-playback';
import { useServices } from '@/services/services-context';
import type { RetargetSession } from '@/workflows/retarget/retarget-session';
import type { NormalizedPoint } from '@capture-engine/contract';

export type SelectionScope = 'whole_clip' | 'from_here';

export interface TargetChoice {
  scope: SelectionScope;
  /** Applies to the next choice, and to the latest one while the playhead has not left it. */
  changeScope: (scope: SelectionScope) => void;
  selectPerson: (person: VisiblePerson) => void;
  selectObject: (point: NormalizedPoint) => void;
}

/** Turns touches at the playhead into the session's draft selections. */
export function useTargetChoice(session: RetargetSession, playback: Playback): TargetChoice {
  const { haptics } = useServices();
  const [scope, setScope] = useState<SelectionScope>('whole_clip');
  const [latestChoice, setLatestChoice] = useState<{
    playheadMs: number;
    selection: TargetSelection;
    earlierSelections: TargetSelection[];
  } | null>(null);

  const getPlayheadMs = (): number => Math.floor(playback.state.getState().tMs);
  const getStartMs = (forScope: SelectionScope): number =>
    forScope === 'whole_clip' ? 0 : getPlayheadMs();

  function addSelection(selection: TargetSelection): void {
    const earlierSelections = session.state.getState().draftSelections;
    haptics.playHaptic('tick');
    setLatestChoice({ playheadMs: getPlayheadMs(), selection, earlierSelections });
    void session.previewSelections([...earlierSelections, selection]);
  }

  return {
    scope,
    changeScope(nextScope) {
      setScope(nextScope);
      if (latestChoice?.playheadMs !== getPlayheadMs()) return;
      const selection = { ...latestChoice.selection, startMs: getStartMs(nextScope) };
      void session.previewSelections([...latestChoice.earlierSelections, selection]);
    },
    selectPerson({ id }) {
      const tracks = session.state.getState().preview?.tracks;
      const tap = { personId: id, tMs: getPlayheadMs(), startMs: getStartMs(scope) };
      const selection = tracks && createPersonSelection(tracks, tap);
      if (selection) addSelection(selection);
    },
    selectObject(point) {
      // The box is empty because only the analysis of the file finds the object's extent.
      const box = { ...point, width: 0, height: 0 };
      addSelection({
        kind: 'object',
        tMs: getPlayheadMs(),
        startMs: getStartMs(scope),
        box,
        appearance: null,
        point,
      });
    },
  };
}
