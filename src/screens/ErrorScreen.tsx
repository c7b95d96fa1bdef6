import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/controls/AppText';
import EmptyState from '../components/controls/EmptyState';
import ThemeProvider from '../components/ThemeProvider';
import { useContentStyle } from '../components/useContentStyle';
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
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[useContentStyle(), { paddingTop }]}
    >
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
    screen: { backgroundColor: palette.background },
    detail: { textAlign: 'center' },
  });
