import type { Page } from '@playwright/test';

import type { LaunchOptions } from '../../../dev/simulator/launch-options';

export type Action = (page: Page) => Promise<unknown>;

export interface ScreenState {
  /** Lead here from the previous state of the sequence. */
  setup: Action[];
  /** Undo what the next state must not inherit. */
  teardown?: Action[];
  /** For a state that prevents a rotation, as a take does, or that does not survive one. */
  isSetUpPerOrientation?: boolean;
  /** Uses the other landscape rotation. */
  isLensOnRight?: boolean;
  /** Shortens the app by the height of a keyboard, which a browser does not show. */
  hasKeyboard?: boolean;
}

/** States that follow each other in one fresh install. */
export interface StateSequence {
  launchOptions?: Partial<LaunchOptions>;
  states: Record<string, ScreenState>;
}
