import { createContext } from 'react';
import type { AppStores } from '../stores/appStores';
import type { Direction } from '../utils/textDirection';
import { useRequiredContext } from './useRequiredContext';

export const AppStoresContext = createContext<AppStores | null>(null);
AppStoresContext.displayName = 'AppStoresContext';

/** The layout direction: the device's, or that of the user's text inside a row or card. */
export const DirectionContext = createContext<Direction>('ltr');

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext);
}
