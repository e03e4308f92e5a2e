import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { CropPath } from '@/domain/crop/crop-path';
import { useWorkflows } from '@/features/root/workflows-context';

/** Returns the take's planned crop path, or null until there is one. */
export function useCropPath(takeId: string): CropPath | null {
  const { processing } = useWorkflows();
  const revision = useStore(processing.state, (state) => state.cropPathRevisionByTakeId[takeId]);
  const [cropPath, setCropPath] = useState<CropPath | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void processing.loadCropPath(takeId).then((loadedPath) => {
      if (isCurrent) setCropPath(loadedPath);
    });
    return () => {
      isCurrent = false;
    };
  }, [processing, revision, takeId]);

  return cropPath;
}
