import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import BulletRow from './BulletRow';
import { useEditor } from './editorContext';
import type { ListViewport } from './listViewport';

/**
 * The rows near the viewport, and those whose inputs have the keyboard. FlatList cannot keep
 * the latter: when the row count changes, it unmounts a focused row outside its last range.
 */
export default function BulletRows({
  viewport,
}: {
  viewport: ListViewport;
}): ReactElement {
  const { store } = useEditor();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        store.subscribe(listener),
        viewport.subscribe(listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store, viewport],
  );
  const { windowRows, spaceBelow } = useSyncExternalStore(
    subscribe,
    viewport.getRowWindow,
  );

  return (
    <View style={{ paddingBottom: spaceBelow }}>
      {windowRows.map(({ row, spaceAbove, isRemoved }) => (
        <View
          key={row.bulletId}
          // A change of style must not reparent the native input.
          collapsable={false}
          aria-hidden={isRemoved}
          style={isRemoved ? styles.removed : { marginTop: spaceAbove }}
        >
          <BulletRow {...row} onHeightChange={viewport.layout.setRowHeight} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  removed: { height: 0, opacity: 0, pointerEvents: 'none' },
});
