import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEntryAsText } from '../../outline/formatText';
import { copyText } from '../../stores/entryActions';
import { useAppStores } from '../appContext';
import IconButton from '../controls/IconButton';
import { useOverlays } from '../overlays/overlayContext';
import ScreenHeader from '../ScreenHeader';
import { buildMoreMenu } from './buildMoreMenu';
import { useEditor, useEditorValue } from './editorContext';

export default function EditorHeader(): ReactElement {
  const { t } = useTranslation();
  const stores = useAppStores();
  const { showMenu } = useOverlays();
  const editor = useEditor();
  const canUndo = useEditorValue(state => state.canUndo);
  const canRedo = useEditorValue(state => state.canRedo);

  const handleMore = (): void => {
    editor.inputs.clearFocus();
    showMenu(buildMoreMenu(stores, editor));
  };

  return (
    <ScreenHeader>
      <IconButton
        icon="undo"
        label={t('editor.undo')}
        disabled={!canUndo}
        onPress={editor.undoEdit}
      />
      <IconButton
        icon="redo"
        label={t('editor.redo')}
        disabled={!canRedo}
        onPress={editor.redoEdit}
      />
      <IconButton
        icon="copy"
        label={t('common.copyAsText')}
        onPress={() => copyText(stores, formatEntryAsText(editor.outline))}
      />
      <IconButton icon="more" label={t('editor.more')} onPress={handleMore} />
    </ScreenHeader>
  );
}
