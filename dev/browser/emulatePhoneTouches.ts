/** Removes the ways in which a browser treats touches and focus differently from a phone. */
export function emulatePhoneTouches(): void {
  // A tap on a button leaves the focus in the text input.
  window.addEventListener(
    'mousedown',
    event => {
      if (!(event.target as Element).closest('input, textarea')) {
        event.preventDefault();
      }
    },
    true,
  );

  // A native gesture that has activated keeps the touch from scrolling, tapping and selecting.
  let isDragTouch = false;
  const preventDuringDrag = (event: Event): void => {
    isDragTouch ||=
      document.querySelector('[data-testid="lifted-row"]') !== null;
    if (isDragTouch && event.cancelable) {
      event.preventDefault();
    }
  };
  window.addEventListener(
    'touchstart',
    ({ target }) => {
      isDragTouch = false;
      // A touch keeps its first target, even once that element has left the document.
      for (const type of [
        'touchmove',
        'pointerup',
        'touchend',
        'contextmenu',
      ]) {
        target?.addEventListener(type, preventDuringDrag, { passive: false });
      }
    },
    { capture: true, passive: false },
  );
}
