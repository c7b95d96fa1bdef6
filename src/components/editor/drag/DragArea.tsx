import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppStores } from '../../appContext';
import { useEditor } from '../editorContext';
import type { ListViewport } from '../listViewport';
import { LONG_PRESS_DELAY_MS } from '../rowMetrics';
import { useBulletMenu } from '../useBulletMenu';
import { createDragHandlers } from './dragHandlers';
import DragOverlay from './DragOverlay';
import type { DropLine } from './dragSession';
import { containsPoint, useUndraggableAreas } from './useUndraggableAreas';

interface DragAreaProps {
  viewport: ListViewport;
  children: ReactNode;
}

/** The gesture belongs to the list, because a row can unmount while the list scrolls under the finger. */
export default function DragArea({
  viewport,
  children,
}: DragAreaProps): ReactElement {
  const editor = useEditor();
  const { services } = useAppStores();
  const { showBulletMenu } = useBulletMenu();
  const scrollOffset = viewport.sharedScrollOffset;
  const undraggableAreas = useUndraggableAreas(viewport);
  const fingerY = useSharedValue(0);
  const dropLine = useSharedValue<DropLine | null>(null);

  const { handleStart, handleMove, handleEnd } = useMemo(
    () =>
      createDragHandlers(editor, viewport, {
        onLift: () => {
          services.playHapticTick();
          editor.inputs.clearFocus();
          Keyboard.dismiss();
        },
        onDropLineChange: line => dropLine.set(line),
        onReleaseWithoutMoving: showBulletMenu,
      }),
    [editor, viewport, services, dropLine, showBulletMenu],
  );

  useEffect(() => () => handleEnd(false), [handleEnd]);

  const gesture = Gesture.Pan()
    .withTestId('drag')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DELAY_MS)
    .onTouchesDown(({ allTouches: [touch] }, stateManager) => {
      if (
        touch &&
        containsPoint(
          undraggableAreas.get(),
          touch.x,
          touch.y + scrollOffset.get(),
        )
      ) {
        stateManager.fail();
      }
    })
    .onStart(({ x, y }) => {
      fingerY.set(y);
      scheduleOnRN(handleStart, { x, y });
    })
    .onUpdate(({ x, y }) => {
      fingerY.set(y);
      scheduleOnRN(handleMove, { x, y });
    })
    .onEnd((_, isReleased) => scheduleOnRN(handleEnd, isReleased));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        {children}
        <DragOverlay
          fingerY={fingerY}
          dropLine={dropLine}
          scrollOffset={scrollOffset}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
