import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SPACE, type Palette } from '../../theme/tokens';
import { usePalette, useStyles } from '../../theme/usePalette';
import { useAppStores } from '../appContext';
import AppText from '../controls/AppText';
import StepHeading from './StepHeading';

export default function FirstSyncStep(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(buildStyles);
  const { transferredCount } = useStore(useAppStores().account);
  return (
    <>
      <StepHeading
        title={t('account.firstSyncTitle')}
        message={t('account.firstSyncMessage')}
      />
      <View accessible aria-busy style={styles.progress}>
        <ActivityIndicator color={palette.primary} />
        <AppText style={styles.progressText}>
          {transferredCount === 0
            ? t('account.connecting')
            : t('account.syncedItemCount', { count: transferredCount })}
        </AppText>
      </View>
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    progress: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.lg,
      marginTop: SPACE.sm,
      padding: SPACE.xl,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    progressText: { flex: 1 },
  });
