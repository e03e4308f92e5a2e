import type { Take } from '@/domain/take/take';

type SavedCopies = Pick<
  Take,
  'mode' | 'photoLibraryId' | 'verticalPath' | 'verticalPhotoLibraryId'
>;

/** An imported video is a copy of one in Photos. */
function hasUnsavedOriginal(take: SavedCopies): boolean {
  return take.mode !== 'imported' && take.photoLibraryId === null;
}

function hasUnsavedVertical(take: SavedCopies): boolean {
  return take.verticalPath !== null && take.verticalPhotoLibraryId === null;
}

function describeSingleDeletion(take: SavedCopies): string {
  if (hasUnsavedOriginal(take)) {
    return 'This is the only copy of the original. It can’t be recovered.';
  }
  return hasUnsavedVertical(take)
    ? 'The original stays in Photos. This is the only copy of the vertical.'
    : 'Copies in Photos are kept.';
}

/** Describes what deleting `takes` removes permanently. */
export function describeDeletion(takes: SavedCopies[]): string {
  const [firstTake] = takes;
  if (firstTake && takes.length === 1) return describeSingleDeletion(firstTake);

  const unsavedCount = takes.filter(
    (take) => hasUnsavedOriginal(take) || hasUnsavedVertical(take),
  ).length;
  return unsavedCount === 0
    ? 'Copies in Photos are kept.'
    : `For ${unsavedCount} of them, this is the only copy of the original or the vertical. Copies in Photos are kept.`;
}
