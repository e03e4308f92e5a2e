import type { Files } from '@/services/files';

import { APP_DIRECTORY_URI, type FakeDisk, readExistingFile } from './fake-disk';
import type { FakeProcess } from './fake-process';

export function getAppUri(path: string): string {
  return APP_DIRECTORY_URI + path;
}

function getDirectoryUri(path: string): string {
  return getAppUri(path).replace(/\/?$/, '/');
}

export function createFakeFiles(
  process: FakeProcess,
  disk: FakeDisk,
  videoExtension: Files['videoExtension'],
): Files {
  function importFile(sourceUri: string, destinationPath: string): Promise<void> {
    return process.commitWrite(`move ${sourceUri} to ${destinationPath}`, () => {
      const bytes = readExistingFile(disk, sourceUri);
      disk.deleteFile(sourceUri);
      disk.writeFile(getAppUri(destinationPath), bytes);
    });
  }

  return {
    videoExtension,
    getUri: getAppUri,
    getSizeBytes: (path) => Promise.resolve(disk.getSizeBytes(getAppUri(path))),
    listDirectory(path) {
      const directoryUri = getDirectoryUri(path);
      const names = disk
        .listUris(directoryUri)
        .map((uri) => uri.slice(directoryUri.length).replace(/\/.*/, ''))
        .filter((name) => name !== '');
      return Promise.resolve([...new Set(names)]);
    },
    createDirectory: (path) =>
      process.commitWrite(`create ${path}`, () => disk.writeFile(getDirectoryUri(path), '')),
    readBytes(path, byteOffset, byteCount) {
      const bytes = disk.readFile(getAppUri(path)) ?? new Uint8Array();
      return Promise.resolve(bytes.slice(byteOffset, byteOffset + byteCount));
    },
    readText: (path) => Promise.resolve(disk.readText(getAppUri(path))),
    writeFile: (path, contents) =>
      process.commitWrite(`write ${path}`, () => disk.writeFile(getAppUri(path), contents)),
    appendText: (path, text) =>
      process.commitWrite(`append ${path}`, () => disk.appendFile(getAppUri(path), text)),
    moveFile: (sourcePath, destinationPath) => importFile(getAppUri(sourcePath), destinationPath),
    importFile,
    async deletePath(path) {
      // A directory is deleted entry by entry, so a kill can leave part of it.
      for (const uri of [...disk.listUris(getDirectoryUri(path)), getAppUri(path)]) {
        if (disk.getSizeBytes(uri) === null) continue;
        await process.commitWrite(`delete ${uri}`, () => disk.deleteFile(uri));
      }
    },
  };
}
