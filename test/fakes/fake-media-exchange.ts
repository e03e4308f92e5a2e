import type { PhotoLibrary, PickedVideo, Sharing, VideoPicker } from '@/services/media-exchange';

import { type FakeDisk, readExistingFile } from './fake-disk';
import type { FakePermission } from './fake-permission';
import type { FakeProcess } from './fake-process';
import { runAsync } from './run-async';

const PHOTO_LIBRARY_URI = 'file:///photos/';

export interface FakePhotoLibrary extends PhotoLibrary, Omit<FakePermission, keyof PhotoLibrary> {
  /** Oldest first. `uri` names the library's own copy on the disk. */
  listAssets(): { id: string; uri: string }[];
}

export interface FakeVideoPicker extends VideoPicker {
  /** The user's next choice. Without one, the user cancels. */
  setNextVideo(bytes: Uint8Array, extension?: string): void;
}

export interface FakeSharing extends Sharing {
  sharedUris: string[];
}

export function createFakePhotoLibrary(
  process: FakeProcess,
  disk: FakeDisk,
  permission: FakePermission,
): FakePhotoLibrary {
  const listAssets = () =>
    disk
      .listUris(PHOTO_LIBRARY_URI)
      .map((uri) => ({ id: uri.slice(PHOTO_LIBRARY_URI.length, uri.lastIndexOf('/')), uri }));

  return {
    ...permission,
    listAssets,
    async saveAsset(uri) {
      if (!permission.isGranted()) throw new Error('saveAsset requires permission=granted');
      const assetId = `asset-${listAssets().length + 1}`;
      const assetUri = PHOTO_LIBRARY_URI + assetId + uri.slice(uri.lastIndexOf('/'));
      await process.commitWrite(`save ${uri} to the photo library`, () => {
        disk.writeFile(assetUri, readExistingFile(disk, uri));
      });
      return assetId;
    },
  };
}

export function createFakeVideoPicker(disk: FakeDisk): FakeVideoPicker {
  let nextVideo: PickedVideo | null = null;

  return {
    setNextVideo(bytes, extension = 'mov') {
      nextVideo = { uri: `file:///cache/picked.${extension}`, extension };
      disk.writeFile(nextVideo.uri, bytes);
    },
    pickVideo() {
      const pickedVideo = nextVideo;
      nextVideo = null;
      return Promise.resolve(pickedVideo);
    },
  };
}

export function createFakeSharing(disk: FakeDisk): FakeSharing {
  const sharedUris: string[] = [];

  return {
    sharedUris,
    shareFile: (uri) =>
      runAsync(() => {
        readExistingFile(disk, uri);
        sharedUris.push(uri);
      }),
  };
}
