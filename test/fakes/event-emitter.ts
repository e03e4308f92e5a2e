import type { EventSource } from '@capture-engine/contract';

import type { FakeProcess } from './fake-process';

type Payload<Listener> = Listener extends (...payload: infer Values) => void ? Values : never;

export interface EventEmitter<Events> {
  addListener: EventSource<Events>['addListener'];
  emit: <Name extends keyof Events>(eventName: Name, ...payload: Payload<Events[Name]>) => void;
}

export function createEventEmitter<Events>(process: FakeProcess): EventEmitter<Events> {
  const entries = new Set<{ eventName: keyof Events; listener: unknown }>();

  return {
    addListener(eventName, listener) {
      const entry = { eventName, listener };
      entries.add(entry);
      return { remove: () => entries.delete(entry) };
    },
    emit(eventName, ...payload) {
      for (const entry of [...entries]) {
        if (entry.eventName !== eventName || !process.isAlive()) continue;
        (entry.listener as (...values: unknown[]) => void)(...payload);
      }
    },
  };
}
