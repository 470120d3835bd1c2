import { useStore } from '@nanostores/react';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LaunchFailureScreen } from '@/features/onboarding';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformAdapters } from '@/platform';
import { AppService } from '@/services';
import { AppServiceContext } from '@/shared/context/AppServiceContext';
import { fontAssets, ThemeProvider } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** Both props are read once, on mount. */
interface AppProps {
  adapters: PlatformAdapters;
  relayUrl: string;
}

export function App({ adapters, relayUrl }: AppProps) {
  const [appService] = useState(() => new AppService({ adapters, relayUrl }));
  const { status } = useStore(appService.state);
  const appearance = useStore(appService.appearance.setting);
  const colorScheme = appearance === 'system' ? undefined : appearance;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app is still usable with the system font.
  const canRender = areFontsLoaded || fontError !== null;

  useEffect(() => {
    void appService.launch();
    return () => void appService.stop();
  }, [appService]);

  // Keyboards, pickers and system dialogs do not read the theme.
  useEffect(() => Appearance.setColorScheme(colorScheme ?? 'unspecified'), [colorScheme]);

  // The launch loads the appearance, so the first visible frame has the chosen colours.
  useEffect(() => {
    if (canRender && status !== 'launching') SplashScreen.hide();
  }, [canRender, status]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider colorScheme={colorScheme}>
            <AppServiceContext value={appService}>
              <ErrorBoundary FallbackComponent={RenderErrorFallback}>
                {canRender && <RootNavigator />}
              </ErrorBoundary>
            </AppServiceContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RenderErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return <LaunchFailureScreen reason="renderError" onRetry={resetErrorBoundary} />;
}
