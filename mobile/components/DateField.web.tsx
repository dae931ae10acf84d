import { LIMITS } from '@tracker/core/values/limits';
import type { ReactNode } from 'react';

import { BrowserField } from './BrowserField';
import type { DateFieldProps } from './date-field-props';

export function DateField({ latest = LIMITS.lastDay, ...props }: DateFieldProps): ReactNode {
  return <BrowserField {...props} type="date" min={LIMITS.firstDay} max={latest} />;
}
