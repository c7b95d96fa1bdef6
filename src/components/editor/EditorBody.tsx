import { useState, type ReactElement } from 'react';
import { useRouteActions } from '../../navigation/useRouteActions';
import type { TextDrop } from '../../platform/services';
import { insertDroppedText } from '../../stores/editor/editorActions';
import { useAppStores } from '../appContext';
import ShortcutView from '../ShortcutView';
import BulletList from './BulletList';
import DragArea from './drag/DragArea';
import { findTextDropPosition } from './drag/findTextDropPosition';
import { useEditor } from './editorContext';
import { buildEditorShortcuts } from './editorShortcuts';
import { createListViewport } from './listViewport';
import { useZoomOutOnBack } from './useZoomOutOnBack';

/** The bullet list with its hardware keys, drops and drags. */
export default function EditorBody(): ReactElement {
  const stores = useAppStores();
  const editor = useEditor();
  const { openNewEntry, openSearch } = useRouteActions();
  const [viewport] = useState(() => createListViewport(editor));
  useZoomOutOnBack();

  const handleTextDrop = (drop: TextDrop): void =>
    insertDroppedText(
      stores,
      editor,
      drop.text,
      findTextDropPosition(editor, viewport, drop),
    );

  return (
    <ShortcutView
      handlers={{
        ...buildEditorShortcuts(editor),
        newEntry: openNewEntry,
        search: openSearch,
      }}
      onTextDrop={handleTextDrop}
    >
      <DragArea viewport={viewport}>
        <BulletList viewport={viewport} />
      </DragArea>
    </ShortcutView>
  );
}
