import {
  completeIntroduction,
  dismissNotices,
  pressButton,
  pressControl,
  selectSimulatorOption,
} from '../support/actions';
import type { StateSequence } from '../support/screen-state';
import {
  BLOCKED_VERTICAL,
  copyFirstTake,
  FAILED_VERTICAL,
  PROCESSING_VERTICAL,
  recordTake,
  reportPartialProgress,
} from '../support/take-actions';

export const LIBRARY: StateSequence = {
  states: {
    empty: {
      setup: [completeIntroduction, pressButton('Library')],
      teardown: [pressButton('Open camera')],
    },
    'status-chips': {
      setup: [
        recordTake(1000),
        dismissNotices,
        pressButton('Library'),
        copyFirstTake(
          PROCESSING_VERTICAL,
          FAILED_VERTICAL,
          { isWaitingForDrive: true },
          { status: 'recording' },
          BLOCKED_VERTICAL,
        ),
        reportPartialProgress,
      ],
    },
    selection: {
      setup: [pressButton('Select'), pressControl('checkbox', /9:41.AM/)],
      teardown: [pressButton('Done')],
    },
    'photos-banner': { setup: [selectSimulatorOption('Photos', 'denied')] },
  },
};
