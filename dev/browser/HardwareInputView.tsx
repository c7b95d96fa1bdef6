import { useEffect, useRef, type DragEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type {
  HardwareInputViewProps,
  KeyBinding,
} from '../../src/platform/services';

function matchesEvent(
  { key, hasCommand, hasShift }: KeyBinding,
  event: KeyboardEvent,
): boolean {
  return (
    key.toLowerCase() === event.key.toLowerCase() &&
    hasCommand === (event.metaKey || event.ctrlKey) &&
    hasShift === event.shiftKey
  );
}

/** A browser does not report the caret's line, so in wrapped text the caret must reach the edge. */
function isUsedByInput({ key, hasCommand, hasShift }: KeyBinding): boolean {
  const input = document.activeElement;
  if (!(input instanceof HTMLTextAreaElement) || hasCommand || hasShift) {
    return false;
  }
  const isWrapped =
    input.clientHeight >= 2 * parseFloat(getComputedStyle(input).lineHeight);
  return (
    (key === 'Backspace' && input.selectionEnd > 0) ||
    (key === 'ArrowUp' && isWrapped && input.selectionStart > 0) ||
    (key === 'ArrowDown' &&
      isWrapped &&
      input.selectionEnd < input.value.length)
  );
}

/** Sends the events of the native module in modules/hardware-input. */
export default function HardwareInputView({
  keyBindings,
  onShortcut,
  onTextDrop,
  style,
  children,
}: HardwareInputViewProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      const isFrontmost = elementRef.current?.checkVisibility();
      const binding = keyBindings.find(candidate =>
        matchesEvent(candidate, event),
      );
      if (
        isFrontmost &&
        binding &&
        !event.isComposing &&
        !isUsedByInput(binding)
      ) {
        event.preventDefault();
        event.stopImmediatePropagation();
        onShortcut(binding.id);
      }
    };
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, [keyBindings, onShortcut]);

  const handleDragOver = (event: DragEvent): void => {
    if (onTextDrop && event.dataTransfer.types.includes('text/plain')) {
      event.preventDefault();
    }
  };

  const handleDrop = (event: DragEvent): void => {
    const text = event.dataTransfer.getData('text/plain');
    if (onTextDrop && text !== '') {
      event.preventDefault();
      const { left, top } = event.currentTarget.getBoundingClientRect();
      onTextDrop({ text, x: event.clientX - left, y: event.clientY - top });
    }
  };

  return (
    <div
      ref={elementRef}
      onDragOver={handleDragOver}
      onDrop={handleDrop}
      style={{ display: 'flex', flex: 1, minHeight: 0 }}
    >
      <View style={style}>{children}</View>
    </div>
  );
}
