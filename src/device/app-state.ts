import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '@/services/system';

export const appState: AppState = {
  isInForeground: () => NativeAppState.currentState !== 'background',
  addForegroundListener(listener) {
    let wasInForeground = appState.isInForeground();
    return NativeAppState.addEventListener('change', (status) => {
      const isInForeground = status !== 'background';
      if (isInForeground === wasInForeground) return;
      wasInForeground = isInForeground;
      listener(isInForeground);
    });
  },
};
