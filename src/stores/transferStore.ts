import { createStore, type StoreApi } from 'zustand/vanilla';
import { ImportError } from '../formats/importError';
import type { LineFormat, ProgressListener } from '../formats/types';
import type { Outline } from '../outline/types';
import type { StoreDependencies } from './storeDependencies';
import {
  runExport,
  runImport,
  shareEntryFile,
  type TransferKind,
  type TransferResult,
} from './transferJobs';

export interface TransferState {
  /** The export, backup or import in progress. `progress` is between 0 and 1. */
  job: { kind: TransferKind; progress: number } | null;
  /** Never rejects. A call made while a job runs is cancelled. */
  runTransfer: (kind: TransferKind) => Promise<TransferResult>;
  shareEntry: (outline: Outline, format: LineFormat) => Promise<void>;
}

export type TransferStore = StoreApi<TransferState>;

export function createTransferStore(
  dependencies: StoreDependencies,
): TransferStore {
  const { showToast, t } = dependencies;
  return createStore<TransferState>((set, get) => ({
    job: null,
    runTransfer: async kind => {
      if (get().job) {
        return { status: 'cancelled' };
      }
      const setProgress: ProgressListener = progress =>
        set({ job: { kind, progress } });
      setProgress(0);
      try {
        return kind === 'import'
          ? await runImport(dependencies, setProgress)
          : await runExport(dependencies, kind, setProgress);
      } catch (error) {
        return error instanceof ImportError
          ? { status: 'refused', error }
          : { status: 'failed', error };
      } finally {
        set({ job: null });
      }
    },
    shareEntry: (outline, format) =>
      shareEntryFile(dependencies, outline, format).catch(() =>
        showToast(t('transfer.shareFailed')),
      ),
  }));
}
