import type { ReactElement } from 'react';
import { NativeHardwareInputView } from '../../modules/hardware-input';
import type { HardwareInputViewProps } from './services';

export function HardwareInputView({
  onShortcut,
  onTextDrop,
  ...props
}: HardwareInputViewProps): ReactElement {
  return (
    <NativeHardwareInputView
      {...props}
      acceptsTextDrop={onTextDrop !== undefined}
      onShortcut={({ nativeEvent }) => onShortcut(nativeEvent.keyBindingId)}
      onTextDrop={({ nativeEvent: { text, x, y } }) =>
        onTextDrop?.({ text, x, y })
      }
    />
  );
}
