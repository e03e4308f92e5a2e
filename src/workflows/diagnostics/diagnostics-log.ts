import { getErrorCode } from '@/domain/get-error-code';
import type { Clock } from '@/services/system';

const MAX_ENTRY_COUNT = 100;

interface ErrorEntry {
  timeMs: number;
  operation: string;
  code: string | null;
  message: string;
}

export interface StageTiming {
  takeId: string;
  stage: string;
  durationMs: number;
}

/** Recent errors and processing times, kept in memory for "Share diagnostics". */
export interface DiagnosticsLog {
  logError: (operation: string, error: unknown) => void;
  logStageTiming: (timing: StageTiming) => void;
  getEntries: () => { errors: ErrorEntry[]; stageTimings: StageTiming[] };
}

function getErrorMessage(error: unknown): string {
  const hasMessage = typeof error === 'object' && error !== null && 'message' in error;
  return String(hasMessage ? error.message : error);
}

export function createDiagnosticsLog(clock: Clock): DiagnosticsLog {
  let errors: ErrorEntry[] = [];
  let stageTimings: StageTiming[] = [];

  return {
    logError(operation, error) {
      const entry = {
        timeMs: clock.getTimeMs(),
        operation,
        code: getErrorCode(error),
        message: getErrorMessage(error),
      };
      errors = [...errors, entry].slice(-MAX_ENTRY_COUNT);
    },
    logStageTiming(timing) {
      stageTimings = [...stageTimings, timing].slice(-MAX_ENTRY_COUNT);
    },
    getEntries: () => ({ errors, stageTimings }),
  };
}
