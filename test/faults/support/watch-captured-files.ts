import type { FakeDisk } from '../../fakes/fake-disk';

/** Matches what the camera writes: a source, an inset, a RAW file or a timelapse still. */
const CAPTURED_URI_PATTERN = /^file:\/\/\/(drive\/|app\/takes\/[\d-]+\/(source|frames\/))/;
const TAKE_ID_PATTERN = /\d{8}(-\d{4}){3}-\d{12}/;

export interface CapturedFile {
  uri: string;
  takeId: string;
  sizeBytes: number;
}

/** Returns a function that lists each captured file that ever had contents, at its largest size. */
export function watchCapturedFiles(disk: FakeDisk): () => CapturedFile[] {
  const filesByUri = new Map<string, CapturedFile>();
  disk.addChangeListener((uri) => {
    const sizeBytes = CAPTURED_URI_PATTERN.test(uri) ? (disk.getSizeBytes(uri) ?? 0) : 0;
    if (sizeBytes <= (filesByUri.get(uri)?.sizeBytes ?? 0)) return;
    filesByUri.set(uri, { uri, takeId: TAKE_ID_PATTERN.exec(uri)?.[0] ?? '', sizeBytes });
  });
  return () => [...filesByUri.values()];
}
