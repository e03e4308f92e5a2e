import type { Subscription } from '@capture-engine/contract';

/** Returns one subscription that removes all of `subscriptions`, in order. */
export function combineSubscriptions(...subscriptions: Subscription[]): Subscription {
  return {
    remove() {
      for (const subscription of subscriptions) subscription.remove();
    },
  };
}
