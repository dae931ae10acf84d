import { ticketText, type Job } from '../../records/job';
import { METHOD_LABELS } from '../../records/pay-terms';
import { paymentsOf, tipPaymentOf, type Payment } from '../../rules/pay';
import type { MoneyFormat } from '../../values/money';

/** What the office needs once a job is done, in words that `readMessage` reads back. */
export function closingText(job: Job, money: MoneyFormat): string {
  const paid = ({ method, amount }: Payment): string =>
    `${money.format(amount)} ${METHOD_LABELS[method].toLowerCase()}`;
  const payments = paymentsOf(job);
  const [only] = job.paymentMethod && payments.length === 1 ? payments : [];
  const lines = [
    job.ticket && `Job ${ticketText(job.ticket)}`,
    job.address ? `Address: ${job.address}` : `Client: ${job.client}`,
    job.status === 'completed' && 'Closed',
    `Total: ${only ? paid(only) : money.format(job.total)}`,
    ...(only
      ? []
      : payments.map(({ method, amount }) => `${METHOD_LABELS[method]}: ${money.format(amount)}`)),
    job.materialCost > 0 && `Parts: ${money.format(job.materialCost)}`,
    job.companyParts > 0 && `Company parts: ${money.format(job.companyParts)}`,
    job.tip > 0 && `Tip: ${paid(tipPaymentOf(job))}`,
  ];
  return lines.filter(Boolean).join('\n');
}
