import { ErrorCode } from 'expo-iap';

import type { PurchaseOutcome } from '@/services/purchases';

const DISCONNECTED_CODES = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
];

/** On iOS an offline product query or restore has a general code, not `NetworkError`. */
const UNREACHABLE_CODES = [
  ...DISCONNECTED_CODES,
  ErrorCode.NetworkError,
  ErrorCode.QueryProduct,
  ErrorCode.RemoteError,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.SyncError,
];

function hasErrorCode(error: unknown, codes: ErrorCode[]): boolean {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && codes.includes(error.code as ErrorCode);
}

export function isDisconnectedError(error: unknown): boolean {
  return hasErrorCode(error, DISCONNECTED_CODES);
}

export function classifyStoreError(error: unknown): 'cancelled' | 'unreachable' | 'failed' {
  if (hasErrorCode(error, [ErrorCode.UserCancelled])) return 'cancelled';
  return hasErrorCode(error, UNREACHABLE_CODES) ? 'unreachable' : 'failed';
}

export function classifyPurchaseError(error: unknown): PurchaseOutcome {
  if (hasErrorCode(error, [ErrorCode.AlreadyOwned])) return 'success';
  if (hasErrorCode(error, [ErrorCode.DeferredPayment, ErrorCode.Pending])) return 'pending';
  return classifyStoreError(error);
}
