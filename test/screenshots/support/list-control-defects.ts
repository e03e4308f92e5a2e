import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `#root [role=${role}]:visible`)
  .join(',');

/** Describes each displayed control that has no label or is too small for a thumb. */
export function listControlDefects(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls.flatMap(({ ariaHidden, ariaLabel, innerText, role, offsetWidth, offsetHeight }) => {
        const label = ariaLabel ?? innerText;
        if (label === '' && ariaHidden !== 'true') return [`role=${role} has no label`];
        const isTooSmall = Math.min(offsetWidth, offsetHeight) < minSize;
        return isTooSmall ? [`label=${label} measures ${offsetWidth}×${offsetHeight}`] : [];
      }),
    MIN_TARGET_SIZE,
  );
}
