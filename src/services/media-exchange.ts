import type { PermissionStatus } from '@capture-engine/contract';

/** Add-only access: the app can neither read nor delete anything in the photo library. */
export interface PhotoLibrary {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Copies a photo or video into the library, and resolves with the id of the new asset. */
  saveAsset(uri: string): Promise<string>;
}

export interface PickedVideo {
  /** A temporary copy; see `Files.importFile`. */
  uri: string;
  /** Lowercase ASCII letters and digits, with no dot. */
  extension: string;
}

export interface VideoPicker {
  /** Shows the system picker; resolves with null when the user cancels. */
  pickVideo(): Promise<PickedVideo | null>;
}

export interface Sharing {
  /** Shows the system share sheet for a file. */
  shareFile(uri: string): Promise<void>;
}
