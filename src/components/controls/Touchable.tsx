import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../theme/usePalette';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a ripple, and pressed and disabled states. */
export default function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: palette.pressedLayer, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [
        styles.rippleBounds,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  rippleBounds: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.38 },
});
