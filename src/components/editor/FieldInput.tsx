import { use, useLayoutEffect, useRef, type ReactElement } from 'react';
import {
  Platform,
  TextInput,
  type TextInputChangeEvent,
  type TextInputProps,
} from 'react-native';
import type { TextRange } from '../../outline/textReplacement';
import { getFieldText } from '../../outline/traversal';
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
  const text = useEditorValue(({ retainedText }) =>
    retainedText?.fieldId === fieldId
      ? retainedText.text
      : getFieldText(outline, fieldId),
  );
  const caret = useEditorValue(({ caretRequest }) =>
    caretRequest?.fieldId === fieldId ? caretRequest : null,
  );

  useLayoutEffect(() => {
    // An input reports no selection until its caret leaves this offset.
    const initialOffset =
      Platform.OS === 'android' ? 0 : getFieldText(outline, fieldId).length;
    return inputs.handleMount(fieldId, initialOffset);
  }, [inputs, outline, fieldId]);

  // Takes the focus before React unmounts a deleted neighbour, which would close the keyboard.
  useLayoutEffect(
    () =>
      store.subscribe(({ caretRequest }, previousState) => {
        if (
          caretRequest !== previousState.caretRequest &&
          caretRequest?.fieldId === fieldId
        ) {
          inputRef.current?.focus();
        }
      }),
    [store, fieldId],
  );

  useLayoutEffect(() => {
    if (caret && caret === store.getState().caretRequest) {
      store.setState({ caretRequest: null });
    }
  }, [store, caret]);

  const handleChange = ({ nativeEvent }: TextInputChangeEvent): void => {
    const { selection } = nativeEvent as { selection?: TextRange };
    typing.handleChange(fieldId, nativeEvent.text, selection?.end);
  };

  return (
    <TextInput
      ref={inputRef}
      value={text}
      autoFocus={caret !== null}
      selection={caret ? { start: caret.offset, end: caret.offset } : undefined}
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      textAlignVertical="top"
      onChange={handleChange}
      onSubmitEditing={() => typing.handleReturn(fieldId)}
      onKeyPress={event => {
        if (event.nativeEvent.key === 'Backspace') {
          typing.handleBackspace(fieldId);
        }
      }}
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
