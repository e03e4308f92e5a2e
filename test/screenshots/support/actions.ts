import type { Page } from '@playwright/test';

import type { Action } from './screen-state';
import { getButton } from '../../e2e/support/app';

type Role = Parameters<Page['getByRole']>[0];

export function pressControl(role: Role, name: string | RegExp): Action {
  return async (page) => {
    await page.getByRole(role, { name, exact: true }).last().click();
    // A phone has no hover state.
    await page.mouse.move(0, 0);
  };
}

export function pressButton(name: string | RegExp): Action {
  return pressControl('button', name);
}

export function waitForText(text: string | RegExp): Action {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function waitForAppTime(durationMs: number): Action {
  return (page) =>
    page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), durationMs);
}

/** `callback` runs in the page, so it cannot use the variables around it. */
export function runInApp(callback: (dev: Window['dev']) => unknown): Action {
  return async (page) => (await page.evaluateHandle(() => window.dev)).evaluate(callback);
}

/** Chooses an option in the simulator's panel, which a phone-sized window hides. */
export function selectSimulatorOption(label: string, option: string): Action {
  return (page) =>
    page.locator('#panel').getByLabel(label, { exact: true }).selectOption(option, { force: true });
}

export const waitForCamera: Action = (page) =>
  page.getByRole('button', { name: /^(Record|Take photo)$/, disabled: false }).waitFor();

export const completeIntroduction: Action = async (page) => {
  await getButton(page, 'Continue').click();
  await waitForCamera(page);
};

export function selectMode(name: string): Action {
  return async (page) => {
    await pressControl('tab', name)(page);
    await page.getByRole('tab', { name, selected: true }).waitFor();
  };
}

export const dismissNotices = runInApp(({ workflows }) =>
  workflows.notices.state.setState({ queue: [] }),
);

export const showWarningNotice = runInApp(({ workflows }) =>
  workflows.notices.showNotice({ tone: 'warning', message: 'Less than a minute of storage left' }),
);

/** The worst case for the contrast of anything over the picture. */
export const showWhitePicture = runInApp(({ services: { feedPlayer } }) =>
  feedPlayer.setBackFeed({
    ...feedPlayer.getFeed('back'),
    createPainter: () => ({
      paintFrame(context) {
        context.fillStyle = 'white';
        context.fillRect(0, 0, context.canvas.width, context.canvas.height);
      },
    }),
  }),
);
