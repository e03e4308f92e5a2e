import type { Subscription } from '@capture-engine/contract';

/** The store's status of the Pro product. `unknown` is an empty or failed, so inconclusive, query. */
export type Ownership = 'purchase' | 'family' | 'not_owned' | 'unknown';

export type PurchaseOutcome = 'success' | 'pending' | 'cancelled' | 'failed' | 'unreachable';

export type RestoreResult =
  | { outcome: 'success'; ownership: Ownership }
  | { outcome: 'cancelled' | 'failed' | 'unreachable' };

/** The one-time Pro product in the platform's store. No function rejects. */
export interface Purchases {
  supportsFamilySharing: boolean;
  /** Resolves with the localized price, or with null when the store is unreachable. */
  getPrice(): Promise<string | null>;
  /** Reads the store's local transactions with no prompt. */
  getOwnership(): Promise<Ownership>;
  buyPro(): Promise<PurchaseOutcome>;
  restorePro(): Promise<RestoreResult>;
  /** Reports approvals of pending purchases, family grants and revocations. */
  addOwnershipListener(listener: (ownership: Ownership) => void): Subscription;
}
