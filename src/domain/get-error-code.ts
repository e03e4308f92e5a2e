import type { EngineErrorCode } from '@capture-engine/contract';

/** Returns the `code` of a rejection from a native module, or null for any other error. */
export function getErrorCode(error: unknown): EngineErrorCode | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? (error.code as EngineErrorCode) : null;
}
