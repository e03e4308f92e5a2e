import { DEFAULT_TIME_MS } from '../../../../test/fakes/create-fake-services';
import { emptyScene } from '../../../../test/fakes/scenes';
import {
  finishProcessing,
  launchRecorder,
} from '../../../../test/support/workflows/launch-recorder';

const DAY_MS = 24 * 3600 * 1000;
const LONG_TAKE_MS = 10_000;

it('charges the quota when the render starts', async () => {
  const app = await launchRecorder();

  const takeId = await app.recordUntilRendering(LONG_TAKE_MS);

  expect(app.isQuotaUsed()).toBe(true);
  expect(app.getTake(takeId)?.followCounted).toBe(true);
});

it.each([
  ['a take under 10 s', {}, 9999],
  ['a take with no detected person', { scene: emptyScene }, LONG_TAKE_MS],
  ['a Pro take', { isPro: true }, LONG_TAKE_MS],
])('renders %s with no charge', async (_description, options, durationMs) => {
  const app = await launchRecorder(options);

  const takeId = await app.recordTake(durationMs);

  expect(app.getTake(takeId)?.verticalStatus).toBe('ready');
  expect(app.isQuotaUsed()).toBe(false);
});

it('does not charge a second render of the same take', async () => {
  const app = await launchRecorder();
  const takeId = await app.recordTake(LONG_TAKE_MS);
  app.services.clock.setTimeMs(DEFAULT_TIME_MS + DAY_MS);

  await app.processing.requestVertical(takeId);
  await finishProcessing();

  expect(app.services.mediaProcessor.renderPlans).toHaveLength(2);
  expect(app.isQuotaUsed()).toBe(false);
});

describe('refunds', () => {
  it('refunds a failed render', async () => {
    const app = await launchRecorder();
    app.services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED');

    await app.recordTake(LONG_TAKE_MS);

    expect(app.isQuotaUsed()).toBe(false);
  });

  it('refunds the charged date when a render is cancelled on the next day', async () => {
    const app = await launchRecorder();
    const takeId = await app.recordUntilRendering(LONG_TAKE_MS);
    app.services.clock.setTimeMs(DEFAULT_TIME_MS + DAY_MS);

    void app.processing.cancelVertical(takeId);
    await finishProcessing();

    expect(app.isQuotaUsed(DEFAULT_TIME_MS)).toBe(false);
  });

  it('refunds nothing when the take already has a followed vertical', async () => {
    const app = await launchRecorder();
    const takeId = await app.recordTake(LONG_TAKE_MS);
    app.services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED');

    await app.processing.requestVertical(takeId);
    await finishProcessing();

    expect(app.isQuotaUsed()).toBe(true);
  });
});

describe('the second long take of a day', () => {
  async function recordBlockedTake() {
    const app = await launchRecorder();
    await app.recordTake(LONG_TAKE_MS);
    return { app, takeId: await app.recordTake(LONG_TAKE_MS) };
  }

  it('is ready with its vertical blocked', async () => {
    const { app, takeId } = await recordBlockedTake();

    expect(app.getTake(takeId)).toMatchObject({ status: 'ready', verticalStatus: 'blocked' });
  });

  it('has no moving-crop preview', async () => {
    const { app, takeId } = await recordBlockedTake();

    expect(await app.processing.loadCropPath(takeId)).toBeNull();
  });

  it('renders on request under the quota of the next day', async () => {
    const { app, takeId } = await recordBlockedTake();
    app.services.clock.setTimeMs(DEFAULT_TIME_MS + DAY_MS);

    await app.processing.requestVertical(takeId);
    await finishProcessing();

    expect(app.getTake(takeId)?.verticalStatus).toBe('ready');
    expect(app.isQuotaUsed()).toBe(true);
  });

  it('renders at once after a purchase', async () => {
    const { app, takeId } = await recordBlockedTake();

    app.services.purchases.setOwnership('purchase');
    await finishProcessing();

    expect(app.getTake(takeId)?.verticalStatus).toBe('ready');
  });
});
