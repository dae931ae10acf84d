import { changesOf, type Changes } from '../records/changes';
import { patched } from '../values/objects';
import type { Command } from './commands';
import type { Records } from './context';

export function updateProfile({ body }: Command<'profile.update'>, records: Records): Changes {
  const profile = patched(records.profile, body);
  return changesOf({ profile: { ...profile, businessName: profile.businessName || null } });
}
