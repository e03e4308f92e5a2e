import { sampleCropPath } from '@/domain/crop/crop-path';
import { getCenterX, getCenterY } from '@/domain/tracking/box-geometry';

import { movingObjectScene } from '../../../test/fakes/scenes';
import { finishProcessing, launchRecorder } from '../../../test/support/workflows/launch-recorder';

const getBallBox = (tMs: number) => movingObjectScene(tMs)[0]!.box;

it('follows an object that was held while recording', async () => {
  const app = await launchRecorder({ scene: movingObjectScene });
  const takeId = await app.startRecording(1000);

  await app.liveTracking.selectObject({
    x: getCenterX(getBallBox(1000)),
    y: getCenterY(getBallBox(1000)),
  });
  await jest.advanceTimersByTimeAsync(5000);
  await app.stopRecording();
  await finishProcessing();

  const cropPath = await app.processing.loadCropPath(takeId);
  expect(sampleCropPath(cropPath!, 4500)).toBeCloseTo(getCenterX(getBallBox(4500)), 1);
});
