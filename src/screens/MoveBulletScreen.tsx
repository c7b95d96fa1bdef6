import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores } from '../components/appContext';
import EntryCard from '../components/entries/EntryCard';
import EntryList from '../components/entries/EntryList';
import { getQuotedHeading } from '../components/entries/entryTexts';
import { usePagedList } from '../components/entries/usePagedList';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import type { EntrySummary } from '../database/entrySummaries';
import type { ScreenProps } from '../navigation/routes';
import { moveBulletToEntry } from '../stores/editor/editorActions';
import { createEntryListStore } from '../stores/entryListStore';

/** Picks the entry that a bullet of the Editor below this screen moves to. */
export default function MoveBulletScreen({
  route,
  navigation,
}: ScreenProps<'MoveBullet'>): ReactElement {
  const { entryId, bulletId } = route.params;
  const { t } = useTranslation();
  const stores = useAppStores();
  const list = usePagedList(createEntryListStore);
  const editor = stores.editors.findEditor(entryId);

  const handleSelect = async (target: EntrySummary): Promise<void> => {
    navigation.goBack();
    const isMoved =
      editor &&
      (await moveBulletToEntry(stores, editor, bulletId, target.id).catch(
        () => false,
      ));
    const heading = getQuotedHeading(target, t);
    stores.showToast(
      isMoved ? t('editor.movedTo', { heading }) : t('common.actionFailed'),
    );
  };

  return (
    <Screen header={<ScreenHeader title={t('editor.moveTitle')} />}>
      <EntryList
        list={{ ...list, items: list.items.filter(({ id }) => id !== entryId) }}
        renderCard={summary => (
          <EntryCard
            testID="move-target"
            summary={summary}
            onPress={() => void handleSelect(summary)}
          />
        )}
        emptyState={{
          icon: 'move',
          title: t('editor.noOtherEntriesTitle'),
          message: t('editor.noOtherEntriesMessage'),
        }}
      />
    </Screen>
  );
}
