import type { LeftOut } from '@tracker/core/imports/rows';
import { rowName } from '@tracker/core/imports/tables';
import { counted } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';

import { FirstFew } from './FirstFew';

export function LeftOutCard({ leftOut }: { leftOut: readonly LeftOut[] }): ReactNode {
  if (leftOut.length === 0) return null;
  const faults = leftOut.filter(({ isFault }) => isFault);
  return (
    <Card
      title={`${counted(leftOut.length, 'row')} left out`}
      description={
        faults.length > 0
          ? `Fix ${counted(faults.length, 'row')} in the file and choose it again, now or later.`
          : undefined
      }
    >
      <FirstFew items={[...faults, ...leftOut.filter(({ isFault }) => !isFault)]} count={10}>
        {({ row, cause, isFault }) => (
          <AppText
            key={rowName(row)}
            variant="secondary"
            tone={isFault ? 'bad' : 'quiet'}
          >{`${rowName(row)} · ${cause}`}</AppText>
        )}
      </FirstFew>
    </Card>
  );
}
