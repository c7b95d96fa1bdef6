import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  FLOATING_SHADOW,
  RADIUS,
  SPACE,
  type Palette,
} from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { useAppStores } from '../appContext';
import AppText from '../controls/AppText';
import { useAnnouncement } from '../useAnnouncement';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
/** Clears the floating button, and the keyboard bar when the keyboard is open. */
const BOTTOM_OFFSET = 88;

export default function Toast(): ReactElement | null {
  const styles = useStyles(buildStyles);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const { toast, hideToast } = useStore(useAppStores().toasts);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) {
      return;
    }
    const readingTimeMs = toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(hideToast, BASE_DURATION_MS + readingTimeMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    toast && (
      <KeyboardStickyView style={[styles.container, { bottom }]}>
        <View testID="toast" style={styles.toast}>
          <AppText variant="preview" color="surface">
            {toast.message}
          </AppText>
        </View>
      </KeyboardStickyView>
    )
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      start: SPACE.lg,
      end: SPACE.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: 560,
      paddingHorizontal: SPACE.xl,
      paddingVertical: SPACE.md,
      borderRadius: RADIUS.control,
      backgroundColor: palette.onSurface,
      boxShadow: FLOATING_SHADOW,
    },
  });
