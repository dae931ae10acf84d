import type { Write } from '@tracker/core/sync/write';
import { counted } from '@tracker/core/values/text';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { useAppState } from '@/store/hooks';
import { setStuckAside } from '@/store/sync-actions';

import { descriptionOf, headingOf } from './describe-write';

/** The write at the head of the queue, which the server fails on every time. */
export function StuckCard({ write }: { write: Write }): ReactNode {
  const money = useMoney();
  const behind = useAppState((state) => state.waiting.length - 1);
  return (
    <Card title={headingOf(write)} description={descriptionOf(write, money)}>
      <Notice
        signal="waiting"
        message="The server keeps failing on this change."
        detail={`${behind > 0 ? `It holds up ${counted(behind, 'later change')}. ` : ''}Set aside, it stays here to try again.`}
      />
      <Button label="Set aside" small onPress={() => reportFailure(setStuckAside(write))} />
    </Card>
  );
}
