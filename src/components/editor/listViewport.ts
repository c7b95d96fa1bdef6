import { createRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { Row } from '../../outline/visibleRows';
import type { Unsubscribe } from '../../platform/services';
import type { Editor } from '../../stores/editor/openEditors';
import { createRowLayout, type RowLayout } from '../../stores/editor/rowLayout';
import { createRowHeightEstimator } from './rowMetrics';

export interface ListSize {
  width: number;
  height: number;
  contentHeight: number;
}

/** The geometry of the bullet list, which scrolling, dragging and dropping share. */
export interface ListViewport {
  listRef: RefObject<FlatList<Row> | null>;
  layout: RowLayout;
  scrollOffset: SharedValue<number>;
  getSize: () => ListSize;
  updateSize: (size: Partial<ListSize>) => void;
  scrollTo: (offset: number) => void;
  /** Calls `listener` in the frame after the rows, their sizes or the focus change. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createListViewport({
  outline,
  store,
  getRows,
}: Editor): ListViewport {
  const listRef = createRef<FlatList<Row>>();
  const scrollOffset = makeMutable(0);
  let size: ListSize = { width: 0, height: 0, contentHeight: 0 };
  const listeners = new Set<() => void>();
  let frameRequest: number | null = null;

  function scheduleNotification(): void {
    frameRequest ??= requestAnimationFrame(() => {
      frameRequest = null;
      listeners.forEach(listener => listener());
    });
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
    listRef,
    layout: createRowLayout(
      getRows,
      createRowHeightEstimator(outline),
      scheduleNotification,
    ),
    scrollOffset,
    getSize: () => size,
    updateSize: changes => {
      size = { ...size, ...changes };
      scheduleNotification();
    },
    scrollTo: requestedOffset => {
      const maxOffset = size.contentHeight - size.height;
      const offset = Math.max(Math.min(requestedOffset, maxOffset), 0);
      scrollOffset.set(offset);
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
