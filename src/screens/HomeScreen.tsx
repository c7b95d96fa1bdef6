import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignedOutBanner from '../components/account/SignedOutBanner';
import { useAppStores } from '../components/appContext';
import IconButton from '../components/controls/IconButton';
import EntryList from '../components/entries/EntryList';
import FloatingButton, {
  FLOATING_BUTTON_SPACE,
} from '../components/entries/FloatingButton';
import HomeEntryCard from '../components/entries/HomeEntryCard';
import { usePagedList } from '../components/entries/usePagedList';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ShortcutView from '../components/ShortcutView';
import type { ScreenProps } from '../navigation/routes';
import { useRouteActions } from '../navigation/useRouteActions';
import { createEntryListStore } from '../stores/entryListStore';
import { usePalette } from '../theme/usePalette';

export default function HomeScreen({
  navigation,
}: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { RefreshControl } = useAppStores().services;
  const { openNewEntry, openSearch } = useRouteActions();
  const list = usePagedList(createEntryListStore);

  const header = (
    <ScreenHeader isRoot title={t('common.appName')}>
      <IconButton icon="search" label={t('home.search')} onPress={openSearch} />
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ScreenHeader>
  );

  return (
    <ShortcutView handlers={{ newEntry: openNewEntry, search: openSearch }}>
      <Screen header={header}>
        <SignedOutBanner />
        <EntryList
          list={list}
          renderCard={summary => <HomeEntryCard summary={summary} />}
          emptyState={{
            title: t('home.emptyTitle'),
            message: t('home.emptyMessage'),
          }}
          bottomSpace={FLOATING_BUTTON_SPACE}
          refreshControl={
            <RefreshControl
              refreshing={false}
              onRefresh={openSearch}
              title={t('home.search')}
              titleColor={palette.onSurfaceVariant}
              tintColor={palette.primary}
              colors={[palette.primary]}
              progressBackgroundColor={palette.elevatedSurface}
            />
          }
        />
        <FloatingButton
          label={t('home.newEntry')}
          isHighlighted={list.status === 'loaded' && list.items.length === 0}
          onPress={openNewEntry}
        />
      </Screen>
    </ShortcutView>
  );
}
