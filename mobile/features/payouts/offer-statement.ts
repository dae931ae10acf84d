import type { MoneyFormat } from '@tracker/core/money';
import type { Job, Payout } from '@tracker/core/records';
import { statementHtml, statementTitle } from '@tracker/core/statement';

import { reportFailure } from '@/components/Toast';
import { offerPdf } from '@/services/documents';
import { currentLedger } from '@/store/hooks';
import { currentDay } from '@/store/today';

/** Without a payout, a statement of what is still owed. */
export function offerStatement(jobs: readonly Job[], money: MoneyFormat, payout?: Payout): void {
  const statement = { profile: currentLedger().profile, jobs, payout, today: currentDay() };
  reportFailure(offerPdf(statementTitle(statement), statementHtml(statement, money)));
}
