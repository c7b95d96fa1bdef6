import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Editor, OpenEditors } from './editor/openEditors';
import type { StoreDependencies } from './storeDependencies';

export interface PhotoState {
  /** Opens the album and adds the picked photos to the bullet. */
  addPhotos: (editor: Editor, bulletId: string) => Promise<void>;
  /** Starts removing unreferenced files. Returns the function that stops it. */
  startCleanUp: () => () => void;
}

export type PhotoStore = StoreApi<PhotoState>;

export function createPhotoStore(
  _dependencies: StoreDependencies,
  _editors: OpenEditors,
): PhotoStore {
  return createStore<PhotoState>(() => ({
    addPhotos: async () => {},
    startCleanUp: () => () => {},
  }));
}
