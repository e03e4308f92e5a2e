import type { Ownership, PurchaseOutcome, Purchases } from '@/services/purchases';

import { createEventEmitter } from './event-emitter';
import type { FakeDisk } from './fake-disk';
import type { FakeProcess } from './fake-process';
import type { FakePhone } from './phones/fake-phone';

const ACCOUNT_URI = 'file:///system/store/account';
const TRANSACTION_URI = 'file:///system/store/transaction';

type AccountOwnership = Exclude<Ownership, 'unknown'>;

export interface FakePurchases extends Purchases {
  /** The result of `buyPro` and `restorePro` while online. The default is `success`. */
  setOutcome(outcome: PurchaseOutcome): void;
  setOnline(isOnline: boolean): void;
  /** How long `buyPro` and `restorePro` take. The default is no time. */
  setResponseDelayMs(delayMs: number): void;
  /** Delivers an approval, a family grant or a revocation to the phone. */
  setOwnership(ownership: AccountOwnership): void;
  /** Changes the account alone; the phone learns of it through `restorePro`. */
  setAccountOwnership(ownership: AccountOwnership): void;
}

export function createFakePurchases(
  process: FakeProcess,
  disk: FakeDisk,
  { platform }: FakePhone,
): FakePurchases {
  const events = createEventEmitter<{ change(ownership: Ownership): void }>(process);
  const store = { outcome: 'success' as PurchaseOutcome, isOnline: true, responseDelayMs: 0 };
  const emptyOwnership = platform === 'ios' ? 'unknown' : 'not_owned';

  function saveOwnership(ownership: AccountOwnership): void {
    disk.writeFile(ACCOUNT_URI, ownership);
    disk.writeFile(TRANSACTION_URI, ownership);
  }

  async function requestOutcome(): Promise<PurchaseOutcome> {
    if (store.responseDelayMs > 0) await process.wait(store.responseDelayMs);
    return store.isOnline ? store.outcome : 'unreachable';
  }

  return {
    supportsFamilySharing: platform === 'ios',
    getPrice: () => Promise.resolve(store.isOnline ? '$19.99' : null),
    getOwnership: () =>
      Promise.resolve((disk.readText(TRANSACTION_URI) ?? emptyOwnership) as Ownership),
    async buyPro() {
      const outcome = await requestOutcome();
      if (outcome === 'success') await process.commitWrite('buy', () => saveOwnership('purchase'));
      return outcome;
    },
    async restorePro() {
      const outcome = await requestOutcome();
      if (outcome !== 'success' && outcome !== 'pending') return { outcome };
      const ownership = disk.readText(ACCOUNT_URI) as AccountOwnership | null;
      if (ownership) await process.commitWrite('restore', () => saveOwnership(ownership));
      return { outcome: 'success', ownership: ownership ?? emptyOwnership };
    },
    addOwnershipListener: (listener) => events.addListener('change', listener),

    setOutcome(outcome) {
      store.outcome = outcome;
    },
    setOnline(isOnline) {
      store.isOnline = isOnline;
    },
    setResponseDelayMs(delayMs) {
      store.responseDelayMs = delayMs;
    },
    setOwnership(ownership) {
      saveOwnership(ownership);
      events.emit('change', ownership);
    },
    setAccountOwnership: (ownership) => disk.writeFile(ACCOUNT_URI, ownership),
  };
}
