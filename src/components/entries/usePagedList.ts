import { useState } from 'react';
import { useStore } from 'zustand';
import type {
  PagedListState,
  PagedListStore,
} from '../../stores/pagedListStore';
import type { StoreDependencies } from '../../stores/storeDependencies';
import { useAppStores } from '../appContext';
import { useReloadWhileFocused } from '../useReloadWhileFocused';

/** A list that lives as long as its screen, and stays current while the screen has the focus. */
export function usePagedList<Item>(
  createListStore: (dependencies: StoreDependencies) => PagedListStore<Item>,
): PagedListState<Item> {
  const stores = useAppStores();
  const [listStore] = useState(() => createListStore(stores));
  const list = useStore(listStore);
  useReloadWhileFocused(list.reloadItems);
  return list;
}
