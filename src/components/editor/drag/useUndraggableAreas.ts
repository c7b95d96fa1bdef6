import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useEditor } from '../editorContext';
import type { ListViewport } from '../listViewport';
import { getGlyphOffset, GLYPH_SIZE } from '../rowMetrics';

/** In the coordinates of the list's content. */
interface Rectangle {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function containsPoint(
  rectangles: Rectangle[],
  x: number,
  y: number,
): boolean {
  'worklet';
  return rectangles.some(
    ({ left, right, top, bottom }) =>
      x >= left && x <= right && y >= top && y < bottom,
  );
}

function listRectangles(
  viewport: ListViewport,
  focusedFieldId: string | null,
): Rectangle[] {
  const { width, contentHeight } = viewport.getSize();
  const offsets = viewport.layout.getRowOffsets();
  const rectangles = [
    { left: 0, right: width, top: 0, bottom: offsets[0] ?? 0 },
    { left: 0, right: width, top: offsets.at(-1) ?? 0, bottom: contentHeight },
  ];
  const frame = focusedFieldId && viewport.layout.findRowFrame(focusedFieldId);
  if (frame) {
    const { row, top, bottom } = frame;
    const handleWidth = getGlyphOffset(width, row.depth) + GLYPH_SIZE;
    const left = row.direction === 'rtl' ? 0 : handleWidth;
    rectangles.push({ left, right: left + width - handleWidth, top, bottom });
  }
  return rectangles;
}

/**
 * Where a long press starts no drag: the heading, the footer, and the text of the focused
 * row, where it selects text. That row's glyph is its drag handle.
 */
export function useUndraggableAreas(
  viewport: ListViewport,
): SharedValue<Rectangle[]> {
  const { store } = useEditor();
  const rectangles = useSharedValue<Rectangle[]>([]);
  useEffect(
    () =>
      viewport.subscribe(() =>
        rectangles.set(
          listRectangles(viewport, store.getState().focusedFieldId),
        ),
      ),
    [store, viewport, rectangles],
  );
  return rectangles;
}
