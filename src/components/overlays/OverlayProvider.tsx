import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Palette } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import DirectionView from '../controls/DirectionView';
import DialogCard from './DialogCard';
import MenuSheet from './MenuSheet';
import {
  IsOverlayOpenContext,
  OverlayContext,
  type Dialog,
  type Menu,
  type OverlayAction,
  type Overlays,
} from './overlayContext';

/** Menus and dialogs share one modal, because iOS cannot present one while it dismisses another. */
export default function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const [overlay, setOverlay] = useState<Menu | Dialog | null>(null);
  const overlays = useMemo<Overlays>(() => {
    const showOverlay = (nextOverlay: Menu | Dialog): void => {
      Keyboard.dismiss();
      setOverlay(nextOverlay);
    };
    return {
      showMenu: showOverlay,
      showDialog: showOverlay,
      closeOverlay: () => setOverlay(null),
    };
  }, []);

  const handleClose = overlays.closeOverlay;
  const handleAction = (action: OverlayAction): void => {
    handleClose();
    action.onPress?.();
  };

  return (
    <OverlayContext value={overlays}>
      <IsOverlayOpenContext value={overlay !== null}>
        {children}
      </IsOverlayOpenContext>
      {overlay && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={[
            'portrait',
            'portrait-upside-down',
            'landscape',
          ]}
          onRequestClose={handleClose}
        >
          {/* On Android a modal is another window, outside the app's gesture root. */}
          <GestureHandlerRootView>
            <DirectionView
              style={styles.backdrop}
              // VoiceOver's escape gesture reaches only a native ancestor of the focused view.
              collapsable={false}
              onAccessibilityEscape={handleClose}
            >
              <Pressable
                role="button"
                aria-label={t('common.dismiss')}
                onPress={handleClose}
                style={StyleSheet.absoluteFill}
              />
              {'items' in overlay ? (
                <MenuSheet
                  menu={overlay}
                  onAction={handleAction}
                  onClose={handleClose}
                />
              ) : (
                <DialogCard dialog={overlay} onAction={handleAction} />
              )}
            </DirectionView>
          </GestureHandlerRootView>
        </Modal>
      )}
    </OverlayContext>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: palette.backdrop },
  });
