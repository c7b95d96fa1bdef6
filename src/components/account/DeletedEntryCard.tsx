import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntrySummary } from '../../database/entrySummaries';
import {
  getRemainingDayCount,
  purgeDeletedEntry,
  restoreDeletedEntry,
} from '../../stores/deletedEntriesStore';
import { useAppStores } from '../appContext';
import EntryCard from '../entries/EntryCard';
import { getEntryHeading, getQuotedHeading } from '../entries/entryTexts';
import { useOverlays } from '../overlays/overlayContext';

/** An entry in Recently deleted, with its menu. */
export default function DeletedEntryCard({
  summary,
}: {
  summary: EntrySummary;
}): ReactElement {
  const { t } = useTranslation();
  const stores = useAppStores();
  const { showMenu, showDialog } = useOverlays();
  const remainingDayCount = getRemainingDayCount(
    summary.updatedAt,
    stores.services.getCurrentTime(),
  );
  const purgeAction = {
    label: t('account.deleted.purge'),
    isDestructive: true,
  };

  const confirmPurge = (): void =>
    showDialog({
      title: t('account.deleted.purgeTitle'),
      message: t('account.deleted.purgeMessage', {
        heading: getQuotedHeading(summary, t),
      }),
      actions: [
        { label: t('common.cancel') },
        {
          ...purgeAction,
          onPress: () => void purgeDeletedEntry(stores, summary.id),
        },
      ],
    });

  const handlePress = (): void =>
    showMenu({
      title: getEntryHeading(summary, t),
      items: [
        {
          icon: 'restore',
          label: t('account.deleted.restore'),
          onPress: () => void restoreDeletedEntry(stores, summary.id),
        },
        { ...purgeAction, icon: 'delete', onPress: confirmPurge },
      ],
    });

  return (
    <EntryCard
      testID="deleted-entry-row"
      summary={{ ...summary, pinned: false }}
      dateText={t('account.deleted.daysLeft', { count: remainingDayCount })}
      onPress={handlePress}
    />
  );
}
