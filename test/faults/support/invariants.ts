import type { Take } from '@/domain/take/take';

import type { CapturedFile } from './watch-captured-files';
import { DRIVE_DIRECTORY_URI } from '../../fakes/fake-disk';
import type { RecorderApp } from '../../support/workflows/launch-recorder';

export function listTakes(app: RecorderApp): Take[] {
  return app
    .getTakeIds()
    .sort()
    .flatMap((takeId) => app.getTake(takeId) ?? []);
}

/** A take is charged to one date when it has `followCounted`, and otherwise to none. */
export function listQuotaViolations(app: RecorderApp): string[] {
  const quotaRows = Object.values(app.store.library.tables.getTable('followQuota'));
  return listTakes(app).flatMap(({ id, followCounted }) => {
    const chargeCount = quotaRows.filter(({ used, takeId }) => used && takeId === id).length;
    if (chargeCount === Number(followCounted)) return [];
    return [`takeId=${id} has chargeCount=${chargeCount} and followCounted=${followCounted}`];
  });
}

function listMediaViolations(
  app: RecorderApp,
  { uri, takeId, sizeBytes }: CapturedFile,
  deletedTakeIds: string[],
): string[] {
  const take = app.getTake(takeId);
  const { disk } = app.services;
  if (!take && !deletedTakeIds.includes(takeId)) return [`takeId=${takeId} has no row`];
  if (!take) {
    return [...disk.listUris(app.services.files.getUri('')), ...disk.listUris(DRIVE_DIRECTORY_URI)]
      .filter((remainingUri) => remainingUri.includes(takeId))
      .map((remainingUri) => `uri=${remainingUri} remains after its take was deleted`);
  }
  const isEncodedStill = uri.includes('/frames/') && take.renderedPath !== null;
  if (isEncodedStill || disk.getSizeBytes(uri) === sizeBytes) return [];
  return [`uri=${uri} is missing or truncated`];
}

function listStateViolations({ services }: RecorderApp, take: Take): string[] {
  const assetIds = services.photoLibrary.listAssets().map(({ id }) => id);
  const isWritten = (path: string | null) =>
    path === null || Boolean(services.disk.getSizeBytes(services.files.getUri(path)));
  const conditions = {
    isReady: take.status === 'ready' && take.isOriginalReady && !take.isWaitingForDrive,
    isVerticalSettled: ['none', 'ready', 'blocked'].includes(take.verticalStatus),
    hasOutputFiles: [take.renderedPath, take.verticalPath, take.thumbnailPath].every(isWritten),
    hasSavedAssets: [take.photoLibraryId, take.verticalPhotoLibraryId].every(
      (assetId) => assetId === null || assetIds.includes(assetId),
    ),
    hasVerticalForCharge: !take.followCounted || take.hasFollowedVertical,
  };
  return Object.entries(conditions)
    .filter(([, isMet]) => !isMet)
    .map(([name]) => `${name} is false for take=${JSON.stringify(take)}`);
}

/** Returns what is lost, unfinished or wrongly charged once the app has no more work to do. */
export function listViolations(
  app: RecorderApp,
  capturedFiles: CapturedFile[],
  deletedTakeIds: string[],
): string[] {
  // The app cannot read the size of a file on a drive, so it keeps an empty one as unreadable.
  const isEmptyDriveTake = ({ id, storage, status }: Take) =>
    storage === 'external' &&
    status === 'failed' &&
    !capturedFiles.some(({ takeId }) => takeId === id);
  return [
    ...capturedFiles.flatMap((file) => listMediaViolations(app, file, deletedTakeIds)),
    ...listTakes(app)
      .filter((take) => !isEmptyDriveTake(take))
      .flatMap((take) => listStateViolations(app, take)),
    ...listQuotaViolations(app),
  ];
}
