import { useState } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import type { Direction } from '../../utils/textDirection';
import { useEditorValue } from './editorContext';

/**
 * The React key of a field's input. iOS ignores a new text style while the text needs a
 * fallback font, as emoji do, so there a new style replaces the input once it has no focus.
 */
export function useInputKey(
  fieldId: string,
  direction: Direction | null,
  isCompleted = false,
): string {
  const styleKey = `${usePalette().onSurface} ${direction} ${isCompleted}`;
  const [inputKey, setInputKey] = useState(styleKey);
  const shouldReplace = useEditorValue(
    ({ focusedFieldId, activeFieldIds }) =>
      Platform.OS === 'ios' &&
      inputKey !== styleKey &&
      fieldId !== focusedFieldId &&
      !activeFieldIds.includes(fieldId),
  );
  if (shouldReplace) {
    setInputKey(styleKey);
  }
  return inputKey;
}
