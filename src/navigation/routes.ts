import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export interface EditorParameters {
  entryId: string;
  /** True when no entry has `entryId` yet. */
  isNew?: boolean;
  /** The bullet to scroll to and highlight. */
  bulletId?: string;
}

export type RouteParameters = {
  Home: undefined;
  Editor: EditorParameters;
  PhotoViewer: { entryId: string; bulletId: string; photoId: string };
  MoveBullet: { entryId: string; bulletId: string };
  Search: undefined;
  Settings: undefined;
  SignIn: undefined;
  RecentlyDeleted: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;

export type StackNavigation = NativeStackNavigationProp<RouteParameters>;
