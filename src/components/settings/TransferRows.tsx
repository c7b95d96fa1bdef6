import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { TransferKind } from '../../stores/transferJobs';
import { useAppStores } from '../appContext';
import type { AppIconName } from '../controls/AppIcon';
import ListRow from '../controls/ListRow';
import { useOverlays } from '../overlays/overlayContext';
import { describeTransferResult } from './describeTransferResult';
import ProgressBar from './ProgressBar';

const ROWS: { kind: TransferKind; icon: AppIconName }[] = [
  { kind: 'export', icon: 'share' },
  { kind: 'backup', icon: 'backup' },
  { kind: 'import', icon: 'import' },
];

export default function TransferRows(): ReactElement {
  const { t } = useTranslation();
  const { transfer, account, showToast } = useAppStores();
  const { showDialog } = useOverlays();
  const { job, runTransfer } = useStore(transfer);
  const isSigningOut = useStore(
    account,
    state => state.runningAction === 'signOut',
  );

  // The toast and the dialog belong to the app, so they also show after Settings closes.
  async function handlePress(kind: TransferKind): Promise<void> {
    const report = describeTransferResult(t, kind, await runTransfer(kind));
    if (report?.title) {
      const { title, message } = report;
      showDialog({ title, message, actions: [{ label: t('common.ok') }] });
    } else if (report) {
      showToast(report.message);
    }
  }

  function getDetail(kind: TransferKind): string {
    if (job?.kind !== kind) {
      return t(`transfer.${kind}.detail`);
    }
    return job.progress === 0
      ? t('transfer.preparing')
      : t(`transfer.${kind}.progress`, { progress: job.progress });
  }

  return (
    <>
      {ROWS.map(({ kind, icon }) => {
        const label = t(`transfer.${kind}.label`);
        const isBusy = job?.kind === kind;
        return (
          <View key={kind}>
            <ListRow
              icon={icon}
              label={label}
              detail={getDetail(kind)}
              isBusy={isBusy}
              disabled={isSigningOut || (job !== null && !isBusy)}
              onPress={() => void handlePress(kind)}
            />
            {isBusy && <ProgressBar label={label} progress={job.progress} />}
          </View>
        );
      })}
    </>
  );
}
