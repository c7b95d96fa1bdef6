import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DirectionView from './src/components/controls/DirectionView';
import { useAsyncResource } from './src/components/useAsyncResource';
import AppContent from './src/navigation/AppContent';
import type { Services } from './src/platform/services';
import ErrorScreen from './src/screens/ErrorScreen';
import { getAppInstance } from './src/stores/appInstance';

export default function App({
  services,
}: {
  services: Services;
}): ReactElement {
  const { direction } = services.getLocale();
  const { i18n, loadStores } = getAppInstance(services);
  const [stores, retryLoading] = useAsyncResource(loadStores);

  useEffect(() => {
    if (stores.status !== 'loading') {
      services.hideLaunchScreen();
    }
  }, [services, stores.status]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DirectionView direction={direction} style={styles.root}>
              {stores.status === 'failed' && (
                <ErrorScreen
                  error={stores.error}
                  resetErrorBoundary={retryLoading}
                />
              )}
              {stores.status === 'loaded' && (
                <ErrorBoundary FallbackComponent={ErrorScreen}>
                  <AppContent stores={stores.value} />
                </ErrorBoundary>
              )}
            </DirectionView>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
