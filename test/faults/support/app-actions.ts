import { createRetargetSession } from '@/workflows/retarget/retarget-session';

import { createVideoFile } from '../../fakes/media/media-descriptor';
import { type Scene, twoStandingScene } from '../../fakes/scenes';
import type { RecorderApp } from '../../support/workflows/launch-recorder';

/** The person on the right of `twoStandingScene`. */
export const oneStandingScene: Scene = (tMs) => twoStandingScene(tMs).slice(0, 1);

/** Lengthens the running take without simulating its frames, which would dominate the test's time. */
export async function skipCaptureTime(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs);
  await jest.advanceTimersByTimeAsync(100);
}

export async function chooseReactionClip(app: RecorderApp): Promise<void> {
  app.services.videoPicker.setNextVideo(createVideoFile());
  await app.reactionClips.chooseClip();
}

/** Follows the person of `oneStandingScene` through the whole take. */
export async function retargetTake(app: RecorderApp, takeId: string): Promise<void> {
  const take = app.getTake(takeId);
  if (!take) throw new Error(`takeId=${takeId} has no row`);
  const session = createRetargetSession(app, take);
  await session.previewSelections(
    oneStandingScene(0).map(({ box }) => ({
      kind: 'person',
      tMs: 300,
      startMs: 0,
      box,
      appearance: null,
      point: null,
    })),
  );
  await session.saveSelections();
}
