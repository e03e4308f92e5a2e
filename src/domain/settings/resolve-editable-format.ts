import { type CaptureFormat, getFormatKey } from '@/domain/capture-format/capture-format';
import type { CaptureRequest } from '@/domain/capture-format/capture-request';
import { type FormatValues, getFormatValues } from '@/domain/capture-format/format-values';
import { resolveCaptureFormat } from '@/domain/capture-format/resolve-capture-format';
import {
  createReasonFinder,
  type FindUnavailableReason,
} from '@/domain/capture-format/unavailable-reasons';
import type { CaptureMode } from '@/domain/take/take';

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
  const isRejected = (format: CaptureFormat): boolean =>
    rejectedFormatKeys.includes(getFormatKey(format));
  const modes: CaptureMode[] =
    storedRequest.mode === 'photo' ? ['video'] : [storedRequest.mode, 'video'];

  for (const mode of modes) {
    const request = { ...storedRequest, mode };
    const format = resolveCaptureFormat(request, isRejected);
    if (!format) continue;
    const findUnavailableReason = createReasonFinder(request, format.lens);
    return { request, format, values: getFormatValues(format), findUnavailableReason };
  }
  return null;
}
