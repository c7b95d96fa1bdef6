import type { TFunction } from 'i18next';
import type { LocalDatabase } from '../database/localDatabase';
import type { Services } from '../platform/services';

/** What every store may use. */
export interface StoreDependencies {
  services: Services;
  database: LocalDatabase;
  t: TFunction;
  showToast: (message: string) => void;
}
