import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DirectionContext, useAppStores } from '../components/appContext';
import { useOverlays } from '../components/overlays/overlayContext';
import EditorScreen from '../screens/EditorScreen';
import HomeScreen from '../screens/HomeScreen';
import MoveBulletScreen from '../screens/MoveBulletScreen';
import PhotoViewerScreen from '../screens/PhotoViewerScreen';
import RecentlyDeletedScreen from '../screens/RecentlyDeletedScreen';
import SearchScreen from '../screens/SearchScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import { DARK_PALETTE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { parseDeepLink } from './deepLinks';
import type { RouteParameters } from './routes';
import { openAboveHome } from './useRouteActions';

const Stack = createNativeStackNavigator<RouteParameters>();

export default function AppNavigator(): ReactElement {
  const { services } = useAppStores();
  const { closeOverlay } = useOverlays();
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  const animation = useReducedMotion() ? 'fade' : 'default';

  useEffect(
    () =>
      services.subscribeToDeepLinks(url => {
        const destination = parseDeepLink(url);
        if (destination) {
          closeOverlay();
          navigationRef.dispatch(openAboveHome(destination));
        }
      }),
    [services, navigationRef, closeOverlay],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={use(DirectionContext)}
      theme={{
        ...DefaultTheme,
        dark: palette === DARK_PALETTE,
        colors: { ...DefaultTheme.colors, background: palette.background },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          // iOS would otherwise take a swipe to complete for a swipe back.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="MoveBullet" component={MoveBulletScreen} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
