import type GUI from 'lil-gui';

import type { CapturePermission } from '@capture-engine/contract';

import { addButton, addChoice, addToggle } from './panel-controls';
import type { FakePermission } from '../../test/fakes/fake-permission';
import type { DevServices } from '../create-dev-services';

const SLOW_STORE_DELAY_MS = 30_000;

type PermissionControls = Pick<FakePermission, 'getPermission' | 'setPermission'>;

export function addPermissionControls(section: GUI, services: DevServices): void {
  const { appState, camera, disk, photoLibrary, speechRecognizer } = services;
  const selectCapturePermission = (name: CapturePermission): PermissionControls => ({
    getPermission: () => camera.getPermission(name),
    setPermission: (status) => camera.setPermission(name, status),
  });
  const permissionsByLabel: Record<string, PermissionControls> = {
    Camera: selectCapturePermission('camera'),
    Microphone: selectCapturePermission('microphone'),
    Photos: photoLibrary,
    Speech: speechRecognizer,
  };

  for (const [label, permission] of Object.entries(permissionsByLabel)) {
    const controller = addChoice(
      section,
      label,
      ['undetermined', 'granted', 'denied'],
      'undetermined',
      (status) => {
        // On a phone, the user leaves the app to change a permission.
        appState.setForeground(false);
        permission.setPermission(status);
        appState.setForeground(true);
      },
    );
    const showStatus = async (): Promise<void> => {
      Object.assign(controller.object, { value: await permission.getPermission() });
      controller.updateDisplay();
    };
    disk.addChangeListener(() => void showStatus());
    void showStatus();
  }
}

export function addStoreControls(section: GUI, { purchases }: DevServices): void {
  addChoice(
    section,
    'Outcome',
    ['success', 'pending', 'cancelled', 'failed'],
    'success',
    (outcome) => purchases.setOutcome(outcome),
  );
  addToggle(section, 'Offline', false, (isOffline) => purchases.setOnline(!isOffline));
  addToggle(section, 'Slow', false, (isSlow) =>
    purchases.setResponseDelayMs(isSlow ? SLOW_STORE_DELAY_MS : 0),
  );
  addButton(section, 'Approve purchase', () => purchases.setOwnership('purchase'));
  addButton(section, 'Grant through family', () => purchases.setOwnership('family'));
  addButton(section, 'Refund', () => purchases.setOwnership('not_owned'));
}

export function addSpeechControls(section: GUI, { speechRecognizer }: DevServices): void {
  addToggle(section, 'Available', true, (isAvailable) =>
    speechRecognizer.setOnDeviceAvailable(isAvailable),
  );
  const utterance = { transcript: '' };
  const controller = section
    .add(utterance, 'transcript')
    .name('Transcript')
    .onChange(() => speechRecognizer.emitTranscript(utterance.transcript))
    .onFinishChange(() => {
      speechRecognizer.emitTranscript(utterance.transcript, true);
      utterance.transcript = '';
      controller.updateDisplay();
    });
}
