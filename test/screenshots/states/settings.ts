import { grantPro } from '../../e2e/support/app';
import {
  completeIntroduction,
  dismissNotices,
  pressButton,
  pressControl,
  waitForText,
} from '../support/actions';
import type { StateSequence } from '../support/screen-state';

export const SETTINGS: StateSequence = {
  states: {
    free: { setup: [completeIntroduction, pressButton('Settings')] },
    pro: { setup: [grantPro] },
    'conflicting-option': {
      setup: [pressControl('switch', '10-bit HDR'), pressControl('radio', 'H.264')],
      teardown: [dismissNotices],
    },
    picker: { setup: [pressButton('ProRes')], teardown: [pressButton('Close')] },
    'restore-result': {
      setup: [
        pressButton('Restore purchase'),
        waitForText('Purchase restored'),
        (page) =>
          page
            .getByText('Purchase restored')
            .evaluate((text) => text.scrollIntoView({ block: 'center' })),
      ],
      isSetUpPerOrientation: true,
    },
  },
};

export const SETTINGS_ON_OLD_PHONE: StateSequence = {
  launchOptions: { phone: 'old' },
  states: { 'unsupported-option': { setup: [completeIntroduction, pressButton('Settings')] } },
};
