import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/controls/AppText';
import EmptyState from '../components/controls/EmptyState';
import ThemeProvider from '../components/ThemeProvider';
import { useContentStyle, useSideInset } from '../components/useContentStyle';
import { NewerDatabaseError } from '../database/migrateDatabase';
import type { Palette } from '../theme/tokens';
import { useStyles } from '../theme/usePalette';

function ErrorContent({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const paddingTop = useSafeAreaInsets().top;
  const paddingHorizontal = useSideInset();
  return (
    <View style={[styles.screen, { paddingTop, paddingHorizontal }]}>
      <ScrollView contentContainerStyle={useContentStyle()}>
        <EmptyState
          icon="alert"
          title={t('common.loadFailedTitle')}
          message={
            error instanceof NewerDatabaseError
              ? t('common.newerDatabaseMessage')
              : t('common.loadFailedMessage')
          }
          onRetry={() => resetErrorBoundary()}
        />
        <AppText
          selectable
          variant="caption"
          color="onSurfaceVariant"
          style={styles.detail}
        >
          {String(error)}
        </AppText>
      </ScrollView>
    </View>
  );
}

/** Shown when the database cannot be opened or a screen fails to render. It changes no stored data. */
export default function ErrorScreen(props: FallbackProps): ReactElement {
  return (
    <ThemeProvider theme="system">
      <ErrorContent {...props} />
    </ThemeProvider>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    detail: { textAlign: 'center' },
  });
