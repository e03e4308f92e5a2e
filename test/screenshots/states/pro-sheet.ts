import {
  completeIntroduction,
  dismissNotices,
  pressButton,
  runInApp,
  selectSimulatorOption,
  waitForText,
} from '../support/actions';
import type { StateSequence } from '../support/screen-state';

const buyPro = pressButton(/^Buy Pro/);

export const PRO_SHEET: StateSequence = {
  states: {
    offline: {
      setup: [
        runInApp(({ services }) => services.purchases.setOnline(false)),
        completeIntroduction,
        pressButton('Settings'),
        pressButton('Pro'),
        waitForText('Store unreachable'),
      ],
      teardown: [runInApp(({ services }) => services.purchases.setOnline(true))],
    },
    'price-loading': {
      setup: [
        runInApp(({ workflows }) =>
          workflows.entitlement.state.setState({ isPriceLoading: true, result: null }),
        ),
      ],
      teardown: [
        runInApp(({ workflows }) =>
          workflows.entitlement.state.setState({ isPriceLoading: false }),
        ),
      ],
    },
    ready: { setup: [pressButton('Try again'), waitForText('Buy Pro')] },
    failure: { setup: [selectSimulatorOption('Outcome', 'failed'), buyPro] },
    pending: { setup: [selectSimulatorOption('Outcome', 'pending'), buyPro] },
    purchasing: {
      setup: [runInApp(({ services }) => services.purchases.setResponseDelayMs(60_000)), buyPro],
    },
    slow: {
      setup: [waitForText('taking longer than usual')],
      teardown: [pressButton('Cancel')],
    },
    success: {
      setup: [
        runInApp(({ services }) => services.purchases.setResponseDelayMs(0)),
        selectSimulatorOption('Outcome', 'success'),
        buyPro,
        dismissNotices,
      ],
      teardown: [(page) => page.getByText('Pro is unlocked.').waitFor({ state: 'hidden' })],
    },
    'already-pro': { setup: [pressButton('Pro'), waitForText('You have Pro.')] },
  },
};
