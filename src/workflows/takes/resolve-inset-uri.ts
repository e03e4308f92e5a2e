import type { Take } from '@/domain/take/take';
import { getInsetSourcePath } from '@/domain/take/take-paths';
import type { Services } from '@/services/services';

import { resolveSourceUri } from './take-media';

/** Resolves with the recording of a Dual take's second camera. */
export function resolveInsetUri(services: Services, take: Take): Promise<string> {
  return resolveSourceUri(services, { ...take, sourcePath: getInsetSourcePath(take.sourcePath) });
}
