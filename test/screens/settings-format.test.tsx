import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices } from '../fakes/create-fake-services';
import { PHONES } from '../fakes/phones/phones';
import { advanceTime } from '../support/screens/advance-time';
import { buyPro, pressButton, pressOption } from '../support/screens/controls';
import { renderApp, renderSettings } from '../support/screens/render-app';

it('applies a chosen format when the camera returns', async () => {
  const { services } = await renderApp();
  await pressButton('Settings');

  await pressOption('radio', '24');
  await pressButton('Back');

  expect(services.camera.getConfiguration()?.fps).toBe(24);
});

it('estimates the size per minute and the minutes left of the chosen format', async () => {
  await renderSettings();

  await pressOption('radio', 'HD');

  expect(screen.getByText('About 64 MB a minute. 16 hours left.')).toBeOnTheScreen();
});

describe('an unavailable option', () => {
  it.each([
    ['Log', { phone: PHONES.midRange }, 'Not supported on this phone'],
    ['48 MP', { phone: PHONES.old }, 'Not supported on this phone'],
    ['Log', { settings: { mode: 'vlog' } }, 'Not available in Vlog'],
  ] as const)('%s is disabled with its reason', async (name, options, expectedReason) => {
    await renderSettings(options);

    expect(screen.getByRole('switch', { name, disabled: true })).toHaveTextContent(
      name + expectedReason,
    );
  });

  it('is named under its segments', async () => {
    await renderSettings({ settings: { mode: 'vlog' } });

    expect(screen.getByRole('radio', { name: '120' })).toBeDisabled();
    expect(screen.getByText('120 · Not available in Vlog')).toBeOnTheScreen();
  });
});

describe('a conflicting choice', () => {
  it('wins, and names what else changed', async () => {
    await renderSettings({ settings: { colorProfile: 'hdr10bit' } });

    await pressOption('radio', 'H.264');

    expect(screen.getByRole('radio', { name: 'H.264' })).toBeChecked();
    expect(screen.getByText('Also changed: HDR off.')).toBeOnTheScreen();
  });

  it('names the drive when one would avoid the conflict', async () => {
    await renderSettings({ isPro: true, settings: { fps: 60 } });

    await pressButton('ProRes');
    await pressOption('radio', 'HQ');

    expect(
      screen.getByText(
        'Also changed: resolution to HD. ProRes in 4K at 60 fps needs an external drive.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('the free tier', () => {
  it('shows a stored Pro value as off', async () => {
    await renderSettings({ settings: { colorProfile: 'log' } });

    expect(screen.getByRole('switch', { name: 'Log' })).not.toBeChecked();
  });

  it.each(['Log', 'Open Gate', 'RAW'])('turns %s on after a purchase', async (name) => {
    await renderSettings();

    await pressOption('switch', name);
    await buyPro();

    expect(screen.getByRole('switch', { name })).toBeChecked();
  });
});

it('shows the downgrade of a format that the camera refused', async () => {
  const services = createFakeServices();
  services.camera.isConfigurationSupported = ({ fps }) => Promise.resolve(fps !== 60);
  await renderApp({ services, settings: { fps: 60 } });

  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: '30' })).toBeChecked();
});

it('locks the format while recording', async () => {
  await renderApp();
  await pressButton('Record');

  await act(() => router.navigate('/settings'));
  await advanceTime(0);

  expect(screen.getByRole('switch', { name: '10-bit HDR', disabled: true })).toHaveTextContent(
    /Locked while recording/,
  );
});
