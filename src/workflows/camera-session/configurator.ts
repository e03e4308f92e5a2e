import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { resolveCaptureFormat } from '@/domain/capture-format/resolve-capture-format';
import { getErrorCode } from '@/domain/get-error-code';
import { getEntitlement } from '@/store/entitlement';
import { getSettings } from '@/store/settings';
import type { AppliedConfiguration, CameraCapabilities } from '@capture-engine/contract';

import type { CameraSessionDependencies } from './camera-session-dependencies';
import { type CameraSessionStore, NO_INTERRUPTION, resetFraming } from './camera-session-state';
import { createCoalescedTask } from './create-coalesced-task';

function getFormatKey({ mode, configuration }: CaptureFormat): string {
  return JSON.stringify([mode, configuration]);
}

/**
 * Returns a function that starts, reconfigures or stops the camera to match the current state. It
 * sends no command when nothing differs or while the format is locked.
 */
export function createConfigurator(
  state: CameraSessionStore,
  { services: { camera }, store, permissions, diagnosticsLog }: CameraSessionDependencies,
): () => void {
  const rejectedFormatKeys = new Set<string>();
  const isRejected = (format: CaptureFormat): boolean =>
    rejectedFormatKeys.has(getFormatKey(format));

  /** Falls back to Video when the stored mode is unavailable, as after a refund of Pro. */
  function resolveFormat(capabilities: CameraCapabilities): CaptureFormat {
    const { lensPreference, reactionClipUri } = state.getState();
    const settings = getSettings(store);
    const request = {
      settings,
      capabilities,
      lensPreference,
      reactionClipUri,
      isPro: getEntitlement(store).isPro,
      isMicrophoneGranted: permissions.state.getState().microphone === 'granted',
    };
    const format =
      resolveCaptureFormat({ ...request, mode: settings.mode }, isRejected) ??
      resolveCaptureFormat({ ...request, mode: 'video' }, isRejected);
    if (!format) throw new Error(`No supported configuration for mode=${settings.mode}`);
    return format;
  }

  function isRunningIn(format: CaptureFormat): boolean {
    const { status, format: currentFormat } = state.getState();
    if (status !== 'running' || !currentFormat) return false;
    return getFormatKey(currentFormat) === getFormatKey(format);
  }

  /** Resolves with null when the phone refuses the combination. */
  async function applyFormat(format: CaptureFormat): Promise<AppliedConfiguration | null> {
    if (!(await camera.isConfigurationSupported(format.configuration))) return null;
    try {
      return await camera.applyConfiguration(format.configuration);
    } catch (error) {
      if (getErrorCode(error) === 'ERR_UNSUPPORTED_CONFIGURATION') return null;
      throw error;
    }
  }

  async function runCamera(capabilities: CameraCapabilities): Promise<void> {
    const format = resolveFormat(capabilities);
    if (isRunningIn(format)) return;

    state.setState({ status: 'starting' });
    const applied = await applyFormat(format);
    if (!applied) {
      rejectedFormatKeys.add(getFormatKey(format));
      return runCamera(capabilities);
    }
    if (format.lens.id !== state.getState().format?.lens.id) resetFraming(state);
    state.setState({ status: 'running', format, applied });
  }

  async function stopCamera(): Promise<void> {
    if (state.getState().status === 'stopped') return;
    state.setState({ status: 'stopped', interruption: NO_INTERRUPTION });
    await camera.stopCamera();
  }

  async function loadCapabilities(): Promise<CameraCapabilities> {
    const capabilities = await camera.getCapabilities();
    state.setState({ capabilities });
    return capabilities;
  }

  async function configureCamera(): Promise<void> {
    if (state.getState().isFormatLocked) return;
    if (permissions.state.getState().camera !== 'granted') return stopCamera();
    // Other screens describe the phone too, so capabilities load even while the camera is hidden.
    const capabilities = state.getState().capabilities ?? (await loadCapabilities());
    return state.getState().isVisible ? runCamera(capabilities) : stopCamera();
  }

  return createCoalescedTask(async () => {
    try {
      await configureCamera();
    } catch (error) {
      diagnosticsLog.logError('configureCamera', error);
      // A refusal may have had the same temporary cause as this failure.
      rejectedFormatKeys.clear();
      state.setState({ status: 'failed' });
    }
  });
}
