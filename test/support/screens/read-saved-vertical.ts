import { getCenterX } from '@/domain/tracking/box-geometry';

import { pressButton } from './controls';
import type { FakeServices } from '../../fakes/create-fake-services';
import { sampleKeyframes } from '../../fakes/media/sample-keyframes';
import { readVideo } from '../workflows/read-media';

/** Saves the vertical from Clip review, and reads the copy that reached the photo library. */
export async function readSavedVertical(services: FakeServices) {
  await pressButton('Save vertical to Photos');
  const asset = services.photoLibrary.listAssets().at(-1);
  const video = asset && readVideo(services, asset.uri);
  const layer = video?.plan?.layers[0];
  if (!video || !layer) throw new Error('The latest photo library asset is not a rendered video');
  const getCrop = (tMs: number) => sampleKeyframes(layer.keyframeValues, tMs).sourceRect;
  return { video, getCrop, getCropCenterX: (tMs: number) => getCenterX(getCrop(tMs)) };
}
