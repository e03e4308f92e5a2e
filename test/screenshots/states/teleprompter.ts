import { grantPro, startRecording } from '../../e2e/support/app';
import {
  completeIntroduction,
  dismissNotices,
  pressButton,
  pressControl,
  runInApp,
  selectSimulatorOption,
  showWarningNotice,
  waitForAppTime,
  waitForText,
} from '../support/actions';
import { addSampleScripts } from '../support/sample-scripts';
import type { StateSequence } from '../support/screen-state';
import { discardRecording } from '../support/take-actions';

const toggleOptions = pressButton('Teleprompter options');
const selectVoicePace = pressControl('radio', 'Voice');

export const TELEPROMPTER: StateSequence = {
  states: {
    'no-script': {
      setup: [
        completeIntroduction,
        grantPro,
        pressButton('Switch camera'),
        pressButton('Teleprompter'),
      ],
    },
    'no-script-with-dial': { setup: [pressButton('ISO')], teardown: [pressButton('Done')] },
    ready: { setup: [addSampleScripts] },
    options: { setup: [toggleOptions], teardown: [toggleOptions] },
    countdown: {
      setup: [pressButton('Rehearse')],
      teardown: [pressButton('End rehearsal')],
      isSetUpPerOrientation: true,
    },
    scrolling: { setup: [pressButton('Rehearse'), waitForText('Scrolling'), waitForAppTime(1500)] },
    paused: { setup: [pressButton('Pause')], teardown: [pressButton('End rehearsal')] },
    listening: {
      setup: [
        selectVoicePace,
        pressButton('Rehearse'),
        waitForText('Listening'),
        runInApp(({ services }) =>
          services.speechRecognizer.emitTranscript(
            'last year I filmed everything twice once wide and once',
          ),
        ),
        waitForAppTime(500),
      ],
    },
    finished: {
      setup: [
        runInApp(({ workflows: { teleprompter } }) =>
          teleprompter.seekTo(teleprompter.state.getState().script.text.length),
        ),
        waitForAppTime(500),
      ],
      teardown: [pressButton('Back to start'), pressButton('End rehearsal')],
    },
    'fallback-notice': {
      setup: [
        selectVoicePace,
        startRecording,
        waitForText('Listening'),
        runInApp(({ services }) => services.speechRecognizer.failRecognition()),
        waitForText('Using Fixed pace'),
      ],
      teardown: [discardRecording],
      isSetUpPerOrientation: true,
    },
    'recording-with-notice': {
      setup: [
        runInApp(({ workflows }) => workflows.teleprompter.dismissFallbackNotice()),
        startRecording,
        showWarningNotice,
      ],
      teardown: [discardRecording, dismissNotices],
      isSetUpPerOrientation: true,
    },
    'with-hints': {
      setup: [
        runInApp(({ workflows }) =>
          workflows.store.preferences.tables.setCell(
            'settings',
            'current',
            'isHistogramEnabled',
            true,
          ),
        ),
        selectSimulatorOption('Microphone', 'denied'),
        selectSimulatorOption('Photos', 'denied'),
        selectSimulatorOption('Free space', '100 MB'),
        waitForText('Storage nearly full'),
      ],
    },
    'with-hints-and-dial': { setup: [pressButton('ISO')], isLensOnRight: true },
  },
};
