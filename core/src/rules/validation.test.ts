import { addEntry, addJob, addJobType, editProfile, pay } from '../../testing/commands';
import { AUTH_SCHEMAS } from '../api/auth-schemas';
import { changedFields } from '../values/objects';
import { validate, validateCommand } from './validation';

const naming = (field) => expect.objectContaining({ status: 400, fields: { [field]: expect.any(String) } });
const job = (body) => addJob(1, body);
const entry = (body) => addEntry(1, body);
const payout = (body) => ({ ...pay(1, [2]), body: { ...pay(1, [2]).body, ...body } });

test.each([
  [job, 'client', [' ', undefined, 5, 'a\0b', 'half \ud83d']],
  [job, 'total', [-1, 0.5, 1_000_000_001, '5', NaN, null]],
  [job, 'commissionRate', [-1, 100.01, 10.005, Infinity]],
  [job, 'scheduledDate', ['2026-02-29', '2026-3-1', '1969-12-31', '2026-03-01T00:00:00Z']],
  [job, 'status', ['paid']],
  [job, 'jobTypeId', ['rekey']],
  [job, 'commissionAmount', [1]],
  [job, 'payoutStatus', ['paid']],
  [job, 'payoutId', [null]],
  [entry, 'source', ['job']],
  [entry, 'amount', [undefined]],
  [payout, 'amount', [1]],
  [payout, 'jobIds', [pay(1, [...Array(5_001).keys()]).body.jobIds]],
  [editProfile, 'hiddenTabs', [['settings'], ['jobs', 'jobs']]],
  [editProfile, 'navOrder', [['jobs']]],
  [editProfile, 'currency', ['XXX', '$']],
  [editProfile, 'email', ['other@example.com']],
])('%p refuses a bad %s by name', (make, field, values) => {
  for (const value of values) expect(() => validateCommand(make({ [field]: value }))).toThrow(naming(field));
});

test.each([
  [job, 'client', 80],
  [job, 'address', 200],
  [job, 'notes', 2_000],
  [entry, 'category', 40],
  [entry, 'note', 500],
  [payout, 'note', 500],
  [editProfile, 'name', 80],
  [(body) => addJobType(1, body), 'name', 40],
])('%p takes a %s of %i characters, trimmed, and no more', (make, field, most) => {
  const longest = 'é'.repeat(most);
  expect(validateCommand(make({ [field]: ` ${longest} ` })).body[field]).toBe(longest);
  expect(() => validateCommand(make({ [field]: `${longest}x` }))).toThrow(naming(field));
});

test('every rate with two decimals is accepted', () => {
  const rates = Array.from({ length: 10_001 }, (_, basisPoints) => basisPoints / 100);
  expect(rates.map((commissionRate) => validateCommand(job({ commissionRate })).body.commissionRate)).toEqual(
    rates,
  );
});

test('an email is trimmed and lowered, and a password is kept as typed', () => {
  const body = { name: 'Sam', email: ' Sam@Example.COM ', password: ' two words ' };
  expect(validate(AUTH_SCHEMAS.register, body)).toEqual({ ...body, email: 'sam@example.com' });
  expect(() => validate(AUTH_SCHEMAS.register, { ...body, email: 'sam@example' })).toThrow(naming('email'));
  expect(() => validate(AUTH_SCHEMAS.register, { ...body, password: 'seven77' })).toThrow(naming('password'));
});

test('an edit carries only the fields that differ', () => {
  const before = { client: 'Ana', total: 5, jobTypeId: 'a' };
  expect(changedFields(before, { client: 'Ana', total: 0, jobTypeId: null })).toEqual({
    total: 0,
    jobTypeId: null,
  });
});
