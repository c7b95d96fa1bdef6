import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, SPACE } from '../theme/tokens';

/** The content style of a scrolling screen, which ends `bottomSpace` above the home bar. */
export function useContentStyle(bottomSpace: number = SPACE.lg): ViewStyle {
  return {
    ...COLUMN_STYLE,
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingBottom: useSafeAreaInsets().bottom + bottomSpace,
  };
}
