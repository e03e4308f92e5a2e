import { getErrorCode } from '@/domain/get-error-code';
import type { Take } from '@/domain/take/take';
import { formatSize } from '@/domain/text/format-size';
import type { EngineErrorCode } from '@capture-engine/contract';

export class InsufficientSpaceError extends Error {
  readonly missingBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super(`requiredBytes=${requiredBytes} exceeds freeBytes=${freeBytes}`);
    this.missingBytes = requiredBytes - freeBytes;
  }
}

const MESSAGES_BY_CODE: Partial<Record<EngineErrorCode, string>> = {
  ERR_MEDIA_UNREADABLE: 'This recording can’t be read. Its file has been kept.',
  ERR_FILE_NOT_FOUND: 'This take’s file is missing.',
  ERR_STORAGE_FULL: 'Storage is full. Free up some space, then retry.',
};

/** Returns `Take.errorMessage` for an error that ended the take's processing. */
export function getFailureMessage(error: unknown, take: Take): string {
  if (error instanceof InsufficientSpaceError) {
    return `Not enough storage. Free up ${formatSize(error.missingBytes)}, then retry.`;
  }
  const code = getErrorCode(error);
  const generalMessage = take.isOriginalReady
    ? 'Couldn’t make the vertical. Your original is safe.'
    : 'Couldn’t finish this take. Its recording has been kept.';
  return (code && MESSAGES_BY_CODE[code]) ?? generalMessage;
}
