import type { PermissionStatus } from '@capture-engine/contract';

import type { FakeDisk } from './fake-disk';

export interface FakePermission {
  getPermission: () => Promise<PermissionStatus>;
  /** As on a phone, only the first request prompts the user. */
  requestPermission: () => Promise<PermissionStatus>;
  isGranted: () => boolean;
  /** Simulates a change in the system settings. */
  setPermission: (status: PermissionStatus) => void;
  /** The default answer is `granted`. */
  setPromptAnswer: (status: PermissionStatus) => void;
}

export function createFakePermission(
  disk: FakeDisk,
  name: string,
  initialStatus: PermissionStatus,
): FakePermission {
  const uri = `file:///system/permissions/${name}`;
  let promptAnswer: PermissionStatus = 'granted';
  const getStatus = () => (disk.readText(uri) ?? initialStatus) as PermissionStatus;

  return {
    getPermission: () => Promise.resolve(getStatus()),
    requestPermission() {
      if (getStatus() === 'undetermined') disk.writeFile(uri, promptAnswer);
      return Promise.resolve(getStatus());
    },
    isGranted: () => getStatus() === 'granted',
    setPermission: (status) => disk.writeFile(uri, status),
    setPromptAnswer(status) {
      promptAnswer = status;
    },
  };
}
