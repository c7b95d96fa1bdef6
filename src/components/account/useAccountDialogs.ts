import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { UnsentCounts } from '../../database/unsentRecords';
import { useAppStores } from '../appContext';
import { useOverlays } from '../overlays/overlayContext';

interface AccountDialogs {
  confirmSignOut: () => void;
  confirmAccountDeletion: () => void;
}

/** One line for the waiting changes and one for the waiting photos, where there are any. */
export function describeUnsentCounts(
  { changeCount, photoCount }: UnsentCounts,
  t: TFunction,
): string[] {
  const lines: string[] = [];
  if (changeCount > 0) {
    lines.push(t('account.changesWaiting', { count: changeCount }));
  }
  if (photoCount > 0) {
    lines.push(t('account.photosWaiting', { count: photoCount }));
  }
  return lines;
}

export function useAccountDialogs(email: string): AccountDialogs {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const { signOut, syncAndRemoveData, deleteAccount } =
    useAppStores().account.getState();
  const cancelAction = { label: t('common.cancel') };

  const confirmDataLoss = (counts: UnsentCounts): void =>
    showDialog({
      title: t('account.unsentTitle'),
      message: `${describeUnsentCounts(counts, t).join('\n')}\n\n${t('account.unsentMessage')}`,
      actions: [
        cancelAction,
        {
          label: t('account.removeAnyway'),
          isDestructive: true,
          onPress: () => void signOut('remove'),
        },
      ],
    });

  return {
    confirmSignOut: () =>
      showDialog({
        title: t('account.signOutTitle'),
        message: t('account.signOutMessage'),
        actions: [
          cancelAction,
          {
            label: t('account.removeData'),
            isDestructive: true,
            onPress: () => void syncAndRemoveData(confirmDataLoss),
          },
          { label: t('account.keepData'), onPress: () => void signOut('keep') },
        ],
      }),
    confirmAccountDeletion: () =>
      showDialog({
        title: t('account.deleteAccountTitle'),
        message: t('account.deleteAccountMessage', { email }),
        actions: [
          cancelAction,
          {
            label: t('account.deleteAccount'),
            isDestructive: true,
            onPress: () => void deleteAccount(),
          },
        ],
      }),
  };
}
