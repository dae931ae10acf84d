import type { ReactNode } from 'react';

import { usePalette } from '@/styles/theme';
import { SIZE, TYPE, WEB_FONT } from '@/styles/tokens';

import type { TimeFieldProps } from './date-field-props';
import { Field } from './Field';

type BrowserFieldProps = TimeFieldProps & { type: 'date' | 'time'; min?: string; max?: string };

/** The browser's own picker, for the web's twins of the date and time fields. */
export function BrowserField({ value, onChange, type, min, max, ...field }: BrowserFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <Field {...field}>
      <input
        {...{ type, min, max }}
        aria-label={field.label}
        aria-invalid={field.error !== undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          appearance: 'none',
          boxSizing: 'border-box',
          width: '100%',
          minHeight: SIZE.control,
          padding: '0 8px 0 12px',
          border: `1px solid ${field.error ? palette.mark.bad : palette.outline}`,
          borderRadius: SIZE.controlRadius,
          background: palette.card,
          color: palette.ink.plain,
          font: `${TYPE.body.fontSize}px ${WEB_FONT}`,
        }}
      />
    </Field>
  );
}
