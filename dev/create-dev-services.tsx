import type { Services } from '@/services/services';

import { SCENE_FEEDS } from './camera/drawn-feeds';
import { createFeedPlayer, type FeedPlayer } from './camera/feed-player';
import { createMediaBackend } from './create-media-backend';
import type { LaunchOptions } from './simulator/launch-options';
import { mountScreen } from './simulator/mount-screen';
import { createDownloadSharing, createFileInputPicker } from './storage/media-exchange';
import { createObjectUrlCache, type GetObjectUrl } from './storage/object-urls';
import { loadPersistentDisk } from './storage/persistent-disk';
import { CameraPreview } from './views/camera-preview';
import { StillImage, VideoPlayer } from './views/media-views';
import { SafeAreaProvider } from './views/safe-area-provider';
import { createFakeServices, type FakeServices } from '../test/fakes/create-fake-services';
import { PHONES } from '../test/fakes/phones/phones';

type Views = Pick<Services, 'CameraPreview' | 'VideoPlayer' | 'StillImage' | 'SafeAreaProvider'>;

export interface DevServices extends Omit<FakeServices, keyof Views>, Views {
  feedPlayer: FeedPlayer;
  getObjectUrl: GetObjectUrl;
}

/** The test fakes, with real pictures, real media files and storage that outlives the page. */
export async function createDevServices(options: LaunchOptions): Promise<DevServices> {
  const disk = await loadPersistentDisk();
  const feedPlayer = createFeedPlayer(SCENE_FEEDS[options.scene]);
  const getObjectUrl = createObjectUrlCache(disk);
  const fakes = createFakeServices({
    disk,
    media: createMediaBackend(feedPlayer, disk),
    phone: PHONES[options.phone],
    permission: options.permission,
    orientation: options.orientation,
    timeMs: Date.now(),
  });
  const screenMetrics = mountScreen(fakes);

  return {
    ...fakes,
    feedPlayer,
    getObjectUrl,
    videoPicker: createFileInputPicker(fakes.videoPicker),
    sharing: createDownloadSharing(fakes.sharing, getObjectUrl),
    CameraPreview: (props) => (
      <CameraPreview
        {...props}
        camera={fakes.camera}
        feedPlayer={feedPlayer}
        getObjectUrl={getObjectUrl}
      />
    ),
    VideoPlayer: (props) => <VideoPlayer {...props} getObjectUrl={getObjectUrl} />,
    StillImage: (props) => <StillImage {...props} getObjectUrl={getObjectUrl} />,
    SafeAreaProvider: (props) => <SafeAreaProvider {...props} screenMetrics={screenMetrics} />,
  };
}
