import type { Take } from '@/domain/take/take';

/** What the recorder runs after any countdown. It returns the recorder to idle, and never rejects. */
export interface Capture {
  startCapture: (take: Take) => Promise<void>;
  stopCapture: () => Promise<void>;
}
