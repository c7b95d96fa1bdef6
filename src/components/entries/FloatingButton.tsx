import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLUMN_STYLE,
  FLOATING_SHADOW,
  RADIUS,
  SPACE,
  type Palette,
} from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import AppIcon from '../controls/AppIcon';
import AppText from '../controls/AppText';
import Touchable from '../controls/Touchable';

const BUTTON_HEIGHT = 56;

/** The room that a list leaves for the button. */
export const FLOATING_BUTTON_SPACE = BUTTON_HEIGHT + 2 * SPACE.lg;

interface FloatingButtonProps {
  label: string;
  isHighlighted: boolean;
  onPress: () => void;
}

export default function FloatingButton({
  label,
  isHighlighted,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { bottom } = useSafeAreaInsets();
  const color = isHighlighted ? 'onPrimary' : 'onPrimaryContainer';
  return (
    <View style={[styles.container, { bottom }]}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.button, isHighlighted && styles.highlighted]}
      >
        <AppIcon name="add" color={color} />
        <AppText variant="button" color={color}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      ...COLUMN_STYLE,
      position: 'absolute',
      alignItems: 'flex-end',
      padding: SPACE.lg,
      pointerEvents: 'box-none',
    },
    button: {
      minHeight: BUTTON_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingStart: SPACE.lg,
      paddingEnd: SPACE.xl,
      borderRadius: RADIUS.control,
      backgroundColor: palette.primaryContainer,
      boxShadow: FLOATING_SHADOW,
    },
    highlighted: {
      backgroundColor: palette.primary,
      boxShadow: `0 0 0 6px ${palette.primaryContainer}`,
    },
  });
