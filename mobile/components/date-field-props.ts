import type { Day } from '@tracker/core/values/days';

import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: Day;
  /** On the web, a date that is half typed arrives as an empty string. */
  onChange(day: Day): void;
  latest?: Day;
}

/** Its value is `HH:MM`, or empty. */
export type TimeFieldProps = Omit<DateFieldProps, 'latest'>;
