import { associateDetections } from './associate-detections';
import { createPersonSelection, getPlayheadFrame } from './playhead-frame';
import { resolveTargets } from './resolve-targets';
import type { TargetSelection } from './target-selection';
import {
  buildBody,
  buildFollowInput,
  buildObject,
  buildSelection,
} from '../../../test/support/domain/build-detections';
import { runGenerator } from '../../../test/support/domain/run-generator';

const input = buildFollowInput(10, (timeSec) => [
  buildBody(0.25),
  timeSec >= 4 && buildBody(0.75),
  buildObject(0.5),
]);
const tracks = runGenerator(associateDetections(input));

function getFrame(tMs: number, selections: TargetSelection[] = []) {
  return getPlayheadFrame(tracks, runGenerator(resolveTargets(tracks, selections)), tMs);
}

it('has a ring only for the people at the playhead', () => {
  expect(getFrame(2050).people).toMatchObject([{ id: 1, ring: { centerX: 0.25 } }]);
});

it('marks the person whose ring was tapped as the target', () => {
  const selection = createPersonSelection(tracks, { personId: 2, tMs: 6030, startMs: 6030 })!;

  expect(getFrame(6030, [selection]).people.map(({ isTarget }) => isTarget)).toEqual([false, true]);
});

it('makes no selection of a person who is not at the playhead', () => {
  expect(createPersonSelection(tracks, { personId: 2, tMs: 1000, startMs: 0 })).toBeNull();
});

it('has the box of a followed object', () => {
  expect(getFrame(3000, [buildSelection(0, buildObject(0.5))]).objectBox?.x).toBe(0.46);
});
