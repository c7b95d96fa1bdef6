import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import AppIcon, { type AppIconName } from './AppIcon';
import AppText from './AppText';
import Logo from './Logo';
import TextButton from './TextButton';

export interface EmptyStateProps {
  /** When absent, the app's logo is shown. */
  icon?: AppIconName;
  title: string;
  message: string;
  onRetry?: () => void;
}

/** Fills a screen that has nothing to show, or that could not load. */
export default function EmptyState({
  icon,
  title,
  message,
  onRetry,
}: EmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      {icon ? (
        <AppIcon name={icon} color="outline" size={48} />
      ) : (
        <Logo size={96} />
      )}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <TextButton
          variant="filled"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xxl,
  },
  title: { textAlign: 'center', marginTop: SPACE.sm },
  message: { textAlign: 'center', maxWidth: 400, marginBottom: SPACE.md },
});
