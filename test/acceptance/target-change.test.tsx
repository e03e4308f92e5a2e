import { fireEvent, screen } from '@testing-library/react-native';

import { twoStandingScene } from '../fakes/scenes';
import { advanceTime } from '../support/advance-time';
import { pressButton } from '../support/press-button';
import { readSavedVertical } from '../support/read-saved-vertical';
import { FULL_PROCESSING_MS } from '../support/record-take';
import { renderApp } from '../support/render-app';

const FRAME_MS = 1000 / 30;

it('acceptance 4: a tap on the second ring at 5 s pans the vertical smoothly to that person', async () => {
  const { services } = await renderApp({ scene: twoStandingScene });

  await pressButton('Record');
  await advanceTime(5000);
  await fireEvent.press(screen.getByLabelText('Follow person 2', { includeHiddenElements: true }));
  await advanceTime(4000);
  await pressButton('Stop recording');
  await advanceTime(FULL_PROCESSING_MS);
  await pressButton('Last take');
  const { getCrop } = await readSavedVertical(services);

  const getCenterX = (tMs: number) => getCrop(tMs).x + getCrop(tMs).width / 2;
  expect(getCenterX(4800)).toBeCloseTo(0.25, 2);
  expect(getCenterX(5500)).toBeGreaterThan(0.3);
  expect(getCenterX(8500)).toBeCloseTo(0.75, 1);
  for (let tMs = 4800; tMs < 8500; tMs += FRAME_MS) {
    expect(Math.abs(getCenterX(tMs + FRAME_MS) - getCenterX(tMs))).toBeLessThan(0.02);
  }
});
