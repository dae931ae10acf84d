/** The parts of a printed page. Each takes plain text and escapes it. */
import escapeHtml from 'escape-html';

export interface PrintedPage {
  title: string;
  html: string;
  isLandscape: boolean;
}

export interface PageColumn {
  heading: string;
  /** Words sit at the left, and only `wrapping` ones break across lines. */
  kind: 'words' | 'wrapping' | 'figures';
  cells: readonly string[];
  sum?: string;
}

const STYLE = `
  @page { margin: 16mm 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 9pt Arial, sans-serif; } }
  body { margin: 0; font: 10pt/1.35 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; color: #1f2937; }
  header { border-bottom: 3px solid #2563eb; padding-bottom: 10pt; overflow-wrap: anywhere; }
  h1 { margin: 0 0 4pt; font-size: 20pt; color: #2563eb; }
  h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
  p { margin: 0; white-space: pre-wrap; }
  .quiet { color: #4b5563; }
  .tiles { display: flex; gap: 10pt; margin: 14pt 0; }
  .tile { flex: 1; border: 1px solid #d1d5db; border-radius: 8px; padding: 8pt; text-align: center; }
  .tile b { display: block; font-size: 14pt; color: #2563eb; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  thead { display: table-header-group; }
  tr, dl { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 4pt; vertical-align: top; text-align: left; }
  th { border-bottom: 1.5px solid #1f2937; vertical-align: bottom; }
  td { white-space: pre; }
  td.wrapping { white-space: pre-line; overflow-wrap: anywhere; min-width: 80pt; }
  .figures { text-align: right; }
  tbody tr:nth-child(even) { background: #f3f4f6; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  tbody tr.sum { background: none; font-weight: 700; border-top: 1.5px solid #1f2937; break-before: avoid; }
  dl { margin: 14pt 0 0 auto; width: 250pt; font-variant-numeric: tabular-nums; }
  dl div { display: flex; justify-content: space-between; padding: 2pt 4pt; }
  dl .closing { font-weight: 700; border-top: 1px solid #1f2937; }`;
const LANDSCAPE = '@page { size: landscape; } table { font-size: 8pt; } th, td { padding: 3pt; }';

function element(tag: string, text: string, className?: string): string {
  return `<${tag}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tag}>`;
}

export function sectionHeading(text: string): string {
  return element('h2', text);
}

export function pageTiles(figures: readonly (readonly [label: string, figure: string])[]): string {
  return `<div class="tiles">${figures.map(([label, figure]) => `<div class="tile">${element('b', figure)}${escapeHtml(label)}</div>`).join('')}</div>`;
}

export function pageTable(columns: readonly PageColumn[]): string {
  const cells = (tag: string, textOf: (column: PageColumn) => string | undefined): string =>
    columns.map((column) => element(tag, textOf(column) ?? '', column.kind)).join('');
  const rows = (columns[0]?.cells ?? []).map(
    (_, index) => `<tr>${cells('td', (column) => column.cells[index])}</tr>`,
  );
  const sum = columns.some((column) => column.sum)
    ? `<tr class="sum">${cells('td', (column) => column.sum)}</tr>`
    : '';
  return `<table><thead><tr>${cells('th', (column) => column.heading)}</tr></thead><tbody>${rows.join('\n')}${sum}</tbody></table>`;
}

export function pageSums(lines: readonly { label: string; figure: string; isClosing: boolean }[]): string {
  return `<dl>${lines.map(({ label, figure, isClosing }) => `<div${isClosing ? ' class="closing"' : ''}>${element('dt', label)}${element('dd', figure)}</div>`).join('')}</dl>`;
}

interface PageParts extends Omit<PrintedPage, 'html'> {
  heading: string;
  name: string;
  company: string;
  notes: readonly string[];
  /** Made with the functions above. */
  sections: readonly string[];
}

export function printedPage({
  title,
  isLandscape,
  heading,
  name,
  company,
  notes,
  sections,
}: PageParts): PrintedPage {
  const html = `<!doctype html>
<html lang="en"><head><meta charset="utf-8">${element('title', title)}
<style>${STYLE}${isLandscape ? LANDSCAPE : ''}</style></head><body>
<header>${element('h1', heading)}
<p>${element('b', name)}</p>${element('p', company)}
<div class="quiet">${notes.map((note) => element('p', note)).join('')}</div></header>
${sections.join('\n')}
</body></html>`;
  return { title, html, isLandscape };
}
