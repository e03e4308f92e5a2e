import { fireEvent, screen } from '@testing-library/react-native';

import { ACCEPTANCE_PHONES } from './acceptance-phones';
import { oneWalkerScene, twoStandingScene } from '../fakes/scenes';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton } from '../support/screens/controls';
import { readSavedVertical } from '../support/screens/read-saved-vertical';
import { FULL_PROCESSING_MS, recordTake } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';

const FRAME_MS = 1000 / 30;

describe.each(ACCEPTANCE_PHONES)('on $model', (phone) => {
  it('acceptance 2: the first 15 s Follow take gets a vertical that keeps the walker in frame', async () => {
    const { services } = await renderApp({ phone, scene: oneWalkerScene });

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
    const { workflows } = await renderApp({ phone });
    expect(screen.getByText('1 free Follow left today')).toBeOnTheScreen();

    await recordTake(15_000);

    expect(screen.queryByText('1 free Follow left today')).not.toBeOnTheScreen();
    expect(Object.values(workflows.store.library.tables.getTable('followQuota'))).toMatchObject([
      { used: 1 },
    ]);
  });

  it('acceptance 2: the vertical of a second 15 s take is blocked behind the Pro prompt', async () => {
    const { services } = await renderApp({ phone });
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
    await renderApp({ phone });
    await recordTake(15_000);
    await recordTake(15_000);

    await pressButton(/^Follow used today: Pro or tomorrow/);

    expect(screen.getByRole('button', { name: /^Buy Pro/ })).toBeOnTheScreen();
  });

  it('acceptance 3: a 7 s take gets a vertical after the quota is used, and leaves it unchanged', async () => {
    const { services, workflows } = await renderApp({ phone });
    await recordTake(15_000);
    const quotaBefore = workflows.store.library.tables.getTable('followQuota');

    await recordTake(7000);
    await pressButton('Last take');
    const { video } = await readSavedVertical(services);

    expect(video).toMatchObject({ width: 1080, height: 1920 });
    expect(video.durationMs).toBeCloseTo(7000, -3);
    expect(workflows.store.library.tables.getTable('followQuota')).toEqual(quotaBefore);
  });

  it('acceptance 4: a tap on the second ring at 5 s pans the vertical smoothly to that person', async () => {
    const { services } = await renderApp({ phone, scene: twoStandingScene });

    await pressButton('Record');
    await advanceTime(5000);
    await fireEvent.press(
      screen.getByLabelText('Follow person 2', { includeHiddenElements: true }),
    );
    await advanceTime(4000);
    await pressButton('Stop recording');
    await advanceTime(FULL_PROCESSING_MS);
    await pressButton('Last take');
    const { getCropCenterX } = await readSavedVertical(services);

    expect(getCropCenterX(4800)).toBeCloseTo(0.25, 2);
    expect(getCropCenterX(5500)).toBeGreaterThan(0.3);
    expect(getCropCenterX(8500)).toBeCloseTo(0.75, 1);
    for (let tMs = 4800; tMs < 8500; tMs += FRAME_MS) {
      expect(Math.abs(getCropCenterX(tMs + FRAME_MS) - getCropCenterX(tMs))).toBeLessThan(0.02);
    }
  });
});
