import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useRouteActions } from '../../navigation/useRouteActions';
import type { SearchState } from '../../stores/searchStore';
import { SPACE } from '../../theme/tokens';
import LoadStatus from '../controls/LoadStatus';
import SectionLabel from '../controls/SectionLabel';
import { useContentStyle } from '../useContentStyle';
import EntryCard from './EntryCard';

export default function SearchResults({
  search,
}: {
  search: SearchState;
}): ReactElement {
  const { t } = useTranslation();
  const { openEntry } = useRouteActions();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  const { matches, entryIds, normalizedQuery } = search;
  const hasQuery = normalizedQuery !== '';
  const label = hasQuery
    ? t('common.entryCount', { count: entryIds.length })
    : t('common.recent');

  return (
    <FlatList
      // A new query starts at the top of its results.
      key={normalizedQuery}
      testID="search-results"
      data={matches}
      keyExtractor={({ summary }) => summary.id}
      renderItem={({ item: { summary, bullet } }) => (
        <EntryCard
          testID="search-result"
          summary={summary}
          previewText={bullet?.text}
          normalizedQuery={normalizedQuery}
          onPress={() =>
            openEntry({ entryId: summary.id, bulletId: bullet?.id })
          }
        />
      )}
      onEndReached={() => void search.loadNextPage()}
      ListHeaderComponent={
        matches.length > 0 ? <SectionLabel text={label} /> : null
      }
      ListEmptyComponent={
        <LoadStatus
          status={search.status}
          emptyState={{
            icon: 'search',
            title: hasQuery ? t('search.noResultsTitle') : t('home.emptyTitle'),
            message: hasQuery
              ? t('search.noResultsMessage')
              : t('search.emptyMessage'),
          }}
          onRetry={() => void search.runSearch()}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentStyle(keyboardHeight + SPACE.lg)}
    />
  );
}
