import { Component, createElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

interface Command {
  run: () => void;
  /** True when the command attaches or detaches a view. */
  isMount: boolean;
}

function createNativeState() {
  return {
    focusedInput: null as FakeTextInput | null,
    /** How often the focused input was unmounted or blurred with no successor. */
    keyboardCloseCount: 0,
    /** How often JavaScript changed the focused input's text or caret, which ends a composition. */
    interruptionCount: 0,
    /** The inputs that React has rendered. A row that renders also renders its input. */
    renderedInputs: new Set<FakeTextInput>(),
    /** The events that JavaScript has yet to receive. */
    pendingEvents: [] as (() => void)[],
    /** The commands that the UI thread has yet to run. */
    pendingCommands: [] as Command[],
  };
}

/** The native side of every input. */
export const nativeState = createNativeState();

export function resetNativeState() {
  Object.assign(nativeState, createNativeState());
}

/** Removes the pending commands, and returns the function that runs them as one frame. */
export function takeFrame() {
  const commands = nativeState.pendingCommands.splice(0);
  if (Platform.OS === 'android') {
    // MountItemDispatcher runs view commands before mount items.
    commands.sort((first, second) => +first.isMount - +second.isMount);
  }
  return () => commands.forEach(command => command.run());
}

export function runPendingCommands() {
  const runFrame = takeFrame();
  runFrame();
}

function queueCommand(run: () => void, isMount = false) {
  nativeState.pendingCommands.push({ run, isMount });
}

export function moveFocus(input: FakeTextInput | null) {
  const previousInput = nativeState.focusedInput;
  if (input === previousInput) {
    return;
  }
  nativeState.focusedInput = input;
  nativeState.keyboardCloseCount += input ? 0 : 1;
  previousInput?.queueEvent('onBlur');
  input?.queueEvent('onFocus');
  if (Platform.OS === 'android') {
    input?.queueEvent('onSelectionChange', { selection: input.selection });
  }
}

function getTextInputState() {
  return jest.requireActual(
    'react-native/Libraries/Components/TextInput/TextInputState',
  ).default;
}

const viewCommands = {
  focus: (input: FakeTextInput) =>
    queueCommand(() => input.isAttached && moveFocus(input)),
  blur: (input: FakeTextInput) => queueCommand(() => input.resignFocus()),
  setTextAndSelection: (input: FakeTextInput, ...parameters) =>
    queueCommand(() => input.setTextAndSelection(...parameters)),
};

/**
 * Replaces the native view inside React Native's TextInput. It holds its own text and selection,
 * reports them asynchronously, and discards a value that is older than its last key.
 */
export default class FakeTextInput extends Component {
  text = '';
  selection = this.createCaret(0);
  isAttached = false;
  /** The style that the text is drawn with. */
  textStyle = StyleSheet.flatten(this.props.style);
  private eventCount = 0;
  private isUnmounted = false;

  createCaret(offset: number) {
    return { start: offset, end: offset };
  }

  queueEvent(propName: string, nativeEvent = {}) {
    nativeState.pendingEvents.push(
      () => this.isUnmounted || this.props[propName]?.({ nativeEvent }),
    );
  }

  moveSelection(selection: { start: number; end: number }, isReported = true) {
    const { start, end } = this.selection;
    this.selection = selection;
    if (isReported && (selection.start !== start || selection.end !== end)) {
      this.queueEvent('onSelectionChange', { selection });
    }
  }

  /** An edit by the keyboard. Both platforms report the change before the selection. */
  replaceText(start: number, end: number, insertedText: string) {
    const text =
      this.text.slice(0, start) + insertedText + this.text.slice(end);
    const selection = this.createCaret(
      Math.max(this.selection.end, end) + text.length - this.text.length,
    );
    this.text = text;
    this.eventCount += 1;
    const { eventCount } = this;
    this.queueEvent('onChange', { text, selection, eventCount });
    this.moveSelection(selection);
  }

  setTextAndSelection(
    eventCount: number,
    value: string | null,
    start = -1,
    end = -1,
  ) {
    if (eventCount !== this.eventCount) {
      return;
    }
    const text = value ?? this.text;
    const clampOffset = (offset: number) =>
      Math.max(Math.min(offset, text.length), 0);
    const distanceFromEnd = this.text.length - this.selection.start;
    const selection =
      start < 0
        ? this.createCaret(clampOffset(text.length - distanceFromEnd))
        : { start: clampOffset(start), end: clampOffset(end) };
    const hasFocus = nativeState.focusedInput === this;
    if (
      hasFocus &&
      (text !== this.text || selection.end !== this.selection.end)
    ) {
      nativeState.interruptionCount += 1;
    }
    this.text = text;
    // iOS does not report a selection that JavaScript has set.
    this.moveSelection(selection, hasFocus && Platform.OS === 'android');
  }

  resignFocus() {
    if (nativeState.focusedInput === this) {
      moveFocus(null);
    }
  }

  focus() {
    getTextInputState().focusTextInput(this);
  }

  blur() {
    getTextInputState().blurTextInput(this);
  }

  componentDidMount() {
    const { text = '' } = this.props;
    queueCommand(() => {
      this.isAttached = true;
      this.setTextAndSelection(0, this.text || text);
      // The view is created with the props of the last commit.
      if (this.props.autoFocus) {
        moveFocus(this);
      }
    }, true);
  }

  componentDidUpdate() {
    // iOS compares only the characters of a text that uses a fallback font.
    if (
      Platform.OS !== 'ios' ||
      !/\p{Extended_Pictographic}/u.test(this.text)
    ) {
      this.textStyle = StyleSheet.flatten(this.props.style);
    }
  }

  componentWillUnmount() {
    this.isUnmounted = true;
    queueCommand(() => {
      this.isAttached = false;
      this.resignFocus();
    }, true);
  }

  render() {
    nativeState.renderedInputs.add(this);
    return createElement('TextInput', {
      ...this.props,
      getNativeInput: () => this,
    });
  }
}

/** Has the exports of React Native's `…TextInputNativeComponent` modules. */
export const nativeComponentModule = {
  __esModule: true,
  default: FakeTextInput,
  Commands: viewCommands,
};
