import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { TOMBSTONE_RETENTION_DAYS } from '../../protocol/limits';
import DeletedEntryCard from '../components/account/DeletedEntryCard';
import AppText from '../components/controls/AppText';
import LoadStatus from '../components/controls/LoadStatus';
import { usePagedList } from '../components/entries/usePagedList';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useContentStyle } from '../components/useContentStyle';
import { createDeletedEntriesStore } from '../stores/deletedEntriesStore';
import { SPACE } from '../theme/tokens';

export default function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(createDeletedEntriesStore);
  const retentionMessage = t('account.deleted.retention', {
    days: TOMBSTONE_RETENTION_DAYS,
  });

  return (
    <Screen header={<ScreenHeader title={t('settings.recentlyDeleted')} />}>
      <FlatList
        data={list.items}
        renderItem={({ item }) => <DeletedEntryCard summary={item} />}
        onEndReached={() => void list.loadNextPage()}
        ListHeaderComponent={
          list.items.length > 0 ? (
            <AppText
              variant="preview"
              color="onSurfaceVariant"
              style={styles.hint}
            >
              {retentionMessage} {t('account.deleted.hint')}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <LoadStatus
            status={list.status}
            emptyState={{
              icon: 'history',
              title: t('account.deleted.emptyTitle'),
              message: retentionMessage,
            }}
            onRetry={() => void list.reloadItems()}
          />
        }
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: SPACE.xs, marginBottom: SPACE.lg },
});
