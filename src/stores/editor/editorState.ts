import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Caret } from '../../outline/types';

export interface EditorState {
  /** Increases when the list of rows changes. Typing leaves it as it is. */
  rowsRevision: number;
  /** The field that has the focus, or that is about to receive it. */
  focusedFieldId: string | null;
  /** Applied and cleared by the field's input, which may mount later. */
  caretRequest: Caret | null;
  /** The inputs that a key can reach: the one with the native focus, then those about to take it. */
  activeFieldIds: string[];
  /** A row to scroll to and highlight briefly. */
  highlightedBulletId: string | null;
  canUndo: boolean;
  canRedo: boolean;
}

/** Every change to the outline also notifies this store's subscribers, so selectors can read both. */
export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(): EditorStore {
  return createStore<EditorState>(() => ({
    rowsRevision: 0,
    focusedFieldId: null,
    caretRequest: null,
    activeFieldIds: [],
    highlightedBulletId: null,
    canUndo: false,
    canRedo: false,
  }));
}
