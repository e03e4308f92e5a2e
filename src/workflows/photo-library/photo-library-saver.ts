import type { Take, TakeVersion } from '@/domain/take/take';
import type { Services } from '@/services/services';
import { resolveTakeUri } from '@/workflows/takes/take-media';
import type { TakeRepository } from '@/workflows/takes/take-repository';

export interface PhotoLibrarySaver {
  /**
   * Copies the file, and marks it as saved only when the photo library confirms. A call for a file
   * that is already being copied joins that copy.
   */
  saveVersion: (take: Take, version: TakeVersion) => Promise<void>;
}

interface PhotoLibrarySaverDependencies {
  services: Pick<Services, 'files' | 'storage' | 'photoLibrary'>;
  takeRepository: TakeRepository;
}

export function createPhotoLibrarySaver({
  services,
  takeRepository,
}: PhotoLibrarySaverDependencies): PhotoLibrarySaver {
  const activeCopies = new Map<string, Promise<void>>();

  async function copyVersion(take: Take, version: TakeVersion): Promise<void> {
    const uri = await resolveTakeUri(services, take, version);
    if (version === 'original' && take.rawPath !== null) {
      await services.photoLibrary.saveAsset(services.files.getUri(take.rawPath));
    }
    const assetId = await services.photoLibrary.saveAsset(uri);
    await takeRepository.saveTake(
      take.id,
      version === 'vertical'
        ? { verticalPhotoLibraryId: assetId, isVerticalAutoSavePending: false }
        : { photoLibraryId: assetId, isAutoSavePending: false },
    );
  }

  return {
    saveVersion(take, version) {
      const key = `${take.id}/${version}`;
      const copy =
        activeCopies.get(key) ?? copyVersion(take, version).finally(() => activeCopies.delete(key));
      activeCopies.set(key, copy);
      return copy;
    },
  };
}
