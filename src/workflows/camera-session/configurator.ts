import { type CaptureFormat, getFormatKey } from '@/domain/capture-format/capture-format';
import { resolveFormatWithFallback } from '@/domain/capture-format/resolve-capture-format';
import { getErrorCode } from '@/domain/get-error-code';
import { createCoalescedTask } from '@/lib/coalesced-task';
import type { AppliedConfiguration, CameraCapabilities } from '@capture-engine/contract';

import { buildCaptureRequest } from './build-capture-request';
import { buildConfiguration } from './build-configuration';
import type { CameraSessionDependencies } from './camera-session-dependencies';
import { type CameraSessionStore, NO_INTERRUPTION, resetFraming } from './camera-session-state';

/**
 * Returns a function that starts, reconfigures or stops the camera to match the current state. It
 * sends no command when nothing differs or while the format is locked.
 */
export function createConfigurator(
  dependencies: CameraSessionDependencies,
  state: CameraSessionStore,
): () => void {
  const { services, permissions, diagnosticsLog } = dependencies;
  const { camera } = services;

  function resolveFormat(capabilities: CameraCapabilities): CaptureFormat {
    const request = buildCaptureRequest(capabilities, state.getState(), dependencies);
    // 48 MP needs multi-frame processing, which would override a manual exposure.
    if (state.getState().controls.exposure) request.settings.isHighResolutionPhoto = false;
    const format = resolveFormatWithFallback(request, state.getState().rejectedFormatKeys);
    if (!format) throw new Error(`No supported configuration for mode=${request.mode}`);
    return format;
  }

  function isRunningIn(format: CaptureFormat): boolean {
    const { status, format: currentFormat } = state.getState();
    if (status !== 'running' || !currentFormat) return false;
    return getFormatKey(currentFormat) === getFormatKey(format);
  }

  /** Resolves with null when the phone refuses the combination. */
  async function applyFormat(format: CaptureFormat): Promise<AppliedConfiguration | null> {
    const configuration = await buildConfiguration(services, format).catch((error: unknown) => {
      // A phone too full to store a color table can still record to a drive.
      diagnosticsLog.logError('buildConfiguration', error);
      return format.configuration;
    });
    if (!(await camera.isConfigurationSupported(configuration))) return null;
    try {
      return await camera.applyConfiguration(configuration);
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
      state.setState(({ rejectedFormatKeys }) => ({
        rejectedFormatKeys: [...rejectedFormatKeys, getFormatKey(format)],
      }));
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
      state.setState({ status: 'failed', rejectedFormatKeys: [] });
    }
  });
}
