import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import type { FakeServices } from '../fakes/create-fake-services';
import { movingObjectScene, twoStandingScene } from '../fakes/scenes';
import { advanceTime } from '../support/screens/advance-time';
import { fireAccessibilityAction, pressButton, pressOption } from '../support/screens/controls';
import { fireGesture } from '../support/screens/gestures';
import { readSavedVertical } from '../support/screens/read-saved-vertical';
import { FULL_PROCESSING_MS, recordTake } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';

const TAKE_DURATION_MS = 12_000;
const PLANNING_MS = 100;

async function openRetarget(scene = twoStandingScene) {
  const app = await renderApp({ scene });
  await recordTake(TAKE_DURATION_MS);
  await pressButton('Last take');
  await pressButton('Retarget');
  await advanceTime(PLANNING_MS);
  return app;
}

async function scrubToMiddle() {
  for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
    await fireAccessibilityAction(
      screen.getByRole('adjustable', { name: 'Position' }),
      'increment',
    );
  }
}

async function selectSecondPerson() {
  const rings = screen.getAllByLabelText('Follow person 2', { includeHiddenElements: true });
  await fireEvent.press(rings.at(-1)!);
  await advanceTime(PLANNING_MS);
}

/** Leaves Retarget through `buttonName`, and returns the crop center of the resulting vertical. */
async function closeRetarget(services: FakeServices, buttonName = 'Done') {
  await pressButton(buttonName);
  await advanceTime(FULL_PROCESSING_MS);
  return (await readSavedVertical(services)).getCropCenterX;
}

it('follows the tapped person for the whole clip', async () => {
  const { services } = await openRetarget();
  await scrubToMiddle();

  await selectSecondPerson();

  const getCenterX = await closeRetarget(services);
  expect(getCenterX(0)).toBeCloseTo(0.75, 1);
});

it('keeps the earlier target before the playhead with From here', async () => {
  const { services } = await openRetarget();
  await scrubToMiddle();

  await pressOption('radio', 'From here');
  await selectSecondPerson();

  const getCenterX = await closeRetarget(services);
  expect(getCenterX(5500)).toBeCloseTo(0.25, 1);
  expect(getCenterX(11_000)).toBeCloseTo(0.75, 1);
});

it('applies a scope that is chosen after the tap', async () => {
  const { services } = await openRetarget();
  await scrubToMiddle();

  await selectSecondPerson();
  await pressOption('radio', 'From here');

  const getCenterX = await closeRetarget(services);
  expect(getCenterX(5500)).toBeCloseTo(0.25, 1);
});

it('changes nothing on Cancel', async () => {
  const { services } = await openRetarget();

  await selectSecondPerson();

  const getCenterX = await closeRetarget(services, 'Cancel');
  expect(getCenterX(6000)).toBeCloseTo(0.25, 1);
});

it('forgets the choice of a cancelled render', async () => {
  const { services } = await openRetarget();
  await selectSecondPerson();
  await pressButton('Done');
  await pressButton('Cancel vertical');
  await advanceTime(FULL_PROCESSING_MS);

  await pressButton('Retarget');
  await scrubToMiddle();
  await pressOption('radio', 'From here');
  await selectSecondPerson();

  const getCenterX = await closeRetarget(services);
  expect(getCenterX(1000)).toBeCloseTo(0.25, 1);
});

it('offers the earlier vertical after a failed render', async () => {
  const { services } = await openRetarget();
  services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED');

  await selectSecondPerson();
  await pressButton('Done');
  await advanceTime(FULL_PROCESSING_MS);

  const getCenterX = await closeRetarget(services, 'Undo Retarget');
  expect(getCenterX(1000)).toBeCloseTo(0.25, 1);
});

describe('holding an object', () => {
  const getBallCenter = (tMs: number) => {
    const { box } = movingObjectScene(tMs)[0]!;
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  };

  async function holdBall() {
    // Layout never runs in Jest, so the picture measures 1 by 1 point.
    await fireGesture('retarget-hold', [{ ...getBallCenter(0), state: State.ACTIVE }]);
    await advanceTime(FULL_PROCESSING_MS);
  }

  it('follows the object in the vertical', async () => {
    const { services } = await openRetarget(movingObjectScene);

    await holdBall();

    const getCenterX = await closeRetarget(services);
    expect(getCenterX(4500)).toBeCloseTo(getBallCenter(4500).x, 1);
  });

  it('analyzes the file once for both the preview and the render', async () => {
    const { services } = await openRetarget(movingObjectScene);

    await holdBall();
    await closeRetarget(services);

    expect(services.mediaProcessor.analyses).toHaveLength(1);
  });
});

it('disables Retarget for a blocked vertical', async () => {
  await renderApp();
  await recordTake(TAKE_DURATION_MS);
  await recordTake(TAKE_DURATION_MS);

  await pressButton('Last take');

  expect(screen.getByRole('button', { name: 'Retarget' })).toBeDisabled();
});
