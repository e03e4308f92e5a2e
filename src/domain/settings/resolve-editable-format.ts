import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { CaptureRequest } from '@/domain/capture-format/capture-request';
import { type FormatValues, getFormatValues } from '@/domain/capture-format/format-values';
import { resolveFormatWithFallback } from '@/domain/capture-format/resolve-capture-format';
import {
  createReasonFinder,
  type FindUnavailableReason,
} from '@/domain/capture-format/unavailable-reasons';

/** The video format of the next take, as Settings shows and edits it. */
export interface EditableFormat {
  request: CaptureRequest;
  format: CaptureFormat;
  values: FormatValues;
  findUnavailableReason: FindUnavailableReason;
}

/** Describes Video while the stored mode is Photo or is unavailable. */
export function resolveEditableFormat(
  storedRequest: CaptureRequest,
  rejectedFormatKeys: string[],
): EditableFormat | null {
  const mode = storedRequest.mode === 'photo' ? 'video' : storedRequest.mode;
  const format = resolveFormatWithFallback({ ...storedRequest, mode }, rejectedFormatKeys);
  if (!format) return null;

  const request = { ...storedRequest, mode: format.mode };
  const findUnavailableReason = createReasonFinder(request, format.lens);
  return { request, format, values: getFormatValues(format), findUnavailableReason };
}
