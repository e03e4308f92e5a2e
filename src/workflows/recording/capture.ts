import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { Take } from '@/domain/take/take';

/** What the recorder runs after any countdown. It returns the recorder to idle, and never rejects. */
export interface Capture {
  startCapture: (take: Take, format: CaptureFormat) => Promise<void>;
  stopCapture: () => Promise<void>;
}
