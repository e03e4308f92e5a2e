import { createStore, type StoreApi } from 'zustand/vanilla';

interface ProcessingState {
  /** 0 to 1, for each take in the queue. */
  progressByTakeId: Record<string, number>;
  /** Increases whenever `loadCropPath` has a new path for the take. */
  cropPathRevisionByTakeId: Record<string, number>;
  /** The condition for which renders wait, if any. */
  powerLimit: 'low_battery' | 'critical_heat' | null;
}

export type ProcessingStore = StoreApi<ProcessingState>;

export function createProcessingStore(): ProcessingStore {
  return createStore<ProcessingState>(() => ({
    progressByTakeId: {},
    cropPathRevisionByTakeId: {},
    powerLimit: null,
  }));
}

export function setProgress(state: ProcessingStore, takeId: string, progress: number): void {
  state.setState(({ progressByTakeId }) => ({
    progressByTakeId: { ...progressByTakeId, [takeId]: progress },
  }));
}

export function clearProgress(state: ProcessingStore, takeId: string): void {
  const entries = Object.entries(state.getState().progressByTakeId);
  state.setState({ progressByTakeId: Object.fromEntries(entries.filter(([id]) => id !== takeId)) });
}

export function incrementCropPathRevision(state: ProcessingStore, takeId: string): void {
  state.setState(({ cropPathRevisionByTakeId: revisions }) => ({
    cropPathRevisionByTakeId: { ...revisions, [takeId]: (revisions[takeId] ?? 0) + 1 },
  }));
}
