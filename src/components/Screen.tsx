import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { ColorName } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { useAppStores } from './appContext';
import Banner from './controls/Banner';
import { useSideInset } from './useContentStyle';

interface ScreenProps {
  header: ReactNode;
  backgroundColor?: ColorName;
  children: ReactNode;
}

/** Keeps clear of the top and side insets. Scrolling content adds the bottom inset itself. */
export default function Screen({
  header,
  backgroundColor = 'background',
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top;
  const paddingHorizontal = useSideInset();
  const { hasWriteFailed } = useStore(useAppStores().database.saveStatus);
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: palette[backgroundColor],
          paddingTop,
          paddingHorizontal,
        },
      ]}
    >
      {header}
      {hasWriteFailed && (
        <Banner icon="alert" color="error" message={t('common.saveFailed')} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
