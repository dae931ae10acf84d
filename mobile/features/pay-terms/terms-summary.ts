import { BASIS_LABELS, PAYMENT_METHODS, type PayTerms } from '@tracker/core/records/pay-terms';
import type { MoneyFormat } from '@tracker/core/values/money';

/** "35% of profit · tax 8.25% · card fee 4% · cash kept" */
export function termsSummary(
  terms: Omit<PayTerms, 'suppliesParts' | 'paySchedule'>,
  money: MoneyFormat,
): string {
  const percent = (rate: number): string => `${money.rateText(rate)}%`;
  return [
    `${percent(terms.defaultRate)} of ${BASIS_LABELS[terms.defaultBasis].toLowerCase()}`,
    terms.taxRate > 0 && `tax ${percent(terms.taxRate)}`,
    ...PAYMENT_METHODS.map(
      (method) => terms.feeRates[method] > 0 && `${method} fee ${percent(terms.feeRates[method])}`,
    ),
    terms.keepsCash && 'cash kept',
    terms.materialsReimbursed && 'parts paid back',
  ]
    .filter(Boolean)
    .join(' · ');
}
