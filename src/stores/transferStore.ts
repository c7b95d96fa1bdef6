import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Outline } from '../outline/types';
import type { StoreDependencies } from './storeDependencies';

export type ShareFormat = 'text' | 'markdown' | 'opml';

export interface TransferState {
  shareEntry: (outline: Outline, format: ShareFormat) => Promise<void>;
}

export type TransferStore = StoreApi<TransferState>;

export function createTransferStore(
  _dependencies: StoreDependencies,
): TransferStore {
  return createStore<TransferState>(() => ({ shareEntry: async () => {} }));
}
