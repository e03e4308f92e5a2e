import { getCenterX } from '@/domain/tracking/box-geometry';

import { twoStandingScene } from '../fakes/scenes';
import { advanceTime } from '../support/advance-time';
import { pressButton } from '../support/press-button';
import { readSavedPhotos } from '../support/read-saved-media';
import { renderApp } from '../support/render-app';
import { selectMode } from '../support/select-mode';

it('acceptance 11: a landscape photo also saves a 9:16 copy centered on the person', async () => {
  const { services } = await renderApp({ scene: twoStandingScene });
  await selectMode('Photo');

  await pressButton('Take photo');
  await advanceTime(500);

  const [photo, copy] = readSavedPhotos(services);
  expect(services.photoLibrary.listAssets()).toHaveLength(2);
  expect(photo!.width / photo!.height).toBeCloseTo(4 / 3);
  expect(copy!.width / copy!.height).toBeCloseTo(9 / 16);
  expect(getCenterX(copy!.cropRect!)).toBeCloseTo(0.25);
});
