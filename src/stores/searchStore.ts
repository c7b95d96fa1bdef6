import { createStore, type StoreApi } from 'zustand/vanilla';
import { selectRecentEntries } from '../database/entrySummaries';
import {
  selectMatchingEntryIds,
  selectSearchMatches,
  updateSearchIndex,
  type SearchMatch,
} from '../database/searchIndex';
import { normalizeText } from '../search/normalizeText';
import type { StoreDependencies } from './storeDependencies';

const SEARCH_DEBOUNCE_MS = 200;
const RESULT_PAGE_SIZE = 15;
const RECENT_ENTRY_COUNT = 10;

interface SearchResults {
  /** The query that `matches` answer. Empty for the recent entries. */
  normalizedQuery: string;
  /** Every matching entry. `matches` holds the pages loaded so far. */
  entryIds: string[];
  matches: SearchMatch[];
}

export interface SearchState extends SearchResults {
  query: string;
  status: 'loading' | 'loaded' | 'failed';
  /** Searches once the typing pauses. */
  setQuery: (query: string) => void;
  runSearch: () => Promise<void>;
  loadNextPage: () => Promise<void>;
}

const FAILED_STATE: Partial<SearchState> = {
  entryIds: [],
  matches: [],
  status: 'failed',
};

export function createSearchStore({
  database,
}: StoreDependencies): StoreApi<SearchState> {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  async function listRecentEntries(): Promise<SearchResults> {
    const summaries = await database.runRead(runQuery =>
      selectRecentEntries(runQuery, RECENT_ENTRY_COUNT),
    );
    // Indexing starts while the user types. A search repeats it and reports a failure.
    updateSearchIndex(database).catch(() => undefined);
    return {
      normalizedQuery: '',
      entryIds: summaries.map(({ id }) => id),
      matches: summaries.map(summary => ({ summary, bullet: null })),
    };
  }

  async function findMatches(
    normalizedQuery: string,
    limit: number,
  ): Promise<SearchResults> {
    await updateSearchIndex(database);
    return database.runRead(async runQuery => {
      const entryIds = await selectMatchingEntryIds(runQuery, normalizedQuery);
      const matches = await selectSearchMatches(
        runQuery,
        normalizedQuery,
        entryIds.slice(0, limit),
      );
      return { normalizedQuery, entryIds, matches };
    });
  }

  return createStore<SearchState>((set, get) => ({
    query: '',
    status: 'loading',
    normalizedQuery: '',
    entryIds: [],
    matches: [],

    setQuery: query => {
      set({ query });
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(
        () => void get().runSearch(),
        SEARCH_DEBOUNCE_MS,
      );
    },

    runSearch: async () => {
      clearTimeout(debounceTimer);
      const { query, matches, normalizedQuery: previousQuery } = get();
      const normalizedQuery = normalizeText(query).trim();
      const loadedCount =
        normalizedQuery === previousQuery ? matches.length : 0;
      try {
        const results = await (normalizedQuery === ''
          ? listRecentEntries()
          : findMatches(
              normalizedQuery,
              Math.max(loadedCount, RESULT_PAGE_SIZE),
            ));
        if (get().query === query) {
          set({ ...results, status: 'loaded' });
        }
      } catch {
        set(FAILED_STATE);
      }
    },

    loadNextPage: async () => {
      const { normalizedQuery, entryIds, matches } = get();
      const pageIds = entryIds.slice(
        matches.length,
        matches.length + RESULT_PAGE_SIZE,
      );
      if (pageIds.length === 0) {
        return;
      }
      try {
        const page = await database.runRead(runQuery =>
          selectSearchMatches(runQuery, normalizedQuery, pageIds),
        );
        if (get().matches === matches) {
          set({ matches: [...matches, ...page] });
        }
      } catch {
        set(FAILED_STATE);
      }
    },
  }));
}
