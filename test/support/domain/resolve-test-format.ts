import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { resolveCaptureFormat } from '@/domain/capture-format/resolve-capture-format';

import { createCaptureRequest } from './create-capture-request';

/** Resolves the request that `createCaptureRequest` builds from the same arguments. */
export function resolveTestFormat(...args: Parameters<typeof createCaptureRequest>): CaptureFormat {
  const request = createCaptureRequest(...args);
  const format = resolveCaptureFormat(request);
  if (!format) throw new Error(`No format for mode=${request.mode}`);
  return format;
}
