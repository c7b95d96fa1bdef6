import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, type Palette } from '../../../theme/tokens';
import { useStyles } from '../../../theme/usePalette';
import AppText from '../../controls/AppText';
import IconButton from '../../controls/IconButton';
import { useAnnouncement } from '../../useAnnouncement';
import { useSideInset } from '../../useContentStyle';
import type { PhotoPagerProps } from './PhotoPager';

interface ViewerControlsProps extends PhotoPagerProps {
  onDelete: () => void;
}

/** The bar above the photo, and the buttons that change the photo without a swipe. */
export default function ViewerControls({
  photos,
  index,
  onIndexChange,
  onClose,
  onDelete,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { top, bottom } = useSafeAreaInsets();
  const headerPadding = {
    paddingTop: top + SPACE.xs,
    paddingHorizontal: useSideInset() + SPACE.xs,
  };
  const numbers = { position: index + 1, total: photos.length };
  useAnnouncement(t('photos.label', numbers));

  return (
    <>
      <View style={[styles.header, headerPadding]}>
        <IconButton icon="close" label={t('photos.close')} onPress={onClose} />
        <AppText role="heading" maxFontSizeMultiplier={1.5}>
          {t('photos.position', numbers)}
        </AppText>
        <IconButton
          icon="delete"
          label={t('common.delete')}
          onPress={onDelete}
        />
      </View>
      {photos.length > 1 && (
        <View style={[styles.pageButtons, { bottom: bottom + SPACE.lg }]}>
          <View style={styles.mirrored}>
            <IconButton
              icon="chevron"
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => onIndexChange(index - 1)}
            />
          </View>
          <IconButton
            icon="chevron"
            label={t('photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    header: {
      position: 'absolute',
      top: 0,
      width: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingBottom: SPACE.xs,
      backgroundColor: palette.backdrop,
    },
    pageButtons: {
      position: 'absolute',
      alignSelf: 'center',
      flexDirection: 'row',
      gap: SPACE.lg,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.backdrop,
    },
    mirrored: { transform: [{ scaleX: -1 }] },
  });
