import { casual, GB } from 'chrono-node/en';
import { addHours } from 'date-fns/addHours';
import { differenceInYears } from 'date-fns/differenceInYears';

import type { Job } from '../../records/job';
import { dayOf, timeOf, toLocalDate, type Day } from '../../values/days';

export interface When {
  values: Partial<Pick<Job, 'scheduledDate' | 'scheduledTime'>>;
  /** Whether the text is nothing but a date or time. */
  isWhole: boolean;
  hasEnd: boolean;
}

// Nobody is booked for "2:30" at night without saying so.
const FIRST_WORKING_HOUR = 7;
// Without an "at", the 11 of "Jan 9 11-1pm" is read as a year.
const BEFORE_WINDOW = /(\d(?:st|nd|rd|th)?),? (?=\d\d? ?(?:[-–]|to) ?\d)/i;

/** A date with no year is the nearest one. One that is years away was misread. */
export function readWhen(written: string, today: Day, isDayFirst: boolean): When | undefined {
  const text = written.replace(BEFORE_WINDOW, '$1 at ');
  const [found] = (isDayFirst ? GB : casual).parse(text, toLocalDate(today));
  // "Now" and "in 30 minutes" count from a time that isn't known.
  if (!found || found.start.isCertain('millisecond') || found.tags().has('result/relativeDateAndTime'))
    return undefined;
  const { start } = found;
  const date = start.date();
  if (Math.abs(differenceInYears(date, toLocalDate(today))) > 1) return undefined;
  const isAfternoon =
    !start.isCertain('meridiem') && date.getHours() < FIRST_WORKING_HOUR && !/\b0\d:|\dam| am/i.test(text);
  const values = {
    ...((start.isCertain('day') || start.isCertain('weekday')) && { scheduledDate: dayOf(date) }),
    ...(start.isCertain('hour') && { scheduledTime: timeOf(isAfternoon ? addHours(date, 12) : date) }),
  };
  return Object.keys(values).length > 0
    ? { values, isWhole: found.text === text, hasEnd: Boolean(found.end) }
    : undefined;
}
