import path from 'node:path';

import { CAMERA } from './states/camera';
import { DIALS, SCOPES } from './states/dials-and-scopes';
import { FIRST_LAUNCH } from './states/first-launch';
import { LIBRARY } from './states/library';
import { MODES } from './states/modes';
import { PRO_SHEET } from './states/pro-sheet';
import { REVIEW } from './states/review';
import { SCRIPTS } from './states/scripts';
import { SETTINGS, SETTINGS_ON_OLD_PHONE } from './states/settings';
import { STOP_REASONS } from './states/stop-reasons';
import { TELEPROMPTER } from './states/teleprompter';
import { captureState, launchApp, skipState } from './support/capture-state';
import { test } from '../e2e/support/fixtures';

const SEQUENCES = {
  'first-launch': FIRST_LAUNCH,
  camera: CAMERA,
  modes: MODES,
  'stop-reasons': STOP_REASONS,
  dials: DIALS,
  scopes: SCOPES,
  teleprompter: TELEPROMPTER,
  scripts: SCRIPTS,
  review: REVIEW,
  library: LIBRARY,
  settings: SETTINGS,
  'settings-old-phone': SETTINGS_ON_OLD_PHONE,
  'pro-sheet': PRO_SHEET,
};

const { outputDirectory, nameFilters } = JSON.parse(process.env.SCREENSHOT_OPTIONS!) as {
  outputDirectory: string;
  nameFilters: string[];
};

for (const [sequenceName, { launchOptions, states }] of Object.entries(SEQUENCES)) {
  const isSelected = (stateName: string) =>
    nameFilters.length === 0 ||
    nameFilters.some((filter) => `${sequenceName}/${stateName}`.includes(filter));
  const stateCount = Object.keys(states).findLastIndex(isSelected) + 1;
  if (stateCount === 0) continue;

  test(sequenceName, async ({ page }) => {
    await launchApp(page, launchOptions);
    for (const [stateName, state] of Object.entries(states).slice(0, stateCount)) {
      const pathPrefix = path.join(outputDirectory, sequenceName, stateName);
      await test.step(stateName, () =>
        isSelected(stateName) ? captureState(page, state, pathPrefix) : skipState(page, state),
      );
    }
  });
}
