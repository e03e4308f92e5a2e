import type { GetObjectUrl } from './object-urls';
import type { FakeSharing, FakeVideoPicker } from '../../test/fakes/fake-media-exchange';
import { chooseVideo } from '../media/choose-video';

export function createFileInputPicker(fakePicker: FakeVideoPicker): FakeVideoPicker {
  return {
    ...fakePicker,
    async pickVideo() {
      const video = await chooseVideo();
      if (!video) return null;
      fakePicker.setNextVideo(video.bytes, /\.([a-z\d]+)$/.exec(video.name.toLowerCase())?.[1]);
      return fakePicker.pickVideo();
    },
  };
}

export function createDownloadSharing(
  fakeSharing: FakeSharing,
  getObjectUrl: GetObjectUrl,
): FakeSharing {
  return {
    ...fakeSharing,
    async shareFile(uri) {
      await fakeSharing.shareFile(uri);
      const link = document.createElement('a');
      link.href = getObjectUrl(uri);
      link.download = uri.slice(uri.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
