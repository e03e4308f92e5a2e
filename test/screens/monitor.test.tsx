import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/create-fake-services';
import { DRIVE_SETTINGS } from '../fakes/fake-storage';
import { PHONES } from '../fakes/phones/phones';
import { buildMonitorValues } from '../support/domain/build-monitor-values';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton, pressOption } from '../support/screens/controls';
import { renderApp } from '../support/screens/render-app';

const getCell = (name: string) => screen.getByRole('button', { name });

describe('cells', () => {
  it('shows the ten live values', async () => {
    const expectedTexts = {
      Lens: '24mm',
      Format: '4K 30 HEVC',
      Shutter: '1/60, automatic',
      ISO: '200, automatic',
      'White balance': '5200K, automatic',
      Focus: 'AF, automatic',
      Level: '0°',
      Grid: 'Off',
      'Audio meter': 'On',
      Storage: '330 minutes left',
    };

    await renderApp();

    for (const [name, text] of Object.entries(expectedTexts)) {
      expect(getCell(name)).toHaveAccessibilityValue({ text });
    }
  });

  it('selects the next lens', async () => {
    await renderApp();

    await pressButton('Lens');

    expect(getCell('Lens')).toHaveAccessibilityValue({ text: '120mm' });
  });

  it('zooms on a phone with one lens', async () => {
    await renderApp({ phone: PHONES.old });

    await pressButton('Lens');

    expect(getCell('Lens')).toHaveAccessibilityValue({ text: '56mm' });
  });

  it('shows the tilt of the phone', async () => {
    const { services } = await renderApp();

    services.motion.setGravity({ x: -1, y: 0.1, z: 0 });
    await advanceTime(100);

    expect(getCell('Level')).toHaveAccessibilityValue({ text: '6°' });
  });

  it.each([
    ['Grid', 'grid-overlay'],
    ['Level', 'level-overlay'],
  ])('shows the overlay of the %s cell on a press', async (name, testId) => {
    await renderApp();
    expect(screen.queryByTestId(testId)).not.toBeOnTheScreen();

    await pressButton(name);

    expect(screen.getByTestId(testId)).toBeOnTheScreen();
  });

  it.each(['Format', 'Audio meter', 'Storage', 'Settings'])(
    'opens Settings from %s',
    async (name) => {
      const { view } = await renderApp();

      await pressButton(name);

      expect(view.getPathname()).toBe('/settings');
    },
  );

  it('does not open Settings during a take', async () => {
    await renderApp();

    await pressButton('Record');
    await advanceTime(1000);

    expect(getCell('Format')).toBeDisabled();
  });
});

describe('time left', () => {
  it('is for the selected drive', async () => {
    const services = createFakeServices();
    services.storage.connectDrive();
    services.storage.setFreeBytes(500e6, 'external');

    await renderApp({ services, settings: DRIVE_SETTINGS });

    expect(getCell('Storage')).toHaveAccessibilityValue({ text: '1 minute left' });
  });

  it('says when the selected drive is missing', async () => {
    await renderApp({ settings: DRIVE_SETTINGS });

    expect(getCell('Storage')).toHaveAccessibilityValue({ text: 'The drive isn’t connected' });
  });

  it('follows the measured growth of the file', async () => {
    const { services } = await renderApp();
    const emitSize = (captureTimeMs: number, recordedBytes: number) =>
      act(() =>
        services.camera.emit(
          'onMonitorValues',
          buildMonitorValues({ captureTimeMs, recordedBytes }),
        ),
      );

    await emitSize(1000, 10e6);
    await emitSize(5000, 50e6);

    expect(getCell('Storage')).toHaveAccessibilityValue({ text: '106 minutes left' });
  });
});

describe('scopes', () => {
  it.each([
    ['Focus peaking', 'isPeakingEnabled'],
    ['Zebras', 'isZebraEnabled'],
    ['Histogram', 'isHistogramEnabled'],
  ] as const)('turns on %s on the free tier', async (name, controlKey) => {
    const { services } = await renderApp();
    await pressButton('Scopes');

    await pressOption('switch', name);

    expect(services.camera.getControls()[controlKey]).toBe(true);
  });

  it('shows the histogram at launch when it was left on', async () => {
    await renderApp({ settings: { isHistogramEnabled: true } });

    expect(screen.getByLabelText('Brightness histogram')).toBeOnTheScreen();
  });

  it('are disabled with a reason in a format that cannot analyze frames', async () => {
    await renderApp({ phone: PHONES.android, settings: { mode: 'slowmo' } });

    await pressButton('Scopes');

    expect(screen.getByRole('switch', { name: 'Zebras' })).toBeDisabled();
    expect(screen.getByText('Not available in this format')).toBeOnTheScreen();
  });
});
