import { expect } from '@playwright/test';

import { getButton } from './support/app';
import { test } from './support/fixtures';
import { addScripts, dragBy } from './support/scripts';

test.use({ viewport: { width: 480, height: 852 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/scripts');
  await expect(page.getByText('No scripts yet')).toBeVisible();
  await addScripts(page, { First: 'One', Second: 'Two', Third: 'Three' });
});

test('a long swipe deletes a script, and Undo restores it at its index', async ({ page }) => {
  const cards = page.getByRole('button', { name: /^Edit / });

  await dragBy(getButton(page, 'Edit Second'), { deltaX: -220 });
  await expect(cards).toHaveText([/First/, /Third/]);

  await getButton(page, 'Undo').click();
  await expect(cards).toHaveText([/First/, /Second/, /Third/]);
});

test('a short swipe reveals the delete button', async ({ page }) => {
  await dragBy(getButton(page, 'Edit First'), { deltaX: -110 });

  await page.getByTestId('delete-script').first().click();

  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText([/Second/, /Third/]);
});

test('dragging a handle reorders the scripts', async ({ page }) => {
  await dragBy(page.getByTestId('drag-handle').first(), { deltaY: 290, holdMs: 1000 });

  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText([
    /Second/,
    /Third/,
    /First/,
  ]);
});
