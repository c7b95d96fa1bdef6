import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  RADIUS,
  SPACE,
  TOUCH_TARGET_SIZE,
  type Palette,
} from '../../theme/tokens';
import { usePalette, useStyles } from '../../theme/usePalette';
import AppText from './AppText';
import Touchable from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  plain: 'primary',
  destructive: 'error',
} as const;

interface TextButtonProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export default function TextButton({
  label,
  variant = 'plain',
  isBusy = false,
  disabled,
  onPress,
}: TextButtonProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minHeight: TOUCH_TARGET_SIZE,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.lg,
      borderRadius: RADIUS.sheet,
    },
    filled: {
      minHeight: 52,
      paddingHorizontal: SPACE.xxl,
      backgroundColor: palette.primary,
    },
    label: { flexShrink: 1, textAlign: 'center' },
  });
