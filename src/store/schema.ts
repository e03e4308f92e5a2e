import type { CellSchema } from 'tinybase/store';

import type { Script } from '@/domain/script-text/script';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { Take } from '@/domain/take/take';
import { TAKES_DIRECTORY } from '@/domain/take/take-paths';

import type { DatabaseSchema } from './persistence/database-schema';

/** The id of the only row of `settings` and of `entitlement`. */
export const SINGLE_ROW_ID = 'current';

const STRING = { type: 'string', default: '' } as const;
const NUMBER = { type: 'number', default: 0 } as const;
const BOOLEAN = { type: 'boolean', default: false } as const;
const NULLABLE_STRING = { type: 'string', allowNull: true, default: null } as const;
const NULLABLE_NUMBER = { type: 'number', allowNull: true, default: null } as const;

type RowSchema<Fields> = Record<Exclude<keyof Fields, 'id'>, CellSchema>;
type NullableSettings = {
  [Key in keyof Settings as null extends Settings[Key] ? Key : never]: Settings[Key];
};

const NULLABLE_SETTINGS_CELLS: RowSchema<NullableSettings> = {
  resolution: NULLABLE_STRING,
  timelapseIntervalMs: NULLABLE_NUMBER,
  driveBookmark: NULLABLE_STRING,
  driveName: NULLABLE_STRING,
  audioInputId: NULLABLE_STRING,
  activeScriptId: NULLABLE_STRING,
};

/** A setting that cannot be null has the type of its default. */
const SETTINGS_CELLS = {
  ...Object.fromEntries(
    Object.entries<unknown>({ ...DEFAULT_SETTINGS }).map(([key, value]) => [
      key,
      { type: typeof value, default: value } as CellSchema,
    ]),
  ),
  ...NULLABLE_SETTINGS_CELLS,
};

/** `title` and `body` are stored escaped; see `escapeText`. */
const SCRIPT_CELLS: RowSchema<Script> = {
  title: STRING,
  body: STRING,
  sortIndex: NUMBER,
  updatedAt: NUMBER,
  lastSpeedWpm: NUMBER,
};

const TAKE_CELLS: RowSchema<Take> = {
  mode: STRING,
  createdAt: NUMBER,
  durationSec: NUMBER,
  capturedDurationMs: NUMBER,
  width: NUMBER,
  height: NUMBER,
  resolution: STRING,
  fps: NUMBER,
  codec: STRING,
  colorProfile: STRING,
  logGamut: NULLABLE_STRING,
  stabilization: STRING,
  storage: STRING,
  driveBookmark: NULLABLE_STRING,
  sourcePath: STRING,
  rawPath: NULLABLE_STRING,
  reactionClipPath: NULLABLE_STRING,
  isSourceFinalized: BOOLEAN,
  renderedPath: NULLABLE_STRING,
  verticalPath: NULLABLE_STRING,
  thumbnailPath: NULLABLE_STRING,
  thumbnailCropCenterX: NULLABLE_NUMBER,
  sizeBytes: NUMBER,
  photoLibraryId: NULLABLE_STRING,
  verticalPhotoLibraryId: NULLABLE_STRING,
  isAutoSavePending: BOOLEAN,
  isVerticalAutoSavePending: BOOLEAN,
  status: STRING,
  isOriginalReady: BOOLEAN,
  verticalStatus: STRING,
  renderedSelectionCount: NULLABLE_NUMBER,
  isWaitingForDrive: BOOLEAN,
  areDetectionsComplete: BOOLEAN,
  crashCount: NUMBER,
  followCounted: BOOLEAN,
  hasFollowedVertical: BOOLEAN,
  errorMessage: NULLABLE_STRING,
};

/** Included in device backups. */
export const PREFERENCES_SCHEMA: DatabaseSchema = {
  path: 'preferences.db',
  tables: {
    settings: SETTINGS_CELLS,
    entitlement: { isPro: BOOLEAN, source: STRING, verifiedAt: NULLABLE_NUMBER },
    scripts: SCRIPT_CELLS,
  },
  migrations: [],
};

/** Excluded from device backups, like the media that it lists. */
export const LIBRARY_SCHEMA: DatabaseSchema = {
  path: `${TAKES_DIRECTORY}/library.db`,
  tables: {
    takes: TAKE_CELLS,
    // The row id is the local date.
    followQuota: { used: NUMBER, takeId: NULLABLE_STRING },
    // The row id is that of a deleted take whose files may still exist.
    pendingDeletions: { driveBookmark: NULLABLE_STRING, sourcePath: STRING },
  },
  migrations: [],
};
