import type { StorageDestination } from '@/domain/take/take';
import type { StorageEvents, StorageModule } from '@capture-engine/contract';

import { createEngineError } from './engine-error';
import { createEventEmitter } from './event-emitter';
import { DRIVE_DIRECTORY_URI, type FakeDisk, readExistingFile } from './fake-disk';
import type { FakeProcess } from './fake-process';
import { runAsync } from './run-async';

export const FAKE_DRIVE = { bookmark: 'drive-bookmark', name: 'Portable SSD' };
/** The settings after the user has picked `FAKE_DRIVE`. */
export const DRIVE_SETTINGS = {
  destination: 'external',
  driveBookmark: FAKE_DRIVE.bookmark,
  driveName: FAKE_DRIVE.name,
} as const;

export interface FakeStorage extends StorageModule {
  /** `pickDirectory` chooses the drive while it is connected, and is cancelled otherwise. */
  connectDrive(): void;
  disconnectDrive(): void;
  /** Free space stays at this value; writes do not reduce it. */
  setFreeBytes(freeBytes: number, destination?: StorageDestination): void;
  /** Of the volume that holds `uri`. */
  getFreeBytes(uri: string): number;
  /** False for a file on the drive while it is disconnected. */
  isReachable(uri: string): boolean;
  backupExclusionUris: string[];
}

export function isOnDrive(uri: string): boolean {
  return uri.startsWith(DRIVE_DIRECTORY_URI);
}

export function createFakeStorage(process: FakeProcess, disk: FakeDisk): FakeStorage {
  const { addListener, emit } = createEventEmitter<StorageEvents>(process);
  const freeBytesByDestination = { internal: 64e9, external: 900e9 };
  const backupExclusionUris: string[] = [];
  let isDriveConnected = false;

  const isConnected = (bookmark: string) => isDriveConnected && bookmark === FAKE_DRIVE.bookmark;

  function setDriveConnected(isNowConnected: boolean): void {
    isDriveConnected = isNowConnected;
    emit('onStorageVolumeChange');
  }

  function getDriveUri(bookmark: string, fileName: string): string {
    if (isConnected(bookmark)) return DRIVE_DIRECTORY_URI + fileName;
    throw createEngineError('ERR_DRIVE_UNAVAILABLE', `bookmark=${bookmark} is not connected`);
  }

  return {
    addListener,
    pickDirectory: () => Promise.resolve(isDriveConnected ? FAKE_DRIVE : null),
    getStorageVolumeStatus: (bookmark) =>
      runAsync(() => {
        const { internal, external } = freeBytesByDestination;
        if (bookmark === null) return { isConnected: true, freeBytes: internal };
        if (isConnected(bookmark)) return { isConnected: true, freeBytes: external };
        return { isConnected: false, freeBytes: 0 };
      }),
    resolveFileUri: (bookmark, fileName, access) =>
      runAsync(() => {
        const uri = getDriveUri(bookmark, fileName);
        if (access === 'read') readExistingFile(disk, uri);
        return uri;
      }),
    deleteExternalFile: (bookmark, fileName) =>
      process.commitWrite(`delete ${fileName} from the drive`, () => {
        disk.deleteFile(getDriveUri(bookmark, fileName));
      }),
    excludeFromBackup(directoryUri) {
      backupExclusionUris.push(directoryUri);
      return Promise.resolve();
    },

    backupExclusionUris,
    connectDrive: () => setDriveConnected(true),
    disconnectDrive: () => setDriveConnected(false),
    setFreeBytes(freeBytes, destination = 'internal') {
      freeBytesByDestination[destination] = freeBytes;
    },
    getFreeBytes: (uri) => freeBytesByDestination[isOnDrive(uri) ? 'external' : 'internal'],
    isReachable: (uri) => isDriveConnected || !isOnDrive(uri),
  };
}
