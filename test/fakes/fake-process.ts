import type { Subscription } from '@capture-engine/contract';

/** One run of the app. Once killed, its fakes emit no events and its writes never settle. */
export interface FakeProcess {
  isAlive(): boolean;
  kill(): void;
  /** Lets `writeCount` more durable writes complete, and kills the process at the next one. */
  killAfterWrites(writeCount: number): void;
  /** The durable writes of this process, oldest first. */
  writeLog: string[];
  /** Every durable write of every fake passes through here. */
  commitWrite(description: string, write: () => void): Promise<void>;
  /** Never resolves once the process is killed. */
  wait(durationMs: number): Promise<void>;
  startInterval(callback: () => void, intervalMs: number): Subscription;
}

export function createFakeProcess(): FakeProcess {
  let isAlive = true;
  let maxWriteCount = Infinity;
  const writeLog: string[] = [];

  return {
    writeLog,
    isAlive: () => isAlive,
    kill() {
      isAlive = false;
    },
    killAfterWrites(writeCount) {
      maxWriteCount = writeLog.length + writeCount;
    },
    commitWrite: (description, write) =>
      new Promise((resolve) => {
        if (writeLog.length >= maxWriteCount) isAlive = false;
        if (!isAlive) return;
        write();
        writeLog.push(description);
        resolve();
      }),
    wait: (durationMs) =>
      new Promise((resolve) => {
        setTimeout(() => {
          if (isAlive) resolve();
        }, durationMs);
      }),
    startInterval(callback, intervalMs) {
      const timer = setInterval(() => (isAlive ? callback() : clearInterval(timer)), intervalMs);
      return { remove: () => clearInterval(timer) };
    },
  };
}
