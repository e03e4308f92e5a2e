import type { Subscription } from '@capture-engine/contract';

/** Returns a function that acquires a lock, which lasts until every subscription is removed. */
export function createSharedLock(setLocked: (isLocked: boolean) => void): () => Subscription {
  const subscriptions = new Set<Subscription>();

  return () => {
    const subscription: Subscription = {
      remove() {
        subscriptions.delete(subscription);
        setLocked(subscriptions.size > 0);
      },
    };
    subscriptions.add(subscription);
    setLocked(true);
    return subscription;
  };
}
