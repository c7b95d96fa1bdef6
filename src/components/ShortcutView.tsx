import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyBinding, TextDrop } from '../platform/services';
import { useAppStores } from './appContext';
import { IsOverlayOpenContext } from './overlays/overlayContext';

const SHORTCUT_KEYS = {
  newEntry: { key: 'n', hasCommand: true },
  search: { key: 'f', hasCommand: true },
  undo: { key: 'z', hasCommand: true },
  redo: { key: 'z', hasCommand: true, hasShift: true },
  indent: { key: 'Tab' },
  outdent: { key: 'Tab', hasShift: true },
  focusUp: { key: 'ArrowUp' },
  focusDown: { key: 'ArrowDown' },
  moveUp: { key: 'ArrowUp', hasCommand: true, hasShift: true },
  moveDown: { key: 'ArrowDown', hasCommand: true, hasShift: true },
  addBullet: { key: 'Enter' },
  complete: { key: 'Enter', hasCommand: true },
  deleteBackward: { key: 'Backspace' },
} satisfies Record<string, Partial<KeyBinding>>;

type ShortcutName = keyof typeof SHORTCUT_KEYS;

export type ShortcutHandlers = Partial<Record<ShortcutName, () => void>>;

interface ShortcutViewProps {
  handlers: ShortcutHandlers;
  onTextDrop?: (drop: TextDrop) => void;
  children: ReactNode;
}

/** Binds the hardware keys of `handlers` while the focus is inside it. */
export default function ShortcutView({
  handlers,
  onTextDrop,
  children,
}: ShortcutViewProps): ReactElement {
  const { HardwareInputView } = useAppStores().services;
  // On iOS the view stays the first responder under a menu or dialog.
  const names = use(IsOverlayOpenContext)
    ? []
    : (Object.keys(handlers) as ShortcutName[]);
  const keyBindings = names.map(id => ({
    id,
    hasCommand: false,
    hasShift: false,
    ...SHORTCUT_KEYS[id],
  }));
  return (
    <HardwareInputView
      keyBindings={keyBindings}
      onShortcut={id => handlers[id as ShortcutName]?.()}
      onTextDrop={onTextDrop}
      style={styles.view}
    >
      {children}
    </HardwareInputView>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
