/**
 * Files in the app's private directory. A `path` is relative to that directory, which can move when
 * the app is updated. Functions that write create missing parent directories.
 */
export interface Files {
  /** The container that this platform's recorder and renderer write. */
  videoExtension: 'mov' | 'mp4';
  /** Returns the URI that native modules and media views accept. It is never stored. */
  getUri(path: string): string;
  /** Resolves with null when there is no such file. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Resolves with the names of the entries, or with none when there is no such directory. */
  listDirectory(path: string): Promise<string[]>;
  createDirectory(path: string): Promise<void>;
  /** Resolves with up to `byteCount` bytes; fewer at the end, and none when there is no such file. */
  readBytes(path: string, byteOffset: number, byteCount: number): Promise<Uint8Array>;
  /** Resolves with null when there is no such file. */
  readText(path: string): Promise<string | null>;
  /** Creates or replaces the file. A crash leaves either the old or the new contents. */
  writeFile(path: string, contents: string | Uint8Array): Promise<void>;
  /** Creates the file when it is missing. Calls take effect in order. */
  appendText(path: string, text: string): Promise<void>;
  /** Replaces any file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Takes ownership of the temporary copy that `VideoPicker` returned. */
  importFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a whole directory; succeeds when it is already missing. */
  deletePath(path: string): Promise<void>;
}
