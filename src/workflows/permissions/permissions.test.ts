import { createDiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';

import { createPermissions } from './permissions';
import { createFakeServices, type FakeServices } from '../../../test/fakes/create-fake-services';

jest.useFakeTimers();

async function startPermissions(services: FakeServices) {
  const diagnosticsLog = createDiagnosticsLog(services.clock);
  const permissions = createPermissions({ services, diagnosticsLog });
  await jest.advanceTimersByTimeAsync(0);
  return permissions;
}

describe('createPermissions', () => {
  it('reads the statuses at launch without a prompt', async () => {
    const permissions = await startPermissions(createFakeServices({ permission: 'undetermined' }));

    expect(permissions.state.getState()).toEqual({
      isLoaded: true,
      camera: 'undetermined',
      microphone: 'undetermined',
      photoLibrary: 'undetermined',
    });
  });

  it('requests the remaining permissions after one request rejects', async () => {
    const services = createFakeServices({ permission: 'undetermined' });
    jest.spyOn(services.camera, 'requestPermission').mockRejectedValueOnce(new Error('failed'));
    const permissions = await startPermissions(services);

    await permissions.requestAllPermissions();

    expect(permissions.state.getState()).toMatchObject({
      camera: 'undetermined',
      microphone: 'granted',
      photoLibrary: 'granted',
    });
  });

  it('skips denied permissions when it requests all', async () => {
    const services = createFakeServices({ permission: 'denied' });
    const permissions = await startPermissions(services);

    await permissions.requestAllPermissions();

    expect(services.system.getSettingsOpenCount()).toBe(0);
  });

  it('opens the system settings for a denied permission', async () => {
    const services = createFakeServices({ permission: 'denied' });
    const permissions = await startPermissions(services);

    await permissions.requestPermission('microphone');

    expect(services.system.getSettingsOpenCount()).toBe(1);
  });

  it('reads the statuses again on a return to the foreground', async () => {
    const services = createFakeServices({ permission: 'denied' });
    const permissions = await startPermissions(services);

    services.appState.setForeground(false);
    services.photoLibrary.setPermission('granted');
    services.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(permissions.state.getState().photoLibrary).toBe('granted');
  });
});
