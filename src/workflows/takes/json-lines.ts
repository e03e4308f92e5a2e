import { createTimeSlicer } from '@/lib/time-slicing';
import type { Files } from '@/services/files';

const READ_CHUNK_BYTE_COUNT = 32_768;
const WRITE_CHUNK_RECORD_COUNT = 250;

/**
 * Each record starts with a line break instead of ending with one, so that a record appended after
 * a crash never joins a truncated line.
 */
function encodeRecords(records: object[]): string {
  return records.map((record) => `\n${JSON.stringify(record)}`).join('');
}

/** Returns null for a blank or truncated line. */
function parseRecord(line: string): object | null {
  try {
    const value: unknown = JSON.parse(line);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

export function appendJsonLine(files: Files, path: string, record: object): Promise<void> {
  return files.appendText(path, encodeRecords([record]));
}

/** Creates or replaces the file. A crash leaves either the old or the new records. */
export async function writeJsonLines(
  files: Files,
  path: string,
  records: object[],
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  const partialPath = `${path}.partial`;
  await files.deletePath(partialPath);
  let startIndex = 0;
  do {
    if (slicer.isSliceOver()) await slicer.startNextSlice();
    const chunk = records.slice(startIndex, startIndex + WRITE_CHUNK_RECORD_COUNT);
    await files.appendText(partialPath, encodeRecords(chunk));
    startIndex += WRITE_CHUNK_RECORD_COUNT;
  } while (startIndex < records.length);
  await files.moveFile(partialPath, path);
}

/** Resolves with the complete records that pass `isEntry`, or with none when there is no file. */
export async function readJsonLines<Entry extends object>(
  files: Files,
  path: string,
  isEntry: (record: object) => record is Entry,
  signal?: AbortSignal,
): Promise<Entry[]> {
  const slicer = createTimeSlicer(signal);
  const decoder = new TextDecoder();
  const records: Entry[] = [];
  let partialLine = '';
  let isAtEnd = false;

  for (let byteOffset = 0; !isAtEnd; byteOffset += READ_CHUNK_BYTE_COUNT) {
    if (slicer.isSliceOver()) await slicer.startNextSlice();
    const bytes = await files.readBytes(path, byteOffset, READ_CHUNK_BYTE_COUNT);
    isAtEnd = bytes.length < READ_CHUNK_BYTE_COUNT;
    const lines = (partialLine + decoder.decode(bytes, { stream: !isAtEnd })).split('\n');
    partialLine = isAtEnd ? '' : (lines.pop() ?? '');
    for (const line of lines) {
      const record = parseRecord(line);
      if (record && isEntry(record)) records.push(record);
    }
  }
  return records;
}
