import type { FakeServices } from '../fakes/create-fake-services';
import { readExistingFile } from '../fakes/fake-disk';
import { decodeVideo, type VideoDescriptor } from '../fakes/media/media-descriptor';

/** Returns what the video at `uri` contains, including the plan that it was rendered from. */
export function readVideo({ disk }: FakeServices, uri: string): VideoDescriptor {
  return decodeVideo(readExistingFile(disk, uri));
}
