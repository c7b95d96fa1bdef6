import {
  Platform,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { usePalette } from '../../theme/usePalette';
import type { Direction } from '../../utils/textDirection';

/** The colour and direction props of every text input. */
export function useInputAppearance(
  direction: Direction,
  style: StyleProp<TextStyle>,
): TextInputProps {
  const palette = usePalette();
  return {
    placeholderTextColor: palette.onSurfaceVariant,
    cursorColor: palette.primary,
    selectionHandleColor: palette.primary,
    // iOS derives a translucent highlight from the caret's colour. Android paints it as given.
    selectionColor:
      Platform.OS === 'ios' ? palette.primary : palette.primaryContainer,
    // In landscape, Android would otherwise cover the screen with its own editor.
    disableFullscreenUI: true,
    style: [
      {
        color: palette.onSurface,
        // An input's textAlign is physical, whatever the layout direction.
        textAlign: direction === 'rtl' ? 'right' : 'left',
        writingDirection: direction,
      },
      style,
    ],
  };
}
