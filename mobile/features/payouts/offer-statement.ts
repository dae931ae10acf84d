import { statementHtml, statementTitle } from '@tracker/core/documents/statement';
import type { Job } from '@tracker/core/records/job';
import type { Payout } from '@tracker/core/records/payout';
import type { MoneyFormat } from '@tracker/core/values/money';

import { reportFailure } from '@/components/errors';
import { offerPdf } from '@/services/documents';
import { currentLedger } from '@/store/actions';
import { currentDay } from '@/store/today';

/** Without a payout, a statement of what is still owed. */
export function offerStatement(jobs: readonly Job[], money: MoneyFormat, payout?: Payout): void {
  const statement = { profile: currentLedger().profile, jobs, payout, today: currentDay() };
  reportFailure(offerPdf(statementTitle(statement), statementHtml(statement, money)));
}
