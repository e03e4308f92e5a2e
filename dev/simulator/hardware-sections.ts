import type GUI from 'lil-gui';

import type { AudioInput } from '@capture-engine/contract';

import { addButton, addChoice, addToggle } from './panel-controls';
import type { DevServices } from '../create-dev-services';

const FREE_BYTES_BY_LABEL = { '64 GB': 64e9, '2 GB': 2e9, '300 MB': 300e6, '100 MB': 100e6 };
const MICROPHONES: AudioInput[] = [
  { id: 'wired', name: 'Wired microphone', kind: 'wired' },
  { id: 'usb', name: 'USB microphone', kind: 'usb' },
  { id: 'wireless', name: 'Wireless microphone', kind: 'wireless' },
];

export function addConditionControls(
  section: GUI,
  { appState, battery, camera, storage }: DevServices,
): void {
  section
    .add({ percent: 100 * (battery.status.level ?? 1) }, 'percent', 0, 100, 1)
    .name('Battery %')
    .onChange((percent: number) => battery.setStatus({ level: percent / 100 }));
  addToggle(section, 'Charging', false, (isCharging) => battery.setStatus({ isCharging }));
  addChoice(section, 'Heat', ['nominal', 'fair', 'serious', 'critical'], 'nominal', (state) =>
    camera.setThermalState(state),
  );
  addChoice(section, 'Free space', FREE_BYTES_BY_LABEL, 64e9, (bytes) =>
    storage.setFreeBytes(bytes),
  );
  addToggle(section, 'Phone call', false, (isActive) =>
    camera.setCameraInterruption(isActive ? 'phone_call' : null),
  );
  addToggle(section, 'In background', false, (isInBackground) =>
    appState.setForeground(!isInBackground),
  );
}

export function addAccessoryControls(section: GUI, { camera, storage }: DevServices): void {
  addToggle(section, 'USB-C drive', false, (isConnected) =>
    isConnected ? storage.connectDrive() : storage.disconnectDrive(),
  );
  for (const input of MICROPHONES) {
    addToggle(section, input.name, false, (isConnected) =>
      isConnected ? camera.connectAudioInput(input) : camera.disconnectAudioInput(input.id),
    );
  }
}

export function addHardwareButtons(section: GUI, { camera }: DevServices): void {
  addButton(section, 'Camera button', () => camera.pressHardwareButton('camera'));
  addButton(section, 'Volume up', () => camera.pressHardwareButton('volume_up'));
  addButton(section, 'Volume down', () => camera.pressHardwareButton('volume_down'));
}
