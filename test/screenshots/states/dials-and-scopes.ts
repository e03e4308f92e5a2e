import { grantPro } from '../../e2e/support/app';
import { dragBy } from '../../e2e/support/scripts';
import {
  completeIntroduction,
  pressButton,
  pressControl,
  selectMode,
  showWhitePicture,
} from '../support/actions';
import type { Action, StateSequence } from '../support/screen-state';

function dragDial(deltaX: number): Action {
  return (page) => dragBy(page.getByRole('slider'), { deltaX });
}

function toggleScope(name: string): Action[] {
  return [
    pressButton('Scopes'),
    pressControl('switch', name),
    (page) => page.getByLabel('Close scopes').click({ position: { x: 1, y: 1 } }),
  ];
}

export const DIALS: StateSequence = {
  states: {
    'shutter-automatic': {
      setup: [completeIntroduction, grantPro, selectMode('Video'), pressButton('Shutter')],
    },
    'shutter-manual': {
      setup: [pressControl('radio', 'Degrees'), dragDial(-32)],
      teardown: [pressButton('Automatic')],
    },
    'iso-automatic': { setup: [pressButton('ISO')] },
    'iso-manual': { setup: [dragDial(-32)], teardown: [pressButton('Automatic')] },
    'white-balance-automatic': { setup: [pressButton('White balance')] },
    'white-balance-manual': { setup: [dragDial(-64)], teardown: [pressButton('Automatic')] },
    'focus-automatic': { setup: [pressButton('Focus')] },
    'focus-manual': {
      setup: [dragDial(-32)],
      teardown: [pressButton('Automatic'), pressButton('Done')],
    },
    'long-shutter': {
      setup: [selectMode('Photo'), pressButton('Shutter'), dragDial(-300), dragDial(-300)],
      teardown: [pressButton('Done')],
    },
    'long-exposure': {
      setup: [pressButton('Take photo')],
      teardown: [pressButton('Cancel exposure')],
      isSetUpPerOrientation: true,
    },
  },
};

export const SCOPES: StateSequence = {
  states: {
    peaking: {
      setup: [completeIntroduction, grantPro, selectMode('Video'), ...toggleScope('Focus peaking')],
      teardown: toggleScope('Focus peaking'),
    },
    zebras: { setup: toggleScope('Zebras'), teardown: toggleScope('Zebras') },
    histogram: { setup: toggleScope('Histogram') },
    grid: { setup: [pressButton('Grid')] },
    level: { setup: [pressButton('Level')] },
    'white-picture': { setup: [showWhitePicture, pressButton('Shutter')] },
    menu: { setup: [pressButton('Done'), pressButton('Scopes')] },
  },
};
