import { changesOf, type Changes } from '../records/changes';
import { withInput } from '../records/fields';
import { PROFILE_FIELDS } from '../records/profile';
import type { Command } from './commands';
import type { Records } from './context';

export function updateProfile({ body }: Command<'profile.update'>, records: Records): Changes {
  const profile = withInput(records.profile, body, PROFILE_FIELDS);
  return changesOf({
    profile: {
      ...profile,
      businessName: profile.businessName || null,
      companyName: profile.companyName || null,
    },
  });
}
