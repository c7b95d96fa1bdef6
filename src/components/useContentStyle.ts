import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_STYLE, SPACE } from '../theme/tokens';

/** The larger side inset, which a screen keeps clear on both sides. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}

/**
 * The padding that centres the content column in a scroll view. `alignSelf` cannot, because
 * iOS moves the content view of a right-to-left scroll view to its edge.
 */
export function useColumnPadding(): number {
  const width = useWindowDimensions().width - 2 * useSideInset();
  return Math.max(width - COLUMN_STYLE.maxWidth, 0) / 2;
}

/** The content style of a scrolling screen, which ends `bottomSpace` above the home bar. */
export function useContentStyle(bottomSpace: number = SPACE.lg): ViewStyle {
  return {
    flexGrow: 1,
    paddingHorizontal: useColumnPadding() + SPACE.lg,
    paddingBottom: useSafeAreaInsets().bottom + bottomSpace,
  };
}
