import { sql, type ColumnDefinitionBuilder, type Kysely, type Migration, type RawBuilder } from 'kysely';

export type Engine = 'sqlite' | 'postgres';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();
const owned = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('accounts.id').onDelete('cascade');
const flag = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);

/** Ids and days sort by their bytes on both engines, whatever the database's language. */
function keyType(engine: Engine): RawBuilder<unknown> {
  return engine === 'postgres' ? sql`text collate "C"` : sql`text`;
}

/** Applied in the order of their names. A released migration is never changed: add another. */
export function migrationsFor(engine: Engine): Record<string, Migration> {
  return {
    '001-first-tables': { up: (db) => createFirstTables(db, engine) },
    '002-counts-and-email-digest': {
      up: async (db) => {
        await countByCollection(db);
        await db.schema.alterTable('throttles').renameColumn('subject', 'email_digest').execute();
      },
    },
    '003-histories': { up: (db) => keepHistories(db, engine) },
    '004-work-to-resume': { up: (db) => keepWorkToResume(db) },
    '005-known-addresses-and-deletions': { up: (db) => keepAddressesAndDeletions(db, engine) },
    '006-password-times': {
      up: ({ schema }) =>
        schema
          .alterTable('accounts')
          .addColumn('password_changed_at', 'bigint', (column) => column.notNull().defaultTo(0))
          .execute(),
    },
  };
}

async function createFirstTables({ schema }: Kysely<unknown>, engine: Engine): Promise<void> {
  const key = keyType(engine);
  const steps = [
    schema
      .createTable('accounts')
      .addColumn('id', key, primary)
      .addColumn('email', key, (column) => column.notNull().unique())
      .addColumn('password_hash', 'text', required)
      .addColumn('profile', 'text', required)
      .addColumn('profile_sequence', 'bigint', required)
      .addColumn('sequence', 'bigint', required)
      .addColumn('epoch', 'text', required)
      .addColumn('job_count', 'integer', required)
      .addColumn('manual_entry_count', 'integer', required),
    schema
      .createTable('records')
      .addColumn('account_id', key, owned)
      .addColumn('collection', key, required)
      .addColumn('id', key, required)
      .addColumn('sequence', 'bigint', required)
      .addColumn('day', key)
      .addColumn('job_type_id', key)
      .addColumn('is_derived', 'smallint', required)
      .addColumn('body', 'text')
      .addPrimaryKeyConstraint('records_key', ['account_id', 'collection', 'id']),
    schema.createIndex('records_by_sequence').on('records').columns(['account_id', 'sequence']),
    schema.createIndex('records_by_day').on('records').columns(['account_id', 'collection', 'day', 'id']),
    schema
      .createIndex('records_by_job_type')
      .on('records')
      .columns(['account_id', 'job_type_id'])
      .where('job_type_id', 'is not', null),
    schema
      .createTable('idempotency_keys')
      .addColumn('account_id', key, owned)
      .addColumn('key', key, required)
      .addColumn('fingerprint', 'text', required)
      .addColumn('created_at', 'bigint', required)
      .addColumn('receipt', 'text', required)
      .addPrimaryKeyConstraint('idempotency_keys_key', ['account_id', 'key']),
    schema.createIndex('idempotency_keys_by_age').on('idempotency_keys').column('created_at'),
    schema
      .createTable('tokens')
      .addColumn('digest', key, primary)
      .addColumn('account_id', key, owned)
      .addColumn('signed_in_at', 'bigint', required)
      .addColumn('expires_at', 'bigint', required),
    schema.createIndex('tokens_by_account').on('tokens').column('account_id'),
    schema
      .createTable('reset_links')
      .addColumn('digest', key, primary)
      .addColumn('account_id', key, owned)
      .addColumn('expires_at', 'bigint', required),
    schema
      .createTable('throttles')
      .addColumn('subject', key, required)
      .addColumn('scope', key, required)
      .addColumn('attempts', 'integer', required)
      .addColumn('expires_at', 'bigint', required)
      .addPrimaryKeyConstraint('throttles_key', ['subject', 'scope']),
  ];
  for (const step of steps) await step.execute();
}

async function countByCollection(db: Kysely<unknown>): Promise<void> {
  const accounts = db.schema.alterTable('accounts');
  await accounts.addColumn('counts', 'text', (column) => column.notNull().defaultTo('{}')).execute();
  await sql`
    update accounts set counts = '{"jobs":' || job_count || ',"entries":' || manual_entry_count || coalesce((
      select string_agg(',"' || collection || '":' || total, '') from (
        select collection, count(*) as total from records
        where account_id = accounts.id and collection in ('jobTypes', 'payouts') and body is not null
        group by collection
      ) as others
    ), '') || '}'`.execute(db);
  await accounts.dropColumn('job_count').execute();
  await accounts.dropColumn('manual_entry_count').execute();
}

async function keepHistories(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const { schema } = db;
  const key = keyType(engine);
  const steps = [
    // Every cursor so far carries the epoch, so as the last write's stamp it keeps them valid.
    schema.alterTable('accounts').renameColumn('epoch', 'stamp'),
    schema.alterTable('records').addColumn('tombstone', 'text'),
    schema
      .createTable('earlier_stamps')
      .addColumn('account_id', key, owned)
      .addColumn('sequence', 'bigint', required)
      .addColumn('stamp', 'text', required)
      .addPrimaryKeyConstraint('earlier_stamps_key', ['account_id', 'sequence']),
    schema
      .createTable('ended_tokens')
      .addColumn('digest', key, primary)
      .addColumn('reason', 'text', required)
      .addColumn('expires_at', 'bigint', required),
  ];
  for (const step of steps) await step.execute();
  await sql`update records set tombstone = '' where body is null and is_derived = 0`.execute(db);
}

async function keepWorkToResume({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema.alterTable('accounts').addColumn('unfinished', 'text'),
    schema.alterTable('accounts').addColumn('is_deleted', 'smallint', flag),
    schema.alterTable('reset_links').addColumn('retry_at', 'bigint'),
    schema.alterTable('reset_links').addColumn('has_failed', 'smallint', flag),
  ];
  for (const step of steps) await step.execute();
}

async function keepAddressesAndDeletions({ schema }: Kysely<unknown>, engine: Engine): Promise<void> {
  const key = keyType(engine);
  const steps = [
    schema
      .createTable('known_addresses')
      .addColumn('digest', key, primary)
      .addColumn('account_id', key, owned)
      .addColumn('signed_in_at', 'bigint', required),
    schema.createIndex('known_addresses_by_account').on('known_addresses').column('account_id'),
    schema
      .createTable('deleted_accounts')
      .addColumn('id_digest', key, primary)
      .addColumn('has_traces', 'smallint', flag),
  ];
  for (const step of steps) await step.execute();
}
