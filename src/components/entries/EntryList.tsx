import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type RefreshControlProps } from 'react-native';
import type { EntrySummary } from '../../database/entrySummaries';
import type { PagedListState } from '../../stores/pagedListStore';
import type { EmptyStateProps } from '../controls/EmptyState';
import LoadStatus from '../controls/LoadStatus';
import SectionLabel from '../controls/SectionLabel';
import { useContentStyle } from '../useContentStyle';

interface EntryListProps {
  list: PagedListState<EntrySummary>;
  renderCard: (summary: EntrySummary) => ReactElement;
  emptyState: EmptyStateProps;
  bottomSpace?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** Entries in Home's order, under the labels Pinned and Recent. */
export default function EntryList({
  list: { items, status, reloadItems, loadNextPage },
  renderCard,
  emptyState,
  bottomSpace,
  refreshControl,
}: EntryListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      testID="entry-list"
      data={items}
      renderItem={({ item, index }) => (
        <>
          {item.pinned !== items[index - 1]?.pinned && (
            <SectionLabel
              text={item.pinned ? t('home.pinned') : t('common.recent')}
            />
          )}
          {renderCard(item)}
        </>
      )}
      onEndReached={() => void loadNextPage()}
      ListEmptyComponent={
        <LoadStatus
          status={status}
          emptyState={emptyState}
          onRetry={() => void reloadItems()}
        />
      }
      refreshControl={refreshControl}
      contentContainerStyle={useContentStyle(bottomSpace)}
    />
  );
}
