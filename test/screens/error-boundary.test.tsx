import { act, screen } from '@testing-library/react-native';
import { createStore, useStore } from 'zustand';

import { getTake } from '@/store/takes';
import type { CameraPreviewViewProps } from '@capture-engine/contract';

import { FAKE_VIEWS } from '../fakes/fake-views';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton } from '../support/screens/controls';
import { renderApp } from '../support/screens/render-app';

async function renderAppWithFaultyPreview() {
  const shouldThrow = createStore(() => false);
  function CameraPreview(props: CameraPreviewViewProps) {
    if (useStore(shouldThrow)) throw new Error('Simulated render failure');
    return <FAKE_VIEWS.CameraPreview {...props} />;
  }

  async function throwInPreviewOnce() {
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    await act(() => shouldThrow.setState(true));
    shouldThrow.setState(false);
  }

  const app = await renderApp({ views: { CameraPreview } });
  return { ...app, throwInPreviewOnce };
}

describe('a screen that throws', () => {
  it('returns after "Try again"', async () => {
    const { throwInPreviewOnce } = await renderAppWithFaultyPreview();
    await throwInPreviewOnce();

    await pressButton('Try again');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  it('is recorded in the diagnostics log', async () => {
    const { throwInPreviewOnce, workflows } = await renderAppWithFaultyPreview();

    await throwInPreviewOnce();

    expect(workflows.diagnosticsLog.getEntries().errors).toMatchObject([
      { message: 'Simulated render failure' },
    ]);
  });

  it('says that a take is still recording', async () => {
    const { throwInPreviewOnce } = await renderAppWithFaultyPreview();
    await pressButton('Record');

    await throwInPreviewOnce();
    await advanceTime(5000);

    expect(screen.getByText('Your take is still recording.')).toBeOnTheScreen();
  });

  it('keeps recording until "Stop recording" is pressed in the recovery view', async () => {
    const { throwInPreviewOnce, workflows } = await renderAppWithFaultyPreview();
    await pressButton('Record');
    await advanceTime(2000);
    const takeId = workflows.recorder.state.getState().takeId!;

    await throwInPreviewOnce();
    await advanceTime(5000);
    await pressButton('Stop recording');
    await advanceTime(3000);

    const take = getTake(workflows.store, takeId);
    expect(take?.status).toBe('ready');
    expect(take?.durationSec).toBeCloseTo(7, 0);
  });
});
