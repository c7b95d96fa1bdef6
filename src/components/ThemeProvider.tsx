import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { ThemePreference } from '../platform/services';
import { DARK_PALETTE, LIGHT_PALETTE } from '../theme/tokens';
import { PaletteContext } from '../theme/usePalette';

interface ThemeProviderProps {
  theme: ThemePreference;
  children: ReactNode;
}

export default function ThemeProvider({
  theme,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
