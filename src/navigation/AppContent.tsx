import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppStoresContext } from '../components/appContext';
import OverlayProvider from '../components/overlays/OverlayProvider';
import Toast from '../components/overlays/Toast';
import ThemeProvider from '../components/ThemeProvider';
import { startBackgroundWork, type AppStores } from '../stores/appStores';
import AppNavigator from './AppNavigator';

/** The app once its database is open. */
export default function AppContent({
  stores,
}: {
  stores: AppStores;
}): ReactElement {
  const theme = useStore(stores.settings, settings => settings.theme);

  useLayoutEffect(() => stores.services.setNativeTheme(theme), [stores, theme]);
  useEffect(() => startBackgroundWork(stores), [stores]);

  return (
    <AppStoresContext value={stores}>
      <ThemeProvider theme={theme}>
        <OverlayProvider>
          <AppNavigator />
        </OverlayProvider>
        <Toast />
      </ThemeProvider>
    </AppStoresContext>
  );
}
