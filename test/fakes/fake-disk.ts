import type { Subscription } from '@capture-engine/contract';

import { createEngineError } from './engine-error';

export const APP_DIRECTORY_URI = 'file:///app/';
export const DRIVE_DIRECTORY_URI = 'file:///drive/';

/**
 * Everything that outlives the app's process, by URI: its files and databases, the external drive,
 * the photo library, permissions and the store account. An empty directory is an entry whose URI
 * ends with a slash.
 */
export interface FakeDisk {
  readFile(uri: string): Uint8Array | null;
  readText(uri: string): string | null;
  getSizeBytes(uri: string): number | null;
  writeFile(uri: string, contents: string | Uint8Array): void;
  appendFile(uri: string, contents: string | Uint8Array): void;
  deleteFile(uri: string): void;
  listUris(prefix: string): string[];
  addChangeListener(listener: (uri: string) => void): Subscription;
}

function encodeContents(contents: string | Uint8Array): Uint8Array {
  return typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  if (chunks.length === 1 && chunks[0]) return chunks[0];
  const bytes = new Uint8Array(countBytes(chunks));
  let byteOffset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, byteOffset);
    byteOffset += chunk.length;
  }
  return bytes;
}

export function createFakeDisk(initialEntries: Iterable<[string, Uint8Array]> = []): FakeDisk {
  // Appended chunks are joined on the next read, so a long recording takes linear time.
  const chunksByUri = new Map([...initialEntries].map(([uri, bytes]) => [uri, [bytes]]));
  const listeners = new Set<(uri: string) => void>();

  function setChunks(uri: string, chunks: Uint8Array[] | null): void {
    if (chunks) chunksByUri.set(uri, chunks);
    else chunksByUri.delete(uri);
    for (const listener of listeners) listener(uri);
  }

  function readFile(uri: string): Uint8Array | null {
    const chunks = chunksByUri.get(uri);
    if (!chunks) return null;
    const bytes = joinChunks(chunks);
    chunksByUri.set(uri, [bytes]);
    return bytes;
  }

  return {
    readFile,
    readText(uri) {
      const bytes = readFile(uri);
      return bytes && new TextDecoder().decode(bytes);
    },
    getSizeBytes(uri) {
      const chunks = chunksByUri.get(uri);
      return chunks ? countBytes(chunks) : null;
    },
    writeFile: (uri, contents) => setChunks(uri, [encodeContents(contents)]),
    appendFile(uri, contents) {
      const chunks = chunksByUri.get(uri) ?? [];
      chunks.push(encodeContents(contents));
      setChunks(uri, chunks);
    },
    deleteFile: (uri) => setChunks(uri, null),
    listUris: (prefix) => [...chunksByUri.keys()].filter((uri) => uri.startsWith(prefix)),
    addChangeListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

export function readExistingFile(disk: FakeDisk, uri: string): Uint8Array {
  const bytes = disk.readFile(uri);
  if (!bytes) throw createEngineError('ERR_FILE_NOT_FOUND', `uri=${uri} does not exist`);
  return bytes;
}
