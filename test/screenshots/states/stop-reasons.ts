import { startRecording } from '../../e2e/support/app';
import {
  completeIntroduction,
  dismissNotices,
  runInApp,
  selectMode,
  selectSimulatorOption,
  waitForAppTime,
  waitForCamera,
  waitForText,
} from '../support/actions';
import type { Action, StateSequence } from '../support/screen-state';
import { deleteTakes } from '../support/take-actions';

const RESET_CAMERA = [deleteTakes, dismissNotices, waitForCamera];
const endInterruption = runInApp(({ services }) => services.camera.setCameraInterruption(null));

function recordUntil(causeStop: Action): Action[] {
  return [
    startRecording,
    waitForAppTime(1100),
    causeStop,
    waitForText(/take saved up to|nothing was recorded/),
  ];
}

export const STOP_REASONS: StateSequence = {
  states: {
    backgrounded: {
      setup: [
        completeIntroduction,
        selectMode('Video'),
        ...recordUntil(
          runInApp(({ services: { appState } }) => {
            appState.setForeground(false);
            appState.setForeground(true);
          }),
        ),
      ],
      teardown: RESET_CAMERA,
    },
    'phone-call': {
      setup: recordUntil(
        runInApp(({ services }) => services.camera.setCameraInterruption('phone_call')),
      ),
      teardown: [endInterruption, ...RESET_CAMERA],
    },
    'camera-interrupted': {
      setup: recordUntil(
        runInApp(({ services }) => services.camera.setCameraInterruption('in_use_by_other_app')),
      ),
      teardown: [endInterruption, ...RESET_CAMERA],
    },
    'writer-failed': {
      setup: recordUntil(runInApp(({ services }) => services.camera.failWriter())),
      teardown: RESET_CAMERA,
    },
    'storage-full': {
      setup: recordUntil(selectSimulatorOption('Free space', '100 MB')),
      teardown: [selectSimulatorOption('Free space', '64 GB'), ...RESET_CAMERA],
    },
    'low-battery': {
      setup: recordUntil(runInApp(({ services }) => services.battery.setStatus({ level: 0.01 }))),
      teardown: [
        runInApp(({ services }) => services.battery.setStatus({ level: 1 })),
        ...RESET_CAMERA,
      ],
    },
    'critical-heat': {
      setup: recordUntil(selectSimulatorOption('Heat', 'critical')),
      teardown: [selectSimulatorOption('Heat', 'nominal'), ...RESET_CAMERA],
    },
    'drive-removed': {
      setup: [
        runInApp(({ services }) => services.storage.connectDrive()),
        runInApp(({ workflows }) => workflows.settingsEditor.pickDrive()),
        ...recordUntil(runInApp(({ services }) => services.storage.disconnectDrive())),
      ],
    },
  },
};
