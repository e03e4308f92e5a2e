import type { ComponentType, PropsWithChildren } from 'react';

import type {
  CameraModule,
  CameraPreviewViewProps,
  MediaProcessorModule,
  SpeechRecognizerModule,
  StorageModule,
} from '@capture-engine/contract';

import type { Database } from './database';
import type { Files } from './files';
import type { PhotoLibrary, Sharing, VideoPicker } from './media-exchange';
import type { StillImageProps, VideoPlayerProps } from './media-views';
import type { Purchases } from './purchases';
import type { AppState, Battery, Clock, Display, Haptics, Motion, System } from './system';

/** Everything that touches the phone. Each entry point supplies one implementation. */
export interface Services {
  camera: CameraModule;
  mediaProcessor: MediaProcessorModule;
  speechRecognizer: SpeechRecognizerModule;
  storage: StorageModule;
  CameraPreview: ComponentType<CameraPreviewViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  StillImage: ComponentType<StillImageProps>;
  /** Supplies the safe-area frame and insets. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  database: Database;
  files: Files;
  purchases: Purchases;
  photoLibrary: PhotoLibrary;
  videoPicker: VideoPicker;
  sharing: Sharing;
  haptics: Haptics;
  motion: Motion;
  display: Display;
  battery: Battery;
  appState: AppState;
  clock: Clock;
  system: System;
}
