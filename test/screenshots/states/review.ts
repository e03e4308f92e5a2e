import {
  completeIntroduction,
  dismissNotices,
  pressButton,
  pressControl,
  runInApp,
  selectMode,
  waitForAppTime,
  waitForText,
} from '../support/actions';
import type { StateSequence } from '../support/screen-state';
import {
  BLOCKED_VERTICAL,
  deleteTakes,
  FAILED_VERTICAL,
  PROCESSING_VERTICAL,
  recordTake,
  reportPartialProgress,
  updateFirstTake,
} from '../support/take-actions';

const exhaustQuota = runInApp(({ workflows }) => {
  const localDate = new Date().toLocaleDateString('sv');
  workflows.store.library.tables.setRow('followQuota', localDate, { used: 1, takeId: 'other' });
});

export const REVIEW: StateSequence = {
  launchOptions: { scene: 'twoCrossing' },
  states: {
    vertical: {
      setup: [
        completeIntroduction,
        recordTake(2000),
        dismissNotices,
        pressButton('Last take'),
        waitForAppTime(500),
      ],
    },
    saved: {
      setup: [pressButton('Save vertical to Photos'), waitForText('Saved to Photos')],
      teardown: [dismissNotices],
    },
    horizontal: {
      setup: [pressControl('radio', 'Horizontal'), waitForAppTime(500)],
      teardown: [pressControl('radio', 'Vertical')],
    },
    retarget: {
      setup: [pressButton('Retarget'), pressButton('Follow person 2'), waitForAppTime(1000)],
      teardown: [pressButton('Cancel')],
    },
    'delete-confirmation': { setup: [pressButton('Delete')], teardown: [pressButton('Cancel')] },
    processing: {
      setup: [updateFirstTake(PROCESSING_VERTICAL), reportPartialProgress, waitForAppTime(500)],
    },
    failed: { setup: [updateFirstTake(FAILED_VERTICAL)] },
    'quota-used': { setup: [exhaustQuota, updateFirstTake(BLOCKED_VERTICAL)] },
    'drive-missing': {
      setup: [updateFirstTake({ isWaitingForDrive: true })],
      teardown: [pressButton('Back'), deleteTakes],
    },
    photo: {
      setup: [
        selectMode('Photo'),
        pressButton('Take photo'),
        pressButton('Last take'),
        waitForText('Saved to Photos'),
      ],
    },
  },
};
