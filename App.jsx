import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { StartupLoader } from './src/components/app/StartupLoader';
import { DialogProvider } from './src/components/ui/DialogProvider';
import { OverlayHost } from './src/components/ui/Overlay';
import { ToastHost } from './src/components/ui/ToastHost';
import { showErrorMessage } from './src/components/ui/toasts';
import { RecordsProvider } from './src/contexts/RecordsContext';
import { ServicesProvider } from './src/contexts/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { darkTheme, lightTheme } from './src/theme/theme';

function reportCorruptDocument() {
  showErrorMessage(
    'Some saved records are damaged and couldn’t be read. See Settings for a copy of them.',
  );
}

/** `services` is everything that touches the device, and `rateTable` is the parsed rate table. */
export function App({ services, rateTable }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={isDark ? darkTheme : lightTheme}>
            <ServicesProvider services={services} rateTable={rateTable}>
              <RecordsProvider onCorruptDocument={reportCorruptDocument}>
                <ErrorBoundary onError={services.hideSplashScreen}>
                  <StartupLoader>
                    <OverlayHost>
                      <DialogProvider>
                        <RootNavigator />
                      </DialogProvider>
                    </OverlayHost>
                  </StartupLoader>
                </ErrorBoundary>
              </RecordsProvider>
            </ServicesProvider>
            <ToastHost />
            <StatusBar style="auto" />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
