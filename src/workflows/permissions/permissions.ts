import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import type { DiagnosticsLog } from '@/workflows/diagnostics/diagnostics-log';
import type { PermissionStatus } from '@capture-engine/contract';

/** In the order in which the first launch requests them. */
const PERMISSION_NAMES = ['camera', 'microphone', 'photoLibrary'] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

interface PermissionsState extends Record<PermissionName, PermissionStatus> {
  /** False until the statuses have been read from the system once. */
  isLoaded: boolean;
}

/** The system permissions, read at launch and on each return to the foreground. Never rejects. */
export interface Permissions {
  state: StoreApi<PermissionsState>;
  /** Shows the system prompt for each undetermined permission in turn. */
  requestAllPermissions: () => Promise<void>;
  /** Shows the system prompt, or opens the system settings when the permission is already denied. */
  requestPermission: (name: PermissionName) => Promise<void>;
}

interface PermissionsDependencies {
  services: Pick<Services, 'camera' | 'photoLibrary' | 'appState' | 'system'>;
  diagnosticsLog: DiagnosticsLog;
}

export function createPermissions({
  services,
  diagnosticsLog,
}: PermissionsDependencies): Permissions {
  const state = createStore<PermissionsState>(() => ({
    isLoaded: false,
    camera: 'undetermined',
    microphone: 'undetermined',
    photoLibrary: 'undetermined',
  }));

  async function readStatus(name: PermissionName): Promise<PermissionStatus> {
    try {
      return name === 'photoLibrary'
        ? await services.photoLibrary.getPermission()
        : await services.camera.getPermission(name);
    } catch (error) {
      diagnosticsLog.logError(`getPermission(${name})`, error);
      return state.getState()[name];
    }
  }

  async function refreshStatuses(): Promise<void> {
    const [camera, microphone, photoLibrary] = await Promise.all([
      readStatus('camera'),
      readStatus('microphone'),
      readStatus('photoLibrary'),
    ]);
    state.setState({ isLoaded: true, camera, microphone, photoLibrary });
  }

  async function requestPermission(name: PermissionName): Promise<void> {
    try {
      if (state.getState()[name] === 'denied') {
        await services.system.openAppSettings();
        return;
      }
      const status =
        name === 'photoLibrary'
          ? await services.photoLibrary.requestPermission()
          : await services.camera.requestPermission(name);
      state.setState({ [name]: status });
    } catch (error) {
      diagnosticsLog.logError(`requestPermission(${name})`, error);
    }
  }

  async function requestAllPermissions(): Promise<void> {
    for (const name of PERMISSION_NAMES) {
      if (state.getState()[name] === 'undetermined') await requestPermission(name);
    }
  }

  void refreshStatuses();
  services.appState.addForegroundListener((isInForeground) => {
    if (isInForeground) void refreshStatuses();
  });

  return { state, requestAllPermissions, requestPermission };
}
