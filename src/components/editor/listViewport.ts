import { createRef, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { Unsubscribe } from '../../platform/services';
import type { Editor } from '../../stores/editor/openEditors';
import { createRowLayout, type RowLayout } from '../../stores/editor/rowLayout';
import { updateRowWindow, type RowWindow } from '../../stores/editor/rowWindow';
import { createRowHeightEstimator } from './rowMetrics';

export interface ListSize {
  width: number;
  height: number;
  contentHeight: number;
}

/** The geometry of the bullet list, which rendering, scrolling, dragging and dropping share. */
export interface ListViewport {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  layout: RowLayout;
  getRowWindow: () => RowWindow;
  /** For worklets only: JavaScript would block on a read, and not see its own last write. */
  sharedScrollOffset: SharedValue<number>;
  getScrollOffset: () => number;
  updateScrollOffset: (offset: number) => void;
  scrollTo: (offset: number) => void;
  getSize: () => ListSize;
  updateSize: (size: Partial<ListSize>) => void;
  /** Calls `listener` in the frame after the rows, their sizes, the focus or the scroll offset change. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createListViewport({
  outline,
  store,
  getRows,
}: Editor): ListViewport {
  const scrollViewRef = createRef<KeyboardAwareScrollViewRef>();
  const sharedScrollOffset = makeMutable(0);
  const listeners = new Set<() => void>();
  const layout = createRowLayout(
    getRows,
    createRowHeightEstimator(outline),
    scheduleNotification,
  );
  let scrollOffset = 0;
  let size: ListSize = { width: 0, height: 0, contentHeight: 0 };
  let rowWindow: RowWindow = { windowRows: [], spaceBelow: 0 };
  let frameRequest: number | null = null;

  function scheduleNotification(): void {
    frameRequest ??= requestAnimationFrame(() => {
      frameRequest = null;
      listeners.forEach(listener => listener());
    });
  }

  function updateScrollOffset(offset: number): void {
    scrollOffset = offset;
    sharedScrollOffset.set(offset);
    scheduleNotification();
  }

  store.subscribe((state, previousState) => {
    if (
      state.caretRequest ||
      state.rowsRevision !== previousState.rowsRevision ||
      state.focusedFieldId !== previousState.focusedFieldId
    ) {
      scheduleNotification();
    }
  });

  return {
    scrollViewRef,
    layout,
    getRowWindow: () => {
      const { focusedFieldId, activeFieldIds } = store.getState();
      rowWindow = updateRowWindow(rowWindow, {
        rows: getRows(),
        rowOffsets: layout.getRowOffsets(),
        viewportTop: scrollOffset,
        viewportBottom: scrollOffset + size.height,
        pinnedIds: focusedFieldId ? [focusedFieldId, ...activeFieldIds] : [],
        findIndex: layout.findIndex,
      });
      return rowWindow;
    },
    sharedScrollOffset,
    getScrollOffset: () => scrollOffset,
    updateScrollOffset,
    scrollTo: requestedOffset => {
      const maxOffset = size.contentHeight - size.height;
      const y = Math.max(Math.min(requestedOffset, maxOffset), 0);
      // The native view rounds its offset to a pixel, and reports that back.
      if (Math.abs(y - scrollOffset) >= 1) {
        updateScrollOffset(y);
        scrollViewRef.current?.scrollTo({ y, animated: false });
      }
    },
    getSize: () => size,
    updateSize: changes => {
      size = { ...size, ...changes };
      scheduleNotification();
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
