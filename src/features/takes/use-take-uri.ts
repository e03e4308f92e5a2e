import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorCode } from '@/domain/get-error-code';
import type { Take, TakeVersion } from '@/domain/take/take';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';

export type TakeUriResult =
  { status: 'available'; uri: string } | { status: 'loading' | 'drive_absent' | 'missing' };

function getVersionPath(take: Take, version: TakeVersion): string | null {
  return version === 'vertical' ? take.verticalPath : (take.renderedPath ?? take.sourcePath);
}

/** Resolves the file of a take's version, and again whenever a drive is connected or removed. */
export function useTakeUri(take: Take, version: TakeVersion): TakeUriResult {
  const { storage } = useServices();
  const { takeActions } = useWorkflows();
  const path = getVersionPath(take, version);
  const [resolved, setResolved] = useState<{ path: string; result: TakeUriResult } | null>(null);

  const resolveUri = useEffectEvent((): Promise<TakeUriResult> =>
    takeActions.getTakeUri(take, version).then(
      (uri) => ({ status: 'available', uri }),
      (error: unknown) => ({
        status: getErrorCode(error) === 'ERR_DRIVE_UNAVAILABLE' ? 'drive_absent' : 'missing',
      }),
    ),
  );

  useEffect(() => {
    if (path === null) return;
    let isCurrent = true;
    const refreshUri = (): void => {
      void resolveUri().then((result) => {
        if (isCurrent) setResolved({ path, result });
      });
    };
    refreshUri();
    const subscription = storage.addListener('onStorageVolumeChange', refreshUri);
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [path, storage]);

  if (path === null) return { status: 'missing' };
  return resolved?.path === path ? resolved.result : { status: 'loading' };
}
