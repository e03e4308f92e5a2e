import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { System } from '@/services/system';

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  createUuid: randomUUID,
  getLocales: () => getLocales().map(({ languageTag }) => languageTag),
  openAppSettings: () => Linking.openSettings(),
};
