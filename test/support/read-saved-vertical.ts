import { sampleKeyframes } from '@/domain/render-plan/keyframes';

import type { FakeServices } from '../fakes/create-fake-services';
import { pressButton } from './press-button';
import { readVideo } from './read-media';

/** Saves the vertical from Clip review, and reads the copy that reached the photo library. */
export async function readSavedVertical(services: FakeServices) {
  await pressButton('Save vertical to Photos');
  const asset = services.photoLibrary.listAssets().at(-1);
  const video = asset && readVideo(services, asset.uri);
  const layer = video?.plan?.layers[0];
  if (!video || !layer) throw new Error('The latest photo library asset is not a rendered video');
  return { video, getCrop: (tMs: number) => sampleKeyframes(layer.keyframeValues, tMs).sourceRect };
}
