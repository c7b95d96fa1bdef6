import type { AccountApi } from '../api/accountApi';
import type { LocalDatabase } from '../database/localDatabase';
import type { Services } from '../platform/services';

export interface StorageContext {
  services: Services;
  database: Pick<LocalDatabase, 'runRead' | 'runTransaction' | 'getDeviceId'>;
}

/** One account's access to the server and the device. Both reject once the session has stopped. */
export interface SyncContext extends StorageContext {
  api: AccountApi;
  /** Called after each page that is pulled or pushed. */
  onRecordsTransferred: (recordCount: number) => void;
}
