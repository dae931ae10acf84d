import { changesOf, type Changes } from '../changes';
import type { Command } from '../commands';
import { TABS, type Profile } from '../records';
import { patched, type Facts } from './facts';

export function newProfile(owner: Pick<Profile, 'uid' | 'name' | 'email' | 'createdAt'>): Profile {
  return {
    uid: owner.uid,
    name: owner.name,
    businessName: null,
    email: owner.email,
    defaultRate: 10,
    defaultBasis: 'total',
    currency: 'USD',
    navOrder: [...TABS],
    hiddenTabs: [],
    notifyPendingPayouts: false,
    notifyDailyLog: false,
    createdAt: owner.createdAt,
  };
}

export function updateProfile({ body }: Command<'profile.update'>, facts: Facts): Changes {
  const profile = patched(facts.profile, body);
  return changesOf({ profile: { ...profile, businessName: profile.businessName || null } });
}
