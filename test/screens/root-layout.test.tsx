import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '../fakes/create-fake-services';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton } from '../support/screens/controls';
import { renderApp } from '../support/screens/render-app';

const NOTICE = { tone: 'info', message: 'Saved' } as const;

describe('links', () => {
  it('leads from an unknown path to a single Camera screen', async () => {
    const { view } = await renderApp({ initialUrl: '/no/such/screen' });

    expect(view.getPathname()).toBe('/');
    expect(screen.getAllByTestId('camera-preview', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });
});

describe('a toast', () => {
  it('appears only in the modal route while that route is open', async () => {
    const { workflows } = await renderApp({ initialUrl: '/pro' });

    await act(() => workflows.notices.showNotice(NOTICE));

    expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toEqual([
      screen.getByText('Saved'),
    ]);
  });

  it('is announced to screen readers', async () => {
    const { workflows } = await renderApp();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await act(() => workflows.notices.showNotice(NOTICE));

    expect(announce).toHaveBeenCalledWith('Saved');
  });

  it('expires', async () => {
    const { workflows } = await renderApp();
    await act(() => workflows.notices.showNotice(NOTICE));

    await advanceTime(4000);

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  it('does not expire in the background', async () => {
    const { services, workflows } = await renderApp();
    await act(() => services.appState.setForeground(false));
    await act(() => workflows.notices.showNotice(NOTICE));

    await advanceTime(10_000);
    await act(() => services.appState.setForeground(true));

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

describe('a store failure', () => {
  it('is shown after a failed load', async () => {
    const services = createFakeServices();
    services.database.setFailingStatements(/SELECT.*settings/);

    await renderApp({ services });

    expect(screen.getByText(/Couldn’t open your settings and scripts/)).toBeOnTheScreen();
  });

  it('is shown after a failed save', async () => {
    const { services } = await renderApp({ permission: 'undetermined' });
    services.database.setFailingStatements(/settings/);
    await pressButton('Continue');

    expect(screen.getByText(/Couldn’t save your latest changes/)).toBeOnTheScreen();
  });

  it('is cleared by a successful Retry', async () => {
    const { services, workflows } = await renderApp({ permission: 'undetermined' });
    services.database.setFailingStatements(/settings/);
    await pressButton('Continue');

    services.database.setFailingStatements(null);
    await pressButton('Retry');

    expect(workflows.store.preferences.state.getState().hasSaveFailed).toBe(false);
  });
});
