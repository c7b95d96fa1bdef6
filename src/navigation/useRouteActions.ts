import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { createNewEntryDestination, type Destination } from './deepLinks';
import type { EditorParameters, StackNavigation } from './routes';

export interface RouteActions {
  openEntry: (parameters: EditorParameters) => void;
  openNewEntry: () => void;
  openSearch: () => void;
}

/** Replaces every screen above Home with `destination`, so that the stack never holds two Editors. */
export function openAboveHome(
  destination: Destination,
): (state: NavigationState) => NavigationAction {
  return state =>
    CommonActions.reset({
      index: 1,
      routes: [{ name: 'Home', key: state.routes[0]?.key }, destination],
    });
}

export function useRouteActions(): RouteActions {
  const navigation = useNavigation<StackNavigation>();
  return {
    openEntry: parameters => {
      Keyboard.dismiss();
      navigation.navigate('Editor', parameters);
    },
    openNewEntry: () =>
      navigation.dispatch(openAboveHome(createNewEntryDestination())),
    openSearch: () => navigation.dispatch(openAboveHome({ name: 'Search' })),
  };
}
