import { formatDay } from '@tracker/core/values/days';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useAppState } from '@/store/hooks';

import { useStack } from '../routes';

export function PaidNotice({ payoutId }: { payoutId: string }): ReactNode {
  const navigation = useStack();
  const payout = useAppState((state) => state.ledger.payouts.get(payoutId));
  return (
    <Notice
      signal="good"
      message={payout && `Paid on ${formatDay(payout.paidDate)}`}
      detail="What would change its pay is locked until you revert it."
      action={{ label: 'View payout', onPress: () => navigation.navigate('payout', { id: payoutId }) }}
    />
  );
}
