import type {
  CameraConfiguration,
  CameraControls,
  CameraEvents,
  CameraModule,
  CapturePermission,
  PermissionStatus,
  PreviewSource,
  RecordingResult,
  Subscription,
} from '@capture-engine/contract';

import { assertCanRecord } from './assert-can-record';
import type { CameraDependencies } from './camera-dependencies';
import { type CameraHardware, createCameraHardware } from './camera-hardware';
import { createCameraState, getAudioRoute, getCameraView } from './camera-state';
import { getCaptureTimeMs, SAMPLE_INTERVAL_MS } from './capture-clock';
import { computeMonitorValues } from './compute-monitor-values';
import { createFakePhotoCapture } from './fake-photo-capture';
import { type FakeRecording, startFakeRecording } from './fake-recording';
import {
  assertControlsSupported,
  type CaptureSession,
  resolveSession,
} from './validate-configuration';
import { createEngineError } from '../engine-error';
import { createEventEmitter, type EventEmitter } from '../event-emitter';
import { findObjectAt } from '../media/find-object-at';
import type { CameraView } from '../media/media-backend';
import { runAsync } from '../run-async';

const SINGLE_CAMERA_SWITCH_MS = 250;

export interface FakeCamera extends CameraModule, CameraHardware {
  /** Null while the camera is stopped. `primarySource` follows `switchCamera`. */
  getConfiguration(): CameraConfiguration | null;
  getControls(): CameraControls;
  /** Null while `source` shows no camera picture. */
  getView(source: PreviewSource): CameraView | null;
  setPermission(permission: CapturePermission, status: PermissionStatus): void;
  setPromptAnswer(permission: CapturePermission, status: PermissionStatus): void;
  /** Emits an event as given, for payloads that a working camera does not produce. */
  emit: EventEmitter<CameraEvents>['emit'];
}

export function createFakeCamera(dependencies: CameraDependencies): FakeCamera {
  const { process, phone, media, appState, permissions } = dependencies;
  const { addListener, emit } = createEventEmitter<CameraEvents>(process);
  const state = createCameraState(phone);
  let recording: FakeRecording | null = null;
  let lastResult: RecordingResult | null = null;
  let sampleInterval: Subscription | null = null;

  appState.addForegroundListener((isInForeground) => {
    if (!isInForeground) recording?.stopRecording('backgrounded');
  });

  function getRunningSession(): CaptureSession | null {
    const isSuspended = !appState.isInForeground() || state.interruption.cameraInterruption;
    return isSuspended ? null : state.session;
  }

  function requireRunningSession(): CaptureSession {
    const session = getRunningSession();
    if (session) return session;
    const code = state.session ? 'ERR_CAMERA_UNAVAILABLE' : 'ERR_INVALID_STATE';
    throw createEngineError(code, 'The capture session is not running');
  }

  function assertNotRecording(): void {
    if (!recording) return;
    throw createEngineError('ERR_INVALID_STATE', `takeId=${recording.takeId} is being recorded`);
  }

  function assertGranted(permission: CapturePermission): void {
    if (permissions[permission].isGranted()) return;
    throw createEngineError('ERR_PERMISSION_DENIED', `permission=${permission} is not granted`);
  }

  function emitSample(): void {
    const session = getRunningSession();
    if (!session) return;
    if (session.configuration.isDetectionEnabled && session.primary.format.supportsFrameAnalysis) {
      const detections = media
        .detectLiveFrame(getCameraView(state, session.primary))
        .filter(({ kind }) => kind !== 'object' || state.isTrackingObject);
      const frame = { tMs: getCaptureTimeMs(), detections };
      recording?.addDetections(frame);
      emit('onDetections', frame);
    }
    const recordedBytes = recording?.getRecordedBytes() ?? 0;
    emit('onMonitorValues', computeMonitorValues(state, session, recordedBytes));
  }

  function setSession(session: CaptureSession | null): void {
    state.session = session;
    state.isTrackingObject = false;
    sampleInterval?.remove();
    sampleInterval = session && process.startInterval(emitSample, SAMPLE_INTERVAL_MS);
    emit('onAudioRouteChange', getAudioRoute(state));
  }

  return {
    ...createCameraHardware(phone, state, emit, (stopReason) =>
      recording?.stopRecording(stopReason),
    ),
    ...createFakePhotoCapture(dependencies, state, requireRunningSession),
    addListener,
    getPermission: (permission) => permissions[permission].getPermission(),
    requestPermission: (permission) => permissions[permission].requestPermission(),
    getCapabilities: () => Promise.resolve(phone.capabilities),
    isConfigurationSupported: (configuration) =>
      runAsync(() => resolveSession(phone.capabilities, configuration)).then(
        () => true,
        () => false,
      ),
    applyConfiguration: (configuration) =>
      runAsync(() => {
        assertNotRecording();
        assertGranted('camera');
        if (configuration.isAudioEnabled) assertGranted('microphone');
        const session = resolveSession(phone.capabilities, configuration);
        setSession(session);
        const { width, height } = getCameraView(state, session.primary);
        const { stabilization } = configuration;
        return { width: Math.max(width, height), height: Math.min(width, height), stabilization };
      }),
    stopCamera: () =>
      runAsync(() => {
        assertNotRecording();
        setSession(null);
      }),
    setCameraControls: (controls) =>
      runAsync(() => {
        if (state.session) assertControlsSupported(state.session.primary.lens, controls);
        state.controls = controls;
      }),
    async startRecording(options) {
      assertNotRecording();
      const session = requireRunningSession();
      assertCanRecord(dependencies, session, options);
      recording = startFakeRecording(dependencies, state, session, options, {
        onRecordingStarted: (start) => emit('onRecordingStarted', start),
        onRecordingFinished(result) {
          recording = null;
          lastResult = result;
          emit('onRecordingFinished', result);
        },
      });
      try {
        await recording.writerReady;
      } catch (error) {
        recording = null;
        throw createEngineError('ERR_WRITE_FAILED', String(error));
      }
    },
    stopRecording: () => runAsync(() => recording?.stopRecording('requested')),
    getRecordingState: () =>
      Promise.resolve({ activeTakeId: recording?.takeId ?? null, lastResult }),
    async switchCamera(source) {
      const { configuration, primary } = requireRunningSession();
      const { pipeline, primarySource, secondarySource, isMultiCamera } = configuration;
      if (pipeline !== 'video' && pipeline !== 'vlog') {
        throw createEngineError('ERR_INVALID_STATE', `pipeline=${pipeline} cannot switch camera`);
      }
      const session = resolveSession(phone.capabilities, {
        ...configuration,
        primarySource: source,
        secondarySource:
          source.lensId === secondarySource?.lensId ? primarySource : secondarySource,
      });
      const { width, height } = session.primary.format;
      if (width !== primary.format.width || height !== primary.format.height) {
        throw createEngineError(
          'ERR_INVALID_ARGUMENT',
          `formatId=${source.formatId} differs in size`,
        );
      }
      if (!isMultiCamera) await process.wait(SINGLE_CAMERA_SWITCH_MS);
      if (state.session?.configuration === configuration) setSession(session);
      return getCaptureTimeMs();
    },
    startObjectTracking: (point) =>
      runAsync(() => {
        const view = getCameraView(state, requireRunningSession().primary);
        const object = findObjectAt(media.detectLiveFrame(view), point);
        state.isTrackingObject = object !== undefined;
        // With nothing at the point, a tracker starts on a default box and loses it at once.
        const defaultBox = { x: point.x - 0.05, y: point.y - 0.05, width: 0.1, height: 0.1 };
        return object ?? { kind: 'object', confidence: 0.1, ...defaultBox };
      }),
    stopObjectTracking() {
      state.isTrackingObject = false;
      return Promise.resolve();
    },
    listAudioInputs: () => Promise.resolve(getAudioRoute(state).inputs),
    getThermalState: () => Promise.resolve(state.thermalState),
    getDiagnostics() {
      const { model, osVersion } = phone;
      return Promise.resolve({ deviceModel: model, osVersion, droppedFrameCount: 0, logLines: [] });
    },

    emit,
    getConfiguration: () => state.session?.configuration ?? null,
    getControls: () => state.controls,
    getView(source) {
      const resolvedSource = source === 'reaction_clip' ? null : getRunningSession()?.[source];
      return resolvedSource ? getCameraView(state, resolvedSource) : null;
    },
    setPermission: (permission, status) => permissions[permission].setPermission(status),
    setPromptAnswer: (permission, status) => permissions[permission].setPromptAnswer(status),
  };
}
