import { useEffect } from 'react';
import { useEditor, useEditorValue } from './editorContext';
import type { ListViewport } from './listViewport';

export const HIGHLIGHT_DURATION_MS = 2000;
/** A revealed row starts this far down the list, where the keyboard does not cover it. */
const REVEAL_POSITION = 0.25;

/**
 * Scrolls to a search hit, and to a row that is given the caret but is too far away to be
 * rendered. The row moves as the rows above it are measured, so the list follows it.
 */
export function useRevealRows(viewport: ListViewport): void {
  const { store } = useEditor();
  const isHighlighting = useEditorValue(
    state => state.highlightedBulletId !== null,
  );
  const zoomedBulletId = useEditorValue((_, { view }) => view.zoomedBulletId);

  useEffect(() => viewport.scrollTo(0), [viewport, zoomedBulletId]);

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

  useEffect(
    () =>
      viewport.subscribe(() => {
        // A rendered input has cleared its caret request by now.
        const { caretRequest, highlightedBulletId } = store.getState();
        const bulletId = caretRequest?.fieldId ?? highlightedBulletId;
        const frame = bulletId && viewport.layout.findRowFrame(bulletId);
        if (frame) {
          viewport.scrollTo(
            frame.top - viewport.getSize().height * REVEAL_POSITION,
          );
        }
      }),
    [store, viewport],
  );
}
