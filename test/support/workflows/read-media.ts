import type { FakeServices } from '../../fakes/create-fake-services';
import { readExistingFile } from '../../fakes/fake-disk';
import {
  decodeDescriptor,
  decodeVideo,
  type VideoDescriptor,
} from '../../fakes/media/media-descriptor';

/** Returns what the video at `uri` contains, including the plan that it was rendered from. */
export function readVideo({ disk }: FakeServices, uri: string): VideoDescriptor {
  return decodeVideo(readExistingFile(disk, uri));
}

function readSavedMedia({ photoLibrary, disk }: FakeServices) {
  return photoLibrary.listAssets().map(({ uri }) => decodeDescriptor(readExistingFile(disk, uri)));
}

/** Returns the photos in the photo library, oldest first. */
export function readSavedPhotos(services: FakeServices) {
  return readSavedMedia(services).filter((media) => media.type === 'image');
}

/** Returns the video that was last added to the photo library. */
export function readSavedVideo(services: FakeServices) {
  const video = readSavedMedia(services).findLast((media) => media.type === 'video');
  if (!video) throw new Error('The photo library has no video');
  return video;
}
