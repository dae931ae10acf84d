import type { HashCost } from './accounts/passwords';
import type { Background } from './background';
import type { Db } from './database/tables';
import type { Health } from './health';
import type { WorkLimit } from './ledger/work-limit';
import type { SendMail } from './mail';
import type { Settings } from './settings';
import type { Clock } from './time';

/** What the routes work with. */
export interface Services {
  db: Db;
  settings: Settings;
  clock: Clock;
  hashCost: HashCost;
  sendMail: SendMail;
  publicUrl: () => string;
  background: Background;
  health: Health;
  workLimit: WorkLimit;
}
