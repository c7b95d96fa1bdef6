import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { StackNavigation } from '../../navigation/routes';
import { useAppStores } from '../appContext';
import ListRow from '../controls/ListRow';
import Section from '../controls/Section';
import SignedInRows from './SignedInRows';

export default function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const email = useStore(useAppStores().settings, state => state.accountEmail);
  return (
    <Section title={t('account.title')}>
      {email === null ? (
        <ListRow
          icon="signIn"
          label={t('account.signInToSync')}
          detail={t('account.signInDetail')}
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <SignedInRows email={email} />
      )}
    </Section>
  );
}
