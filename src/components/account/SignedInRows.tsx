import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatDate } from '../../i18n/formatDate';
import { useAppStores } from '../appContext';
import ListRow from '../controls/ListRow';
import { describeUnsentCounts, useAccountDialogs } from './useAccountDialogs';
import { useUnsentCounts } from './useUnsentCounts';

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
