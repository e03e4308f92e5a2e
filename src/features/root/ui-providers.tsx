import { DarkTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/services/services-context';
import { useSetting } from '@/store/settings';
import { paperTheme } from '@/ui/paper-theme';
import { GlassContext } from '@/ui/scrim';
import { SelectionHapticContext } from '@/ui/segmented-control';
import { colors } from '@/ui/theme';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function UiProviders({ children }: PropsWithChildren): ReactElement {
  const { SafeAreaProvider, haptics } = useServices();
  const isGlassEnabled = useSetting('isGlassEnabled');

  return (
    <SafeAreaProvider>
      <GestureHandlerRootView>
        <ThemeProvider value={navigationTheme}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <GlassContext value={isGlassEnabled}>
              <SelectionHapticContext value={() => haptics.playHaptic('tick')}>
                {children}
              </SelectionHapticContext>
            </GlassContext>
          </PaperProvider>
        </ThemeProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
