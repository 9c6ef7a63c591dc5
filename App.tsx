import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/common/ToastHost';
import { RootNavigator } from './src/routes/RootNavigator';
import { SessionStoreProvider } from './src/screens/Launch/SessionStoreProvider';
import { UnexpectedErrorScreen } from './src/screens/Launch/UnexpectedErrorScreen';
import { AppProviders } from './src/store/AppProviders';
import type { Services } from './src/types/services';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppProviders services={services}>
          <SessionStoreProvider>
            <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </SessionStoreProvider>
          <ToastHost />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
