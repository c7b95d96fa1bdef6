/** What a long press opens: a lifted row or a menu. */
const LONG_PRESS_RESULT_SELECTOR = '[data-testid="lifted-row"], [aria-modal]';
const TOUCH_EVENT_TYPES = ['touchmove', 'pointerup', 'touchend', 'contextmenu'];

/** A tap on a button leaves the focus in the text input. */
function keepInputFocus(event: MouseEvent): void {
  if (!(event.target as Element).closest('input, textarea')) {
    event.preventDefault();
  }
}

/** After a long press, the rest of the touch does not scroll, click or select. */
function consumeLongPress(target: Element, signal: AbortSignal): void {
  let isLongPress = false;
  const handleEvent = (event: Event): void => {
    const result = document.querySelector(LONG_PRESS_RESULT_SELECTOR);
    isLongPress ||= result !== null && !result.contains(target);
    if (isLongPress && event.cancelable) {
      event.preventDefault();
    }
  };
  // A touch keeps its first target, even once that element has left the document.
  for (const type of TOUCH_EVENT_TYPES) {
    target.addEventListener(type, handleEvent, { passive: false, signal });
  }
}

/** Removes the ways in which a browser treats touches and inputs differently from a phone. */
export function emulatePhoneTouches(): void {
  window.addEventListener('mousedown', keepInputFocus, true);

  let touchController = new AbortController();
  window.addEventListener(
    'touchstart',
    ({ target }) => {
      touchController.abort();
      touchController = new AbortController();
      consumeLongPress(target as Element, touchController.signal);
    },
    { capture: true, passive: false },
  );

  // react-native-web's TextInput lacks this method.
  Object.assign(HTMLTextAreaElement.prototype, {
    setSelection(this: HTMLTextAreaElement, start: number, end: number) {
      this.setSelectionRange(start, end);
    },
  });
}
