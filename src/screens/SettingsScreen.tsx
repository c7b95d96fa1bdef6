import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import AccountSection from '../components/account/AccountSection';
import ListRow from '../components/controls/ListRow';
import Section from '../components/controls/Section';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ThemeSection from '../components/settings/ThemeSection';
import TransferRows from '../components/settings/TransferRows';
import { useContentStyle } from '../components/useContentStyle';
import type { ScreenProps } from '../navigation/routes';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={useContentStyle()}>
        <ThemeSection />
        <AccountSection />
        <Section title={t('settings.yourEntries')}>
          <TransferRows />
          <ListRow
            icon="history"
            label={t('settings.recentlyDeleted')}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}
