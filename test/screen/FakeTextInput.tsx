import { Component, createElement } from 'react';
import { Platform } from 'react-native';

/** The native side of every input: who has the focus, and the events that JavaScript has yet to receive. */
export const nativeState = {
  focusedInput: null as FakeTextInput | null,
  /** A focus command that the UI thread has not run yet. */
  requestedInput: null as FakeTextInput | null,
  /** While true, focus commands wait, as they do when the user types faster than the app renders. */
  isFocusDelayed: false,
  /** How often the focused input was unmounted or blurred with no successor. */
  keyboardCloseCount: 0,
  pendingEvents: [] as (() => void)[],
};

export function resetNativeState() {
  Object.assign(nativeState, {
    focusedInput: null,
    requestedInput: null,
    isFocusDelayed: false,
    keyboardCloseCount: 0,
    pendingEvents: [],
  });
}

export function moveFocus(input: FakeTextInput | null) {
  const previousInput = nativeState.focusedInput;
  nativeState.requestedInput = null;
  if (input !== previousInput) {
    nativeState.focusedInput = input;
    nativeState.keyboardCloseCount += input ? 0 : 1;
    previousInput?.queueEvent('onBlur');
    input?.queueEvent('onFocus');
  }
}

/**
 * Replaces React Native's TextInput. Like the native view, it holds its own text and selection,
 * reports them asynchronously, and discards a value that is older than its last key.
 */
export default class FakeTextInput extends Component {
  text = this.props.value ?? '';
  selection = this.createCaret(
    Platform.OS === 'android' ? 0 : this.text.length,
  );
  private lastReportedText = this.text;
  private undeliveredChangeCount = 0;
  private isUnmounted = false;

  createCaret(offset: number) {
    return { start: offset, end: offset };
  }

  queueEvent(propName: string, nativeEvent = {}) {
    nativeState.pendingEvents.push(
      () => this.isUnmounted || this.props[propName]?.({ nativeEvent }),
    );
  }

  setSelection(selection: { start: number; end: number }) {
    if (
      selection.start !== this.selection.start ||
      selection.end !== this.selection.end
    ) {
      this.selection = selection;
      this.queueEvent('onSelectionChange', { selection });
    }
  }

  /** Both platforms report the change before the selection. */
  replaceText(start: number, end: number, insertedText: string) {
    const text =
      this.text.slice(0, start) + insertedText + this.text.slice(end);
    const selection = this.createCaret(
      Math.max(this.selection.end, end) + text.length - this.text.length,
    );
    this.text = text;
    this.undeliveredChangeCount += 1;
    nativeState.pendingEvents.push(() => {
      this.undeliveredChangeCount -= 1;
      this.lastReportedText = text;
      if (!this.isUnmounted) {
        this.props.onChange?.({ nativeEvent: { text, selection } });
        this.props.onChangeText?.(text);
        this.forceUpdate();
      }
    });
    this.setSelection(selection);
  }

  focus() {
    nativeState.requestedInput = this;
    if (!nativeState.isFocusDelayed) {
      moveFocus(this);
    }
  }

  blur() {
    if (nativeState.focusedInput === this) {
      moveFocus(null);
    }
  }

  componentDidMount() {
    this.componentDidUpdate();
    if (this.props.autoFocus) {
      this.focus();
    }
  }

  componentDidUpdate() {
    const { value = this.lastReportedText, selection } = this.props;
    this.lastReportedText = value;
    if (this.undeliveredChangeCount > 0) {
      return;
    }
    if (value !== this.text) {
      const distanceFromEnd = this.text.length - this.selection.end;
      this.selection = this.createCaret(
        Math.max(value.length - distanceFromEnd, 0),
      );
      this.text = value;
    }
    this.selection = selection ?? this.selection;
  }

  componentWillUnmount() {
    this.isUnmounted = true;
    if (nativeState.focusedInput === this) {
      moveFocus(nativeState.requestedInput);
    }
  }

  render() {
    return createElement('TextInput', {
      ...this.props,
      getNativeInput: () => this,
    });
  }
}
