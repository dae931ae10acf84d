import { isDamage } from './database/outage';
import type { Db } from './database/tables';

/** Most queries still succeed on a damaged database, so the damage that any of them met is remembered. */
export class Health {
  private damage: unknown;

  constructor(private readonly db: Db) {}

  note(error: unknown): void {
    if (isDamage(error)) this.damage = error;
  }

  async check(): Promise<void> {
    if (this.damage) throw this.damage;
    await this.db.selectFrom('accounts').select('sequence').limit(1).execute();
  }
}
