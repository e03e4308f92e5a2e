import { PHONES } from '../fakes/phones/phones';
import { advanceTime } from '../support/advance-time';
import { fireGesture } from '../support/fire-gesture';
import { pressButton } from '../support/press-button';
import { readSavedVideo } from '../support/read-saved-media';
import { FULL_PROCESSING_MS } from '../support/record-take';
import { renderApp } from '../support/render-app';
import { selectMode } from '../support/select-mode';

it.each([PHONES.pro, PHONES.old])(
  'acceptance 5: a double tap in Vlog gives one file with both views ($model)',
  async (phone) => {
    const { services } = await renderApp({ phone });
    await selectMode('Vlog');

    await pressButton('Record');
    await advanceTime(2000);
    await fireGesture('flip-double-tap', []);
    await advanceTime(2000);
    await pressButton('Stop recording');
    await advanceTime(FULL_PROCESSING_MS);

    const { durationMs, shots } = readSavedVideo(services);
    expect(services.photoLibrary.listAssets()).toHaveLength(1);
    expect(durationMs).toBe(4000);
    expect(shots.map(({ position }) => position)).toEqual(['back', 'front']);
  },
);
