import {StatusBar} from 'expo-status-bar';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {AppConfigContext} from './contexts/AppConfigContext';
import ClockProvider from './contexts/ClockProvider';
import {DeviceServicesContext} from './contexts/DeviceServicesContext';
import DialogProvider from './contexts/DialogProvider';
import ToastProvider from './contexts/ToastProvider';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './navigation/screens/recovery/RecoveryScreen';
import type {AppDependencies, AppStore} from './redux/store';
import ThemeProvider from './theme/ThemeProvider';

type AppProps = AppDependencies & {store: AppStore};

const App = ({config, services, store}: AppProps) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppConfigContext value={config}>
        <DeviceServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <ToastProvider>
                <DialogProvider>
                  <ErrorBoundary FallbackComponent={RecoveryScreen}>
                    <ClockProvider>
                      <RootNavigator />
                    </ClockProvider>
                  </ErrorBoundary>
                </DialogProvider>
              </ToastProvider>
            </ThemeProvider>
          </StoreProvider>
        </DeviceServicesContext>
      </AppConfigContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
