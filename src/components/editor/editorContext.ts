import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Outline } from '../../outline/types';
import type { EditorState } from '../../stores/editor/editorState';
import type { Editor } from '../../stores/editor/openEditors';
import { useRequiredContext } from '../useRequiredContext';

export const EditorContext = createContext<Editor | null>(null);
EditorContext.displayName = 'EditorContext';

export function useEditor(): Editor {
  return useRequiredContext(EditorContext);
}

/** Renders again when the selected value changes. `select` returns a record or a primitive. */
export function useEditorValue<Value>(
  select: (state: EditorState, outline: Outline) => Value,
): Value {
  const { store, outline } = useEditor();
  return useStore(store, state => select(state, outline));
}
