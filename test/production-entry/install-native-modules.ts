import { File } from 'expo-file-system';

import { createNativeSqlite } from './native-sqlite';
import { createFakeServices } from '../fakes/create-fake-services';
import { createFakeDatabase } from '../fakes/fake-database';
import { createFakeDisk, type FakeDisk } from '../fakes/fake-disk';
import { installNativeIap } from '../support/device/native-iap';

/** Gives the fake capture engine the files that the app sees through expo-file-system. */
function createSharedDisk(): FakeDisk {
  const getExistingFile = (uri: string) => (new File(uri).exists ? new File(uri) : null);
  return {
    ...createFakeDisk(),
    readFile: (uri) => getExistingFile(uri)?.bytesSync() ?? null,
    getSizeBytes: (uri) => getExistingFile(uri)?.size ?? null,
    writeFile: (uri, contents) => new File(uri).writeSync(contents),
    appendFile: (uri, contents) => new File(uri).writeSync(contents, { append: true }),
  };
}

/** Registers the native modules for which jest-expo has no working mock. */
export function installNativeModules(): { savedAssetUris: string[] } {
  const services = createFakeServices({ disk: createSharedDisk() });
  const savedAssetUris: string[] = [];
  const getPermission = (isWriteOnly: boolean) => ({ status: isWriteOnly ? 'granted' : 'denied' });

  installNativeIap('ios');
  Object.assign(globalThis.expo.modules, {
    Camera: services.camera,
    MediaProcessor: services.mediaProcessor,
    SpeechRecognizer: services.speechRecognizer,
    Storage: services.storage,
    ExpoSQLite: createNativeSqlite(createFakeDatabase(services.process, createFakeDisk())),
    ExpoMediaLibraryNext: {
      getPermissionsAsync: getPermission,
      requestPermissionsAsync: getPermission,
      Asset: class {
        constructor(readonly id: string) {}
        static create(uri: string) {
          return { id: `ph://${savedAssetUris.push(uri)}` };
        }
        getUri() {
          return this.id;
        }
      },
    },
  });
  return { savedAssetUris };
}
