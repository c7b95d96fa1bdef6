import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '../components/appContext';
import LoadStatus from '../components/controls/LoadStatus';
import EditorBody from '../components/editor/EditorBody';
import { EditorContext } from '../components/editor/editorContext';
import EditorHeader from '../components/editor/EditorHeader';
import KeyboardBar from '../components/editor/KeyboardBar';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useAsyncResource } from '../components/useAsyncResource';
import type { ScreenProps } from '../navigation/routes';
import type { Editor } from '../stores/editor/openEditors';

function closeEditor(editor: Editor | null): void {
  editor?.close();
}

export default function EditorScreen({
  route,
}: ScreenProps<'Editor'>): ReactElement {
  const { entryId, isNew, bulletId } = route.params;
  const { t } = useTranslation();
  const { editors } = useAppStores();
  const openEditor = useCallback(
    async () =>
      isNew
        ? editors.openNewEntry(entryId)
        : editors.openEntry(entryId, bulletId),
    [editors, entryId, isNew, bulletId],
  );
  const [editor, retryOpening] = useAsyncResource(openEditor, closeEditor);

  if (editor.status !== 'loaded' || editor.value === null) {
    return (
      <Screen header={<ScreenHeader />} backgroundColor="surface">
        <LoadStatus
          status={editor.status}
          emptyState={{
            icon: 'search',
            title: t('editor.missingTitle'),
            message: t('editor.missingMessage'),
          }}
          onRetry={retryOpening}
        />
      </Screen>
    );
  }
  return (
    <EditorContext value={editor.value}>
      <Screen header={<EditorHeader />} backgroundColor="surface">
        <EditorBody />
        <KeyboardBar />
      </Screen>
    </EditorContext>
  );
}
