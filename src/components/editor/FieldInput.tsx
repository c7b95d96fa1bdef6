import {
  use,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Platform,
  TextInput,
  type TextInputChangeEvent,
  type TextInputProps,
} from 'react-native';
import type { TextRange } from '../../outline/textReplacement';
import { getFieldText } from '../../outline/traversal';
import { createRange } from '../../stores/editor/nativeInput';
import { DirectionContext } from '../appContext';
import { useInputAppearance } from '../controls/useInputAppearance';
import { useEditor, useEditorValue } from './editorContext';

/** An input that accepts no type leaves drops to the list. The type definitions omit the prop. */
const REFUSE_DROPS = { experimental_acceptDragAndDropTypes: [] };

interface FieldInputProps extends TextInputProps {
  /** A bullet's id, or the entry's id for the title. */
  fieldId: string;
}

/** The input of the title or of one bullet. It grows with its text. */
export default function FieldInput({
  fieldId,
  style,
  ...inputProps
}: FieldInputProps): ReactElement {
  const { store, outline, inputs, typing } = useEditor();
  const inputRef = useRef<TextInput>(null);
  const text = useEditorValue(() => getFieldText(outline, fieldId));
  const caret = useEditorValue(({ caretRequest }) =>
    caretRequest?.fieldId === fieldId ? caretRequest : null,
  );
  // Android runs focus() before it attaches a new view, and then reads the latest props.
  const [autoFocus] = useState(caret !== null);
  // After each change, TextInput sends `value` back to the native view if the two differ.
  const [changeCount, countChange] = useReducer(count => count + 1, 0);

  useLayoutEffect(() => {
    const initialText = getFieldText(outline, fieldId);
    // An input reports no selection until its caret leaves this offset.
    const offset = Platform.OS === 'android' ? 0 : initialText.length;
    const selection = createRange(offset);
    return inputs.handleMount(fieldId, { text: initialText, selection });
  }, [inputs, outline, fieldId]);

  useLayoutEffect(() => {
    inputs.handleRender(fieldId, text, caret?.offset);
    if (caret) {
      // The selection prop does nothing when it equals the last selection that iOS reported.
      inputRef.current?.setSelection(caret.offset, caret.offset);
      inputRef.current?.focus();
      if (caret === store.getState().caretRequest) {
        store.setState({ caretRequest: null });
      }
    }
  }, [inputs, store, fieldId, text, caret, changeCount]);

  const handleChange = ({ nativeEvent }: TextInputChangeEvent): void => {
    const { selection } = nativeEvent as { selection?: TextRange };
    typing.handleChange(fieldId, nativeEvent.text, selection?.end);
    countChange();
  };

  return (
    <TextInput
      ref={inputRef}
      value={text}
      autoFocus={autoFocus}
      selection={caret ? createRange(caret.offset) : undefined}
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      textAlignVertical="top"
      onChange={handleChange}
      onSubmitEditing={() => typing.handleReturn(fieldId)}
      onKeyPress={event =>
        typing.handleKeyPress(fieldId, event.nativeEvent.key)
      }
      onSelectionChange={event =>
        inputs.handleSelectionChange(fieldId, event.nativeEvent.selection)
      }
      onFocus={() => inputs.handleFocus(fieldId)}
      onBlur={() => inputs.handleBlur(fieldId)}
      {...useInputAppearance(use(DirectionContext), style)}
      {...REFUSE_DROPS}
      {...inputProps}
    />
  );
}
