import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/lib/serial-queue';
import type { Files } from '@/services/files';

import { prepareFile, preparePartialFile, recoverReplacements, replaceFile } from './replace-file';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

/** Reports the result or exception of a synchronous native call as a promise. */
function runAsync<Result>(action: () => Result | Promise<Result>): Promise<Result> {
  return Promise.resolve().then(action);
}

async function readBytes(path: string, byteOffset: number, byteCount: number): Promise<Uint8Array> {
  const file = getFile(path);
  if (!file.exists) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    if (byteOffset >= (handle.size ?? 0)) return new Uint8Array();
    handle.offset = byteOffset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

// On iOS, `File.write` with `append` raises an uncatchable exception when the disk is full.
async function appendText(path: string, text: string): Promise<void> {
  const file = prepareFile(path);
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Append);
  try {
    await handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

async function writeFile(path: string, contents: string | Uint8Array): Promise<void> {
  const partialFile = preparePartialFile();
  await partialFile.write(contents);
  replaceFile(partialFile, path);
}

function deletePath(path: string): void {
  const file = getFile(path);
  const entry = file.exists ? file : getDirectory(path);
  if (entry.exists) entry.delete();
}

export function createFiles(): Files {
  recoverReplacements();
  const enqueueWrite = createSerialQueue();

  return {
    videoExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
    getUri: (path) => Paths.join(Paths.document, path),
    getSizeBytes: (path) =>
      runAsync(() => {
        const file = getFile(path);
        return file.exists ? file.size : null;
      }),
    listDirectory: (path) =>
      runAsync(() => {
        const directory = getDirectory(path);
        return directory.exists ? directory.list().map(({ name }) => name) : [];
      }),
    readBytes,
    readText: (path) =>
      runAsync(() => {
        const file = getFile(path);
        return file.exists ? file.text() : null;
      }),
    createDirectory: (path) =>
      enqueueWrite(() => getDirectory(path).create({ intermediates: true, idempotent: true })),
    writeFile: (path, contents) => enqueueWrite(() => writeFile(path, contents)),
    appendText: (path, text) => enqueueWrite(() => appendText(path, text)),
    moveFile: (sourcePath, destinationPath) =>
      enqueueWrite(() => replaceFile(getFile(sourcePath), destinationPath)),
    async importFile(sourceUri, destinationPath) {
      // A move out of the cache can be a long copy, so it stays outside the queue.
      const partialFile = preparePartialFile();
      await new File(sourceUri).move(partialFile);
      await enqueueWrite(() => replaceFile(partialFile, destinationPath));
    },
    deletePath: (path) => enqueueWrite(() => deletePath(path)),
  };
}
