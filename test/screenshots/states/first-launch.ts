import {
  completeIntroduction,
  selectSimulatorOption,
  waitForCamera,
  waitForText,
} from '../support/actions';
import type { StateSequence } from '../support/screen-state';

export const FIRST_LAUNCH: StateSequence = {
  states: {
    introduction: { setup: [] },
    'camera-denied': {
      setup: [
        completeIntroduction,
        selectSimulatorOption('Camera', 'denied'),
        waitForText('Camera access is off'),
      ],
      teardown: [selectSimulatorOption('Camera', 'granted'), waitForCamera],
    },
    'microphone-denied': {
      setup: [selectSimulatorOption('Microphone', 'denied'), waitForText('Muted')],
      teardown: [selectSimulatorOption('Microphone', 'granted')],
    },
    'photos-denied': {
      setup: [selectSimulatorOption('Photos', 'denied'), waitForText('Photos access is off')],
    },
  },
};
