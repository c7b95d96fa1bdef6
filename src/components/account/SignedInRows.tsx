import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  selectUnsentCounts,
  type UnsentCounts,
} from '../../database/unsentRecords';
import { formatDate } from '../../i18n/formatDate';
import { useAppStores } from '../appContext';
import ListRow from '../controls/ListRow';
import { useReloadWhileFocused } from '../useReloadWhileFocused';
import { describeUnsentCounts, useAccountDialogs } from './useAccountDialogs';

function useUnsentCounts(): UnsentCounts {
  const { database, account } = useAppStores();
  const [counts, setCounts] = useState({ changeCount: 0, photoCount: 0 });
  const reloadCounts = useCallback(
    () =>
      database.runRead(selectUnsentCounts).then(setCounts, () => {
        // The previous counts stay on screen.
      }),
    [database],
  );
  useReloadWhileFocused(reloadCounts);
  // A push changes no record's fields, so only the account store reports it.
  useEffect(
    () => account.subscribe(() => void reloadCounts()),
    [account, reloadCounts],
  );
  return counts;
}

export default function SignedInRows({
  email,
}: {
  email: string;
}): ReactElement {
  const { t } = useTranslation();
  const { account, settings, services, transfer, showToast } = useAppStores();
  const { runningAction, syncNow } = useStore(account);
  const lastSyncAt = useStore(settings, state => state.lastSyncAt);
  const { confirmSignOut, confirmAccountDeletion } = useAccountDialogs(email);
  // Signing out can remove the data, so no import runs and no entry opens meanwhile.
  const isTransferring = useStore(transfer, state => state.job !== null);
  usePreventRemove(runningAction === 'signOut', () =>
    showToast(t('account.signingOut')),
  );
  const statusLines = [
    lastSyncAt === null
      ? t('account.notSyncedYet')
      : t('account.lastSynced', { date: formatDate(lastSyncAt, services) }),
    ...describeUnsentCounts(useUnsentCounts(), t),
  ];

  return (
    <>
      <ListRow icon="account" label={email} detail={statusLines.join('\n')} />
      <ListRow
        icon="sync"
        label={t('account.syncNow')}
        isBusy={runningAction === 'syncNow'}
        disabled={runningAction !== null && runningAction !== 'syncNow'}
        onPress={() => void syncNow()}
      />
      <ListRow
        icon="signOut"
        label={t('account.signOut')}
        isBusy={runningAction === 'signOut'}
        disabled={runningAction === 'deleteAccount' || isTransferring}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="deleteAccount"
        label={t('account.deleteAccount')}
        isDestructive
        isBusy={runningAction === 'deleteAccount'}
        disabled={runningAction === 'signOut'}
        onPress={confirmAccountDeletion}
      />
    </>
  );
}
