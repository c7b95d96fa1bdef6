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

function getEditorEntryId(route: {
  name: string;
  params?: object;
}): string | null {
  return route.name === 'Editor'
    ? (route.params as EditorParameters).entryId
    : null;
}

/**
 * Replaces every screen above Home with `destination`, so that the stack never holds two
 * Editors. An Editor that already shows the entry stays, with its caret and undo history.
 */
export function openAboveHome(
  destination: Destination,
): (state: NavigationState) => NavigationAction {
  const entryId = getEditorEntryId(destination);
  return ({ routes }) => {
    const openRoute =
      entryId && routes.find(route => getEditorEntryId(route) === entryId);
    return CommonActions.reset({
      index: 1,
      routes: [
        { name: 'Home', key: routes[0]?.key },
        openRoute
          ? { name: 'Editor', key: openRoute.key, params: openRoute.params }
          : destination,
      ],
    });
  };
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
