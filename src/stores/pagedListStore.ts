import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PageRange } from '../database/entrySummaries';
import { createSerialJob } from '../utils/createSerialJob';
import { createSerialQueue } from '../utils/createSerialQueue';

export const PAGE_ITEM_COUNT = 30;

export interface PagedListState<Item> {
  items: Item[];
  status: 'loading' | 'loaded' | 'failed';
  hasMore: boolean;
  /** Reads the loaded range again. Calls that arrive during a read share the next one. */
  reloadItems: () => Promise<void>;
  loadNextPage: () => Promise<void>;
}

export type PagedListStore<Item> = StoreApi<PagedListState<Item>>;

export function createPagedListStore<Item>(
  readPage: (range: PageRange<Item>) => Promise<Item[]>,
): PagedListStore<Item> {
  const enqueueTask = createSerialQueue();

  return createStore<PagedListState<Item>>((set, get) => {
    async function appendPage(items: Item[], limit: number): Promise<void> {
      try {
        const page = await readPage({ after: items.at(-1), limit });
        const hasMore = page.length === limit;
        set({ items: [...items, ...page], hasMore, status: 'loaded' });
      } catch {
        set({ items: [], hasMore: false, status: 'failed' });
      }
    }

    const reloadJob = createSerialJob(() => {
      const pageCount = Math.ceil(get().items.length / PAGE_ITEM_COUNT) || 1;
      return appendPage([], pageCount * PAGE_ITEM_COUNT);
    }, enqueueTask);

    return {
      items: [],
      status: 'loading',
      hasMore: false,
      reloadItems: reloadJob.requestRun,
      loadNextPage: () =>
        enqueueTask(async () => {
          if (get().hasMore) {
            await appendPage(get().items, PAGE_ITEM_COUNT);
          }
        }),
    };
  });
}
