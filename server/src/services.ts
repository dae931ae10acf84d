import type { HashCost } from './accounts/passwords';
import type { Db } from './database/tables';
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
  /** Runs `task` after the reply has gone. Shutting down waits for it. */
  later: (what: string, task: () => Promise<void>) => void;
}
