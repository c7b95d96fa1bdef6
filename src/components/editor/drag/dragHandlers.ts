import type { Editor } from '../../../stores/editor/openEditors';
import type { ListViewport } from '../listViewport';
import {
  startDragSession,
  type DragSession,
  type DropLine,
  type Point,
} from './dragSession';

interface DragCallbacks {
  onLift: () => void;
  onDropLineChange: (line: DropLine | null) => void;
  onReleaseWithoutMoving: (bulletId: string) => void;
}

/** The JavaScript side of the drag gesture. */
export interface DragHandlers {
  handleStart: (point: Point) => void;
  handleMove: (point: Point) => void;
  /** `isReleased` is false when the system or another touch cancelled the gesture. */
  handleEnd: (isReleased: boolean) => void;
}

export function createDragHandlers(
  editor: Editor,
  viewport: ListViewport,
  { onLift, onDropLineChange, onReleaseWithoutMoving }: DragCallbacks,
): DragHandlers {
  let session: DragSession | null = null;
  return {
    handleStart: point => {
      session = startDragSession(editor, viewport, point, onDropLineChange);
      if (session) {
        onLift();
      }
    },
    handleMove: point => session?.moveTo(point),
    handleEnd: isReleased => {
      session?.finish(isReleased);
      if (session && isReleased && !session.hasMoved()) {
        onReleaseWithoutMoving(session.bulletId);
      }
      session = null;
    },
  };
}
