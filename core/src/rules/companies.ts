import { changesOf, type Changes, type RecordLists } from '../records/changes';
import { COMPANY_FIELDS, type Company } from '../records/company';
import { defaultsOf, withInput } from '../records/fields';
import { LIMITS } from '../values/limits';
import { fromKeys } from '../values/objects';
import { conflict } from '../values/refusal';
import type { Command } from './commands';
import {
  findNamesake,
  nowOf,
  requireRecord,
  requireReplacement,
  requireRoom,
  type Action,
  type Records,
} from './context';

/** The collections whose records belong to a company. */
export const OF_COMPANY = ['jobs', 'adjustments', 'payouts'] as const;

export function createCompany(
  { id, body }: Command<'company.create'>,
  records: Records,
  action: Action,
): Changes {
  requireRoom(records.companies, LIMITS.companies, 'companies');
  return putCompany(
    withInput({ ...defaultsOf(COMPANY_FIELDS), id, createdAt: nowOf(action) }, body, COMPANY_FIELDS),
    records,
  );
}

export function updateCompany({ id, body }: Command<'company.update'>, records: Records): Changes {
  return putCompany(withInput(requireRecord(records, 'companies', id), body, COMPANY_FIELDS), records);
}

export function deleteCompany(command: Command<'company.delete'>, records: Records): Changes {
  const { id, name } = requireRecord(records, 'companies', command.id);
  const companyId = requireReplacement(command, 'companies', records);
  const moved = fromKeys(OF_COMPANY, (collection) =>
    [...records[collection].values()]
      .filter((record) => record.companyId === id)
      .map((record) => ({ ...record, companyId })),
  );
  if (!companyId && Object.values(moved).some((some) => some.length > 0)) {
    throw conflict('company_in_use', `“${name}” has records, so it can be archived but not deleted`);
  }
  return changesOf(moved as Partial<RecordLists>, { companies: [id] });
}

function putCompany(company: Company, { companies }: Records): Changes {
  const namesake = findNamesake(companies, company.name, company.id);
  if (namesake) throw conflict('name_taken', `You already have a company named “${namesake.name}”`, 'name');
  return changesOf({ companies: [company] });
}
