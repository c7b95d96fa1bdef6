import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { StackNavigation } from '../../navigation/routes';
import { useAppStores } from '../appContext';
import Banner from '../controls/Banner';
import TextButton from '../controls/TextButton';

/** Shown after a sign-out that the user did not ask for. */
export default function SignedOutBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { settings, showToast } = useAppStores();
  const { hasSessionExpired, updateSettings } = useStore(settings);
  if (!hasSessionExpired) {
    return null;
  }
  const handleDismiss = (): void => {
    updateSettings({ hasSessionExpired: false }).catch(() =>
      showToast(t('settings.saveFailed')),
    );
  };
  return (
    <Banner
      icon="offline"
      color="onSurfaceVariant"
      message={t('account.sessionExpired')}
    >
      <TextButton label={t('common.dismiss')} onPress={handleDismiss} />
      <TextButton
        label={t('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Banner>
  );
}
