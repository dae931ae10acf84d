import type { BodyOf, Command } from '../src/rules/commands';
import { dayNumber, shiftDay, weekRange, type Day } from '../src/values/days';
import type { TimedCommand } from './ledgers';
import { Random } from './random';

export interface SampleOptions {
  seed: number;
  jobs: number;
  months: number;
  today: Day;
}

// Name, cheapest and dearest total in whole units, and the share that goes on parts.
const TRADES = [
  ['House lockout', 85, 185, 0],
  ['Car lockout', 75, 150, 0],
  ['Rekey', 120, 380, 0.1],
  ['Lock install', 180, 620, 0.35],
  ['Car key', 160, 480, 0.3],
  ['Safe opening', 250, 900, 0.05],
] as const;
const GIVEN_NAMES =
  'Ana Ben Carla Dev Elena François Grace Hugo Imani Jon Kira Luis Mei Noor Omar Priya'.split(' ');
const FAMILY_NAMES = 'Alvarez Brooks Chen Dubois Evans Fischer Gupta Haddad Ito Kowalski Okafor Peña'.split(
  ' ',
);
const BUSINESS_KINDS = ['Property', 'Dental', 'Motors', 'Apartments', 'Bakery', 'Storage'];
const STREETS = ['Main St', 'Oak Ave', 'Harbor Rd', 'Mill Ln', 'Cedar Ct', 'Lakeview Dr', 'Station Rd'];
const SPENDING = [
  ['expense', 'Fuel', 35, 80],
  ['expense', 'Fuel', 35, 80],
  ['expense', 'Parking', 3, 18],
  ['expense', 'Meals', 9, 22],
  ['expense', 'Tolls', 2, 9],
  ['expense', 'Tools', 15, 120],
  ['income', 'Tip', 5, 40],
] as const;

/** A locksmith's work as commands, oldest first: jobs, spending, and a payout each Friday. */
export function sampleWork({ seed, jobs, months, today }: SampleOptions): TimedCommand[] {
  const random = new Random(seed);
  const history: TimedCommand[] = [];
  const days = Math.round(months * 30.4);
  let day = shiftDay(today, 1 - days);
  const act = (command: Command): void => void history.push({ command, actedAt: `${day}T00:00:00Z` });

  act({ type: 'profile.update', id: '', body: { businessName: 'Harbor Lock & Key', defaultRate: 35 } });
  const trades = TRADES.map(([name, least, most, parts]) => {
    const id = random.uuid();
    act({ type: 'jobType.create', id, body: parts > 0.2 ? { name, ...PARTS_TERMS } : { name } });
    return { id, least, most, parts };
  });
  const clients = Array.from({ length: Math.ceil(jobs / 3) }, () => randomClient(random));

  let unpaid: { id: string; day: Day }[] = [];
  let made = 0;
  for (let index = 1; index <= days; index++, day = shiftDay(day, 1)) {
    for (; made < Math.round((jobs * index) / days); made++) {
      const trade = random.pick(trades);
      const total = random.between(trade.least / 5, trade.most / 5) * 500 - random.pick([0, 0, 5]);
      const materialCost = Math.round(total * trade.parts * (0.6 + random.fraction() * 0.8));
      const status = randomStatus(random, days - index);
      const id = random.uuid();
      const body = { ...random.pick(clients), jobTypeId: trade.id, status, total, materialCost };
      act({ type: 'job.create', id, body });
      if (status === 'completed') unpaid.push({ id, day });
      if (random.chance(0.35)) {
        const [kind, category, least, most] = random.pick(SPENDING);
        const amount = random.between(least * 100, most * 100);
        act({ type: 'entry.create', id: random.uuid(), body: { kind, category, amount } });
      }
    }
    const monday = weekRange(day).from;
    const jobIds = unpaid.filter((job) => job.day < monday).map((job) => job.id);
    if (dayNumber(day) - dayNumber(monday) === 4 && days - index > 6 && jobIds.length > 0) {
      const body = { jobIds, paidDate: day, note: `Check ${1000 + Math.floor(index / 7)}` };
      act({ type: 'payout.create', id: random.uuid(), body });
      unpaid = unpaid.filter((job) => job.day >= monday);
    }
  }
  return history;
}

const PARTS_TERMS = { commissionRate: 45, commissionBasis: 'profit' } as const;

function randomClient(random: Random): { client: string; address: string } {
  const family = random.pick(FAMILY_NAMES);
  const second = random.pick(FAMILY_NAMES);
  const surname = second !== family && random.chance(0.3) ? `${family}-${second}` : family;
  const client = random.chance(0.2)
    ? `${family} ${random.pick(BUSINESS_KINDS)}`
    : `${random.pick(GIVEN_NAMES)} ${surname}`;
  return { client, address: `${random.between(1, 2400)} ${random.pick(STREETS)}` };
}

function randomStatus(random: Random, daysAgo: number): NonNullable<BodyOf<'job.create'>['status']> {
  if (daysAgo < 2 && random.chance(0.4)) return random.pick(['scheduled', 'in_progress'] as const);
  return random.chance(0.05) ? 'cancelled' : 'completed';
}
