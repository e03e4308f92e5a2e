import { screen } from '@testing-library/react-native';

import { getEntitlement } from '@/store/entitlement';

import { ACCEPTANCE_PHONES } from './acceptance-phones';
import { createFakeServices } from '../fakes/create-fake-services';
import { buyPro, pressButton } from '../support/screens/controls';
import { dragDial } from '../support/screens/gestures';
import { renderApp } from '../support/screens/render-app';

describe.each(ACCEPTANCE_PHONES)('on $model', (phone) => {
  it('acceptance 8: ISO opens the Pro sheet, and a purchase continues to a dial that ticks', async () => {
    const { services } = await renderApp({ phone });

    await pressButton('ISO');
    expect(screen.getByText('Pro. Yours for good.')).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();

    await buyPro();
    expect(screen.getByRole('adjustable', { name: 'ISO dial' })).toHaveAccessibilityValue({
      text: '200',
    });

    services.haptics.playedKinds.length = 0;
    await dragDial(-48);
    expect(services.camera.getControls().exposure?.iso).toBe(400);
    expect(services.haptics.playedKinds).toEqual(['tick', 'tick', 'tick']);
  });

  it('acceptance 10: Restore in airplane mode reports the store and changes no entitlement', async () => {
    const services = createFakeServices({ phone });
    services.purchases.setAccountOwnership('purchase');
    const { workflows } = await renderApp({ services, initialUrl: '/pro' });
    expect(screen.queryByText('Store unreachable; try again')).not.toBeOnTheScreen();
    // Only Android's store confirms at launch that nothing is owned.
    const launchVerifiedAt = getEntitlement(workflows.store).verifiedAt;

    services.purchases.setOnline(false);
    await pressButton('Restore purchase');

    expect(screen.getByText('Store unreachable; try again')).toBeOnTheScreen();
    expect(getEntitlement(workflows.store)).toEqual({
      isPro: false,
      source: 'none',
      verifiedAt: phone.platform === 'android' ? launchVerifiedAt : null,
    });
  });
});
