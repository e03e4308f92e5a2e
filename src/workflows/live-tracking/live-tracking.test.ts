import { updateSettings } from '@/store/settings';

import { movingObjectScene, twoStandingScene } from '../../../test/fakes/scenes';
import { launchCamera } from '../../../test/support/workflows/launch-camera';

const CENTER = { x: 0.5, y: 0.5 };

function buildPerson(centerX: number, scale: number) {
  const [width, height] = [0.08 * scale, 0.45 * scale];
  const box = { x: centerX - width / 2, y: 0.5 - 0.15 * scale, width, height };
  return { ...twoStandingScene(0)[0]!, box };
}

async function launchWithTwoPeople() {
  const app = await launchCamera({ scene: twoStandingScene });
  const rightPersonId = app.liveTracking.state.getState().people[1]!.id;
  return { ...app, rightPersonId };
}

it('reports no selection for an automatic target', async () => {
  const { liveTracking } = await launchWithTwoPeople();

  expect(liveTracking.state.getState().status).toBe('following');
  expect(liveTracking.getCurrentSelection()).toBeNull();
});

it('marks a chosen person before the next detection', async () => {
  const { liveTracking, rightPersonId } = await launchWithTwoPeople();

  liveTracking.selectPerson(rightPersonId);

  const { people } = liveTracking.state.getState();
  expect(people.map(({ isTarget }) => isTarget)).toEqual([false, true]);
});

it('passes the box of a chosen person to selection listeners', async () => {
  const { liveTracking, rightPersonId } = await launchWithTwoPeople();
  const boxXs: number[] = [];
  liveTracking.addSelectionListener(({ box }) => boxXs.push(box.x));

  liveTracking.selectPerson(rightPersonId);

  expect(boxXs).toEqual([expect.closeTo(0.7)]);
});

it('selects the object at a touched point', async () => {
  const { liveTracking } = await launchCamera({ scene: movingObjectScene });

  await liveTracking.selectObject({ x: 0.2, y: 0.86 });

  expect(liveTracking.getCurrentSelection()?.kind).toBe('object');
});

it('stops the native object tracker when a person is chosen', async () => {
  const { services, liveTracking, rightPersonId } = await launchWithTwoPeople();
  const stopObjectTracking = jest.spyOn(services.camera, 'stopObjectTracking');
  await liveTracking.selectObject(CENTER);

  liveTracking.selectPerson(rightPersonId);

  expect(stopObjectTracking).toHaveBeenCalledTimes(1);
});

it('ignores an object that is found after a later choice', async () => {
  const { liveTracking, rightPersonId } = await launchWithTwoPeople();

  const objectSelection = liveTracking.selectObject(CENTER);
  liveTracking.selectPerson(rightPersonId);
  await objectSelection;

  expect(liveTracking.getCurrentSelection()?.kind).toBe('person');
});

it('keeps the selection when the frame rate changes', async () => {
  const { store, liveTracking, rightPersonId } = await launchWithTwoPeople();
  liveTracking.selectPerson(rightPersonId);

  updateSettings(store, { fps: 24 });
  await jest.advanceTimersByTimeAsync(500);

  expect(liveTracking.getCurrentSelection()?.kind).toBe('person');
});

it('keeps the chosen person when a zoom puts them where a neighbor stood', async () => {
  const { services, cameraSession, liveTracking } = await launchCamera({
    scene: () => [buildPerson(0.2, 1), buildPerson(0.35, 1)],
  });
  liveTracking.selectPerson(liveTracking.state.getState().people[1]!.id);

  cameraSession.setZoomFactor(2);
  // One more frame shows the previous view.
  await jest.advanceTimersByTimeAsync(100);
  services.setScene(() => [buildPerson(0.2, 2)]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(liveTracking.state.getState().people).toMatchObject([{ isTarget: true }]);
});

it('clears the selection when the camera flips', async () => {
  const { cameraSession, liveTracking, rightPersonId } = await launchWithTwoPeople();
  liveTracking.selectPerson(rightPersonId);

  cameraSession.flipCamera();
  await jest.advanceTimersByTimeAsync(500);

  expect(liveTracking.getCurrentSelection()).toBeNull();
});
