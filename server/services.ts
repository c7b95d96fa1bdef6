import type { Database } from './database/connection';
import type { Mailer } from './mailer';
import type { MediaStore } from './mediaStore';

export interface Services {
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
}
