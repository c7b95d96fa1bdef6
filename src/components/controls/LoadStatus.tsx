import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { usePalette } from '../../theme/usePalette';
import EmptyState, { type EmptyStateProps } from './EmptyState';

/** Most reads finish sooner, and then no spinner flashes. */
const SPINNER_DELAY_MS = 300;

interface LoadStatusProps {
  status: 'loading' | 'loaded' | 'failed';
  /** Shown when the read succeeded and found nothing. */
  emptyState: EmptyStateProps;
  onRetry: () => void;
}

/** What a screen shows in place of its content. */
export default function LoadStatus({
  status,
  emptyState,
  onRetry,
}: LoadStatusProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  if (status === 'loaded') {
    return <EmptyState {...emptyState} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert"
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
        onRetry={onRetry}
      />
    );
  }
  return (
    <Animated.View
      entering={FadeIn.delay(SPINNER_DELAY_MS)}
      style={styles.spinner}
    >
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={palette.primary}
        size="large"
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center' },
});
