import { act } from '@testing-library/react-native';

import * as monitorCell from '@/features/monitor/cells/monitor-cell';
import type { MonitorValues } from '@capture-engine/contract';

import { buildMonitorValues } from '../support/domain/build-monitor-values';
import { renderApp } from '../support/screens/render-app';

// `MonitorCell` is not memoized in Jest, so it renders whenever a cell or the strip does.
const renderCell = jest.spyOn(monitorCell, 'MonitorCell');

async function listRenderedCells(changes: Partial<MonitorValues>) {
  const { services } = await renderApp({ settings: { isHistogramEnabled: true } });
  renderCell.mockClear();
  await act(() => services.camera.emit('onMonitorValues', buildMonitorValues(changes)));
  return renderCell.mock.calls.map(([{ label }]) => label);
}

it('renders only the cells whose text a monitor event changes', async () => {
  expect(await listRenderedCells({ iso: 640, whiteBalanceKelvin: 3200 })).toEqual(['ISO', 'WB']);
});

it('renders no cell when new values have the same text', async () => {
  const changes = {
    shutterSec: 1 / 60.2,
    iso: 200.3,
    whiteBalanceKelvin: 5210,
    focusPosition: 0.2,
  };

  expect(await listRenderedCells(changes)).toEqual([]);
});

it('renders no cell for new audio levels or a new histogram', async () => {
  expect(await listRenderedCells({ audioLevelsDb: [-3, -4], histogram: [0, 1] })).toEqual([]);
});
