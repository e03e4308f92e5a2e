import { describeDeletion } from './describe-deletion';

const savedTake = {
  mode: 'follow' as const,
  photoLibraryId: 'asset-1',
  verticalPath: null,
  verticalPhotoLibraryId: null,
};
const unsavedTake = { ...savedTake, photoLibraryId: null };

it('warns when the original is not in Photos', () => {
  expect(describeDeletion([unsavedTake])).toContain('only copy of the original');
});

it('warns when only the vertical is not in Photos', () => {
  const take = { ...savedTake, verticalPath: 'vertical.mov' };

  expect(describeDeletion([take])).toContain('only copy of the vertical');
});

it('gives no warning when everything is in Photos', () => {
  expect(describeDeletion([savedTake, savedTake])).toBe('Copies in Photos are kept.');
});

it('counts the unsaved takes of a selection', () => {
  expect(describeDeletion([savedTake, unsavedTake, unsavedTake])).toContain('For 2 of them');
});

it('does not call an imported video the only copy', () => {
  expect(describeDeletion([{ ...unsavedTake, mode: 'imported' }])).toBe(
    'Copies in Photos are kept.',
  );
});
