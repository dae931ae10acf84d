import type { PdfOptions } from './ports';

// Long enough for any browser to have started the download.
const LINK_LIFETIME_MS = 60_000;

const PRINT_ONLY_THE_PAGE = `
  @media screen { #printed-page { display: none; } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; transform: none !important; }
    html { background: none !important; color-scheme: light !important; }
    body > :not(#printed-page) { display: none !important; }
  }`;

let removePrintedPage: (() => void) | undefined;

export async function offerCsv(name: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  link.download = `${name}.csv`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
}

/**
 * expo-print would print the app itself, and so do several phone browsers when asked to print a frame.
 * So the page joins the app's own document, with its styles kept apart, as all that shows on paper.
 */
export async function offerPdf(name: string, html: string, { isLandscape }: PdfOptions = {}): Promise<void> {
  forgetDocuments();
  const holder = document.body.appendChild(document.createElement('div'));
  holder.id = 'printed-page';
  const page = holder.attachShadow({ mode: 'open' });
  page.append(new DOMParser().parseFromString(html, 'text/html').documentElement);
  // Rules about the paper count only outside a shadow root.
  const paper = Array.from(page.styleSheets)
    .flatMap((sheet) => Array.from(sheet.cssRules))
    .filter((rule) => rule instanceof CSSPageRule)
    .map((rule) => rule.cssText);
  if (isLandscape) paper.push('@page { size: landscape; }');
  holder.appendChild(document.createElement('style')).textContent = PRINT_ONLY_THE_PAGE + paper.join('');

  // A saved PDF is named after the title.
  const { title } = document;
  document.title = name;
  removePrintedPage = (): void => {
    holder.remove();
    if (document.title === name) document.title = title;
  };
  // A phone goes on drawing its preview after `print` returns, so the page stays until the app is used again.
  for (const type of ['pointerdown', 'keydown'])
    addEventListener(type, forgetDocuments, { capture: true, once: true });
  print();
}

export function forgetDocuments(): void {
  removePrintedPage?.();
  removePrintedPage = undefined;
}
