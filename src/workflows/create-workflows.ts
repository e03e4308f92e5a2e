import { createSingleFlight } from '@/lib/single-flight';
import type { Services } from '@/services/services';
import type { Subscription } from '@capture-engine/contract';

import { type CameraWorkflows, createCameraWorkflows } from './camera-workflows';
import { type CoreDependencies, createCoreDependencies } from './core-dependencies';
import { shareDiagnostics } from './diagnostics/share-diagnostics';
import { createEntitlement, type EntitlementWorkflow } from './entitlement/entitlement';
import { captureHardwareButtons } from './hardware-buttons/capture-hardware-buttons';
import { createLibraryWorkflows, type LibraryWorkflows } from './library-workflows';
import { createRecorder, type Recorder } from './recording/recorder';
import { createScriptDeleter, type ScriptDeleter } from './scripts/script-deleter';
import { createTeleprompter, type Teleprompter } from './teleprompter/teleprompter';

/** The app's long-running logic. It lives as long as the process, whatever screen is shown. */
export interface Workflows
  extends Omit<CoreDependencies, 'services' | 'takeRepository'>, CameraWorkflows, LibraryWorkflows {
  recorder: Recorder;
  teleprompter: Teleprompter;
  scriptDeleter: ScriptDeleter;
  entitlement: EntitlementWorkflow;
  captureHardwareButtons: () => Subscription;
  shareDiagnostics: () => Promise<void>;
}

/** Resolves when the preferences are loaded. The library loads and recovers in the background. */
export async function createWorkflows(services: Services): Promise<Workflows> {
  const core = await createCoreDependencies(services);
  const camera = createCameraWorkflows(core);
  const library = createLibraryWorkflows(core, camera.reactionClips);
  const recorder = createRecorder({ ...core, ...camera, ...library });
  const dependencies = { ...core, ...camera, ...library, recorder };

  return {
    ...dependencies,
    teleprompter: createTeleprompter(dependencies),
    scriptDeleter: createScriptDeleter(dependencies),
    entitlement: createEntitlement(dependencies),
    captureHardwareButtons: () => captureHardwareButtons(dependencies),
    shareDiagnostics: createSingleFlight(() => shareDiagnostics(dependencies)),
  };
}
