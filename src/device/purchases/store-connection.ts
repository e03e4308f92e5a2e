import { createPurchaseError, ErrorCode, initConnection } from 'expo-iap';

import { isDisconnectedError } from './store-errors';

interface StoreConnection {
  /** Connects when needed. A request that finds the store disconnected is repeated once. */
  sendRequest: <Result>(request: () => Promise<Result>) => Promise<Result>;
}

async function connectToStore(): Promise<void> {
  if (await initConnection()) return;
  throw createPurchaseError({
    code: ErrorCode.InitConnection,
    message: 'initConnection returned false',
  });
}

export function createStoreConnection(): StoreConnection {
  let connection: Promise<void> | null = null;

  async function attemptRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    let isConnected = false;
    try {
      connection ??= connectToStore();
      await connection;
      isConnected = true;
      return await request();
    } catch (error) {
      if (!isConnected || isDisconnectedError(error)) connection = null;
      throw error;
    }
  }

  return {
    sendRequest: (request) =>
      attemptRequest(request).catch((error: unknown) => {
        if (isDisconnectedError(error)) return attemptRequest(request);
        throw error;
      }),
  };
}
