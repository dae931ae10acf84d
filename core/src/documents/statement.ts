import escapeHtml from 'escape-html';

import { BASIS_LABELS, jobDate, type Job } from '../records/job';
import type { Payout } from '../records/payout';
import type { Profile } from '../records/profile';
import { figuresOf } from '../reports/job-figures';
import { costOf } from '../rules/commission';
import { formatDay, type Day } from '../values/days';
import type { MoneyFormat } from '../values/money';
import { counted, formatCount } from '../values/text';

export interface Statement {
  profile: Profile;
  jobs: readonly Job[];
  /** Absent on a statement of what is still owed. */
  payout?: Payout;
  today: Day;
}

const STYLE = `
  @page { margin: 16mm 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 9pt Arial, sans-serif; } }
  body { margin: 0; font: 10pt/1.35 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; color: #1f2937; }
  header { border-bottom: 3px solid #2563eb; padding-bottom: 10pt; overflow-wrap: anywhere; }
  h1 { margin: 0 0 4pt; font-size: 20pt; color: #2563eb; }
  p { margin: 0; white-space: pre-wrap; }
  .quiet { color: #4b5563; }
  .tiles { display: flex; gap: 10pt; margin: 14pt 0; }
  .tile { flex: 1; border: 1px solid #d1d5db; border-radius: 8px; padding: 8pt; text-align: center; }
  .tile b { display: block; font-size: 14pt; color: #2563eb; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 4pt 5pt; text-align: right; vertical-align: top; white-space: nowrap; }
  th { border-bottom: 1.5px solid #1f2937; }
  tr > :nth-child(-n + 2), tr > :nth-child(5) { text-align: left; }
  tr > :nth-child(2) { white-space: normal; overflow-wrap: anywhere; }
  tbody tr:nth-child(even) { background: #f3f4f6; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  tbody tr.sum { background: none; font-weight: 700; border-top: 1.5px solid #1f2937; break-before: avoid; }`;

export function statementTitle({ payout, today }: Statement): string {
  return payout ? `Payout statement ${payout.paidDate}` : `Commission owed ${today}`;
}

/** A whole page, ready to print. Everything that varies is escaped on its way in. */
export function statementHtml(statement: Statement, money: MoneyFormat): string {
  const { profile, jobs, payout, today } = statement;
  const { total, cost, earned } = figuresOf(jobs);
  const element = (tag: string, text: string): string => `<${tag}>${escapeHtml(text)}</${tag}>`;
  const cells = (tag: string, texts: string[]): string => texts.map((text) => element(tag, text)).join('');
  const tile = (label: string, figure: string): string =>
    `<div class="tile">${element('b', figure)}${label}</div>`;
  const row = (job: Job): string =>
    `<tr>${cells('td', [
      formatDay(jobDate(job)),
      job.client,
      money.format(job.total),
      money.format(costOf(job)),
      BASIS_LABELS[job.commissionBasis],
      `${money.rateText(job.commissionRate)}%`,
      money.format(job.commissionAmount),
    ])}</tr>`;
  const sum = ['Sum', counted(jobs.length, 'job'), money.format(total), money.format(cost), '', ''];

  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">${element('title', statementTitle(statement))}
<style>${STYLE}</style></head><body>
<header><h1>${payout ? 'Payout statement' : 'Commission owed'}</h1>
<p>${element('b', profile.name)}</p>${element('p', profile.businessName ?? '')}
<div class="quiet">${element('p', payout ? `Paid on ${formatDay(payout.paidDate)}` : `As of ${formatDay(today)}`)}
${element('p', payout?.note ?? '')}</div></header>
<div class="tiles">${tile('Jobs', formatCount(jobs.length))}${tile('Job totals', money.format(total))}
${tile(payout ? 'Commission paid' : 'Commission owed', money.format(earned))}</div>
<table><thead><tr>${cells('th', ['Date', 'Client', 'Total', 'Costs', 'Basis', 'Rate', 'Commission'])}</tr></thead>
<tbody>${jobs.map(row).join('\n')}
<tr class="sum">${cells('td', [...sum, money.format(earned)])}</tr></tbody></table>
</body></html>`;
}
