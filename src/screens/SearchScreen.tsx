import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useAppStores } from '../components/appContext';
import SearchField from '../components/entries/SearchField';
import SearchResults from '../components/entries/SearchResults';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ShortcutView from '../components/ShortcutView';
import { useReloadWhileFocused } from '../components/useReloadWhileFocused';
import { useRouteActions } from '../navigation/useRouteActions';
import { createSearchStore } from '../stores/searchStore';

export default function SearchScreen(): ReactElement {
  const stores = useAppStores();
  const { openNewEntry } = useRouteActions();
  const inputRef = useRef<TextInput>(null);
  const [searchStore] = useState(() => createSearchStore(stores));
  const search = useStore(searchStore);
  useReloadWhileFocused(search.runSearch);

  const header = (
    <ScreenHeader>
      <SearchField
        inputRef={inputRef}
        query={search.query}
        onChangeQuery={search.setQuery}
      />
    </ScreenHeader>
  );

  return (
    <ShortcutView
      handlers={{
        newEntry: openNewEntry,
        search: () => inputRef.current?.focus(),
      }}
    >
      <Screen header={header}>
        <SearchResults search={search} />
      </Screen>
    </ShortcutView>
  );
}
