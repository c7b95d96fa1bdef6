import { createSearchStore } from '../src/stores/searchStore';
import type { StoreDependencies } from '../src/stores/storeDependencies';

/** One line for each result: its title, then its matching bullet if it has one. */
export async function searchEntries(stores: StoreDependencies, query: string) {
  const { getState } = createSearchStore(stores);
  getState().setQuery(query);
  await getState().runSearch();
  expect(getState().status).toBe('loaded');
  return getState().matches.map(({ summary, bullet }) =>
    bullet ? `${summary.title}: ${bullet.text}` : summary.title,
  );
}
