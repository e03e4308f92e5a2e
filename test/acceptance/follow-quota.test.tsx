import { screen } from '@testing-library/react-native';

import { oneWalkerScene } from '../fakes/scenes';
import { pressButton } from '../support/press-button';
import { readSavedVertical } from '../support/read-saved-vertical';
import { recordTake } from '../support/record-take';
import { renderApp } from '../support/render-app';

it('acceptance 2: the first 15 s Follow take gets a vertical that keeps the walker in frame', async () => {
  const { services } = await renderApp({ scene: oneWalkerScene });

  await recordTake(15_000);
  await pressButton('Last take');
  const { video, getCrop } = await readSavedVertical(services);

  expect(video).toMatchObject({ width: 1080, height: 1920 });
  for (let tMs = 0; tMs <= 15_000; tMs += 250) {
    const { box } = oneWalkerScene(tMs)[0]!;
    const crop = getCrop(tMs);
    expect(box.x).toBeGreaterThanOrEqual(crop.x);
    expect(box.x + box.width).toBeLessThanOrEqual(crop.x + crop.width);
  }
});

it('acceptance 2: the first 15 s Follow take uses the daily quota', async () => {
  const { workflows } = await renderApp();
  expect(screen.getByText('1 free Follow left today')).toBeOnTheScreen();

  await recordTake(15_000);

  expect(screen.queryByText('1 free Follow left today')).not.toBeOnTheScreen();
  expect(Object.values(workflows.store.library.tables.getTable('followQuota'))).toMatchObject([
    { used: 1 },
  ]);
});

it('acceptance 2: the vertical of a second 15 s take is blocked behind the Pro prompt', async () => {
  const { services } = await renderApp();
  await recordTake(15_000);

  await recordTake(15_000);
  await pressButton('Last take');

  expect(
    screen.getByRole('header', { name: 'Follow used today: Pro or tomorrow' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock unlimited Follow' })).toBeOnTheScreen();
  expect(services.mediaProcessor.renderPlans).toHaveLength(1);
});

it('acceptance 2: the Pro prompt shows on the camera right after the blocked take', async () => {
  await renderApp();
  await recordTake(15_000);
  await recordTake(15_000);

  await pressButton(/^Follow used today: Pro or tomorrow/);

  expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
});

it('acceptance 3: a 7 s take gets a vertical after the quota is used, and leaves it unchanged', async () => {
  const { services, workflows } = await renderApp();
  await recordTake(15_000);
  const quotaBefore = workflows.store.library.tables.getTable('followQuota');

  await recordTake(7000);
  await pressButton('Last take');
  const { video } = await readSavedVertical(services);

  expect(video).toMatchObject({ width: 1080, height: 1920 });
  expect(video.durationMs).toBeCloseTo(7000, -3);
  expect(workflows.store.library.tables.getTable('followQuota')).toEqual(quotaBefore);
});
