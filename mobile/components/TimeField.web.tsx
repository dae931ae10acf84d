import type { ReactNode } from 'react';

import { BrowserField } from './BrowserField';
import type { TimeFieldProps } from './date-field-props';

export function TimeField(props: TimeFieldProps): ReactNode {
  return <BrowserField {...props} type="time" />;
}
