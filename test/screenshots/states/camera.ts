import { startRecording } from '../../e2e/support/app';
import {
  completeIntroduction,
  dismissNotices,
  pressButton,
  pressControl,
  runInApp,
  selectSimulatorOption,
  showWarningNotice,
  showWhitePicture,
  waitForAppTime,
  waitForCamera,
  waitForText,
} from '../support/actions';
import type { StateSequence } from '../support/screen-state';
import { discardRecording } from '../support/take-actions';

const cycleSelfTimer = pressButton(/^Self-timer/);
const TOGGLE_GLASS = [
  pressButton('Settings'),
  pressControl('switch', /Glass/),
  pressButton('Back'),
  waitForCamera,
];

export const CAMERA: StateSequence = {
  launchOptions: { scene: 'empty' },
  states: {
    starting: {
      setup: [
        completeIntroduction,
        runInApp(({ workflows }) => workflows.cameraSession.state.setState({ status: 'starting' })),
        waitForText('Starting camera'),
      ],
      teardown: [
        runInApp(({ workflows }) => workflows.cameraSession.state.setState({ status: 'running' })),
      ],
    },
    'nobody-detected': { setup: [waitForAppTime(1500)], isSetUpPerOrientation: true },
    'target-lost': {
      setup: [
        selectSimulatorOption('Scene', 'Two people standing'),
        waitForAppTime(1000),
        selectSimulatorOption('Scene', 'Nobody'),
        waitForAppTime(2500),
      ],
      isSetUpPerOrientation: true,
    },
    'upright-hint': { setup: [selectSimulatorOption('Scene', 'Two people standing')] },
    'lens-on-right': { setup: [], isLensOnRight: true },
    countdown: {
      setup: [cycleSelfTimer, cycleSelfTimer, cycleSelfTimer, pressButton('Record')],
      teardown: [pressButton('Cancel countdown'), cycleSelfTimer],
      isSetUpPerOrientation: true,
    },
    'storage-nearly-full': {
      setup: [selectSimulatorOption('Free space', '100 MB'), waitForText('Storage nearly full')],
      teardown: [selectSimulatorOption('Free space', '64 GB'), waitForCamera],
    },
    interrupted: {
      setup: [runInApp(({ services }) => services.camera.setCameraInterruption('phone_call'))],
      teardown: [runInApp(({ services }) => services.camera.setCameraInterruption(null))],
    },
    error: {
      setup: [
        runInApp(({ workflows }) => workflows.cameraSession.state.setState({ status: 'failed' })),
      ],
      teardown: [pressButton('Try again'), waitForCamera],
    },
    'recording-with-notice': {
      setup: [startRecording, showWarningNotice],
      teardown: [discardRecording, dismissNotices],
      isSetUpPerOrientation: true,
    },
    'glass-on': { setup: TOGGLE_GLASS },
    'glass-on-white-picture': { setup: [showWhitePicture] },
    'glass-off-white-picture': { setup: TOGGLE_GLASS },
  },
};
