import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOMBSTONE_RETENTION_DAYS } from '../../../protocol/limits';
import type { EntrySummary } from '../../database/entrySummaries';
import { useRouteActions } from '../../navigation/useRouteActions';
import { useAppStores } from '../appContext';
import {
  getAccessibilityActionProps,
  type NamedAction,
} from '../getAccessibilityActionProps';
import { useOverlays, type MenuItem } from '../overlays/overlayContext';
import EntryCard from './EntryCard';
import { getEntryHeading, getQuotedHeading } from './entryTexts';

/** An entry on Home, with its menu. */
function HomeEntryCard({ summary }: { summary: EntrySummary }): ReactElement {
  const { t } = useTranslation();
  const { entryActions, services } = useAppStores();
  const { showMenu, showDialog } = useOverlays();
  const { openEntry } = useRouteActions();
  const { id: entryId, pinned } = summary;

  const confirmDelete = (): void =>
    showDialog({
      title: t('home.deleteTitle'),
      message: t('home.deleteMessage', {
        heading: getQuotedHeading(summary, t),
        days: TOMBSTONE_RETENTION_DAYS,
      }),
      actions: [
        { label: t('common.cancel') },
        {
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => void entryActions.deleteEntry(entryId),
        },
      ],
    });

  const items: (MenuItem & NamedAction)[] = [
    {
      name: 'pin',
      icon: pinned ? 'unpin' : 'pin',
      label: pinned ? t('home.unpin') : t('home.pin'),
      onPress: () => void entryActions.setPinned(entryId, !pinned),
    },
    {
      name: 'copy',
      icon: 'copy',
      label: t('common.copyAsText'),
      onPress: () => void entryActions.copyEntry(entryId),
    },
    {
      name: 'delete',
      icon: 'delete',
      label: t('common.delete'),
      isDestructive: true,
      onPress: confirmDelete,
    },
  ];

  const handleLongPress = (): void => {
    services.playHapticTick();
    showMenu({ title: getEntryHeading(summary, t), items });
  };

  return (
    <EntryCard
      testID="entry-row"
      summary={summary}
      onPress={() => openEntry({ entryId })}
      onLongPress={handleLongPress}
      {...getAccessibilityActionProps(items)}
    />
  );
}

export default memo(HomeEntryCard);
