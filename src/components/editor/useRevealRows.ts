import { useEffect, useRef } from 'react';
import { useEditor, useEditorValue } from './editorContext';
import type { ListViewport } from './listViewport';
import { GLYPH_SIZE } from './rowMetrics';

const HIGHLIGHT_DURATION_MS = 2000;
/** A revealed row is this far down the list, where the keyboard does not cover it. */
const REVEAL_POSITION = 0.25;
const MIN_VISIBLE_HEIGHT = GLYPH_SIZE * 0.75;

function useHighlightTimeout(): void {
  const { store } = useEditor();
  const isHighlighting = useEditorValue(
    state => state.highlightedBulletId !== null,
  );
  useEffect(() => {
    if (!isHighlighting) {
      return;
    }
    const timer = setTimeout(
      () => store.setState({ highlightedBulletId: null }),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, isHighlighting]);
}

/**
 * Keeps one row in the viewport: a search hit, the focused row, or the bullet that was zoomed
 * out of. The row moves as the rows above it are measured, so the list follows it until the
 * user scrolls or the returned function is called.
 */
export function useRevealRows(viewport: ListViewport): () => void {
  const { store, outline } = useEditor();
  const targetRef = useRef({
    bulletId: store.getState().highlightedBulletId,
    /** The row's offset when it was last seen in the viewport. */
    visibleTop: NaN,
  });
  useHighlightTimeout();

  useEffect(() => {
    let { zoomedBulletId } = outline.view;
    return store.subscribe(({ caretRequest, focusedFieldId }, previous) => {
      if (zoomedBulletId !== outline.view.zoomedBulletId) {
        targetRef.current = { bulletId: zoomedBulletId, visibleTop: NaN };
        zoomedBulletId = outline.view.zoomedBulletId;
        viewport.scrollTo(0);
      } else if (
        caretRequest ||
        focusedFieldId !== previous.focusedFieldId ||
        outline.view.draggedBulletId
      ) {
        targetRef.current = { bulletId: focusedFieldId, visibleTop: NaN };
      }
    });
  }, [store, outline, viewport]);

  useEffect(
    () =>
      viewport.subscribe(() => {
        const target = targetRef.current;
        const frame = viewport.layout.findRowFrame(target.bulletId);
        if (!frame) {
          return;
        }
        const { height } = viewport.getSize();
        const offset = viewport.getScrollOffset();
        const visibleHeight =
          Math.min(frame.bottom, offset + height) - Math.max(frame.top, offset);
        if (visibleHeight >= MIN_VISIBLE_HEIGHT) {
          target.visibleTop = frame.top;
        } else if (target.visibleTop === frame.top) {
          // A screen reader or a mouse wheel has scrolled, which begins no drag.
          target.bulletId = null;
        } else {
          viewport.scrollTo(frame.top - height * REVEAL_POSITION);
        }
      }),
    [viewport],
  );

  return () => {
    targetRef.current.bulletId = null;
  };
}
