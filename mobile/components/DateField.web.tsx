import { LIMITS } from '@tracker/core/values/limits';
import type { ReactNode } from 'react';

import { usePalette } from '@/styles/theme';
import { SIZE, TYPE, WEB_FONT } from '@/styles/tokens';

import type { DateFieldProps } from './date-field-props';
import { Field } from './Field';

export function DateField({ value, onChange, latest, ...field }: DateFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={field.error !== undefined}
        value={value}
        min={LIMITS.firstDay}
        max={latest ?? LIMITS.lastDay}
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
