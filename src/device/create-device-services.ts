import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/services';
import {
  camera,
  CameraPreview,
  mediaProcessor,
  speechRecognizer,
  storage,
} from '@capture-engine/native-modules';

import { appState } from './app-state';
import { battery } from './battery';
import { database } from './database';
import { display } from './display';
import { createFiles } from './files/create-files';
import { haptics } from './haptics';
import { photoLibrary, sharing, videoPicker } from './media-exchange';
import { motion } from './motion';
import { createPurchases } from './purchases/create-purchases';
import { StillImage } from './still-image';
import { system } from './system';
import { VideoPlayer } from './video-player';

export function createDeviceServices(): Services {
  return {
    camera,
    mediaProcessor,
    speechRecognizer,
    storage,
    CameraPreview,
    VideoPlayer,
    StillImage,
    SafeAreaProvider,
    database,
    files: createFiles(),
    purchases: createPurchases(),
    photoLibrary,
    videoPicker,
    sharing,
    haptics,
    motion,
    display,
    battery,
    appState,
    clock: { getTimeMs: () => Date.now() },
    system,
  };
}
