import { COMMAND_ROUTES } from '@tracker/core/api';
import type { Changes } from '@tracker/core/changes';
import type { Command } from '@tracker/core/commands';
import { formatDay } from '@tracker/core/days';
import type { Ledger } from '@tracker/core/ledger';
import { findOnShelf } from '@tracker/core/shelf';

import type { Subject } from './queue';

export function subjectOf({ type, id }: Command, before: Ledger, changes: Changes): Subject {
  switch (COMMAND_ROUTES[type].subject) {
    case 'profile':
      return { name: before.profile.email };
    case 'jobTypes':
      return { name: (changes.jobTypes[0] ?? before.jobTypes.get(id))?.name ?? '' };
    case 'jobs': {
      const job = changes.jobs[0] ?? findOnShelf(before.jobs, id);
      return { name: job?.client ?? '', job };
    }
    case 'entries': {
      const entry = changes.entries[0] ?? findOnShelf(before.entries, id);
      return { name: entry?.category ?? '', entry };
    }
    case 'payouts': {
      const payout = changes.payouts[0] ?? findOnShelf(before.payouts, id);
      return { name: payout ? formatDay(payout.paidDate) : '' };
    }
  }
}
