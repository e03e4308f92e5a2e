import type { EngineError, EngineErrorCode } from '@capture-engine/contract';

export function createEngineError(code: EngineErrorCode, message: string): Error & EngineError {
  return Object.assign(new Error(message), { code });
}
