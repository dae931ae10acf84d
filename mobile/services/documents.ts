import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { PdfOptions } from './ports';
import { openShareSheet } from './share-sheet';

// In points.
const A4 = { short: 595, long: 842 };
const LETTER = { short: 612, long: 792 };
// Only iOS takes these; Android takes its margins from the page's own style.
const MARGINS = { top: 45, bottom: 45, left: 40, right: 40 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

function sharedFile(name: string): File {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** The app that receives a file may read it later, so files stay until the account leaves the device. */
export function forgetDocuments(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

function offer(makeFile: () => Promise<File>, options: SharingOptions): Promise<void> {
  return openShareSheet(makeFile, ({ uri }) => shareAsync(uri, options));
}

export function offerCsv(name: string, csv: string): Promise<void> {
  async function write(): Promise<File> {
    const file = sharedFile(`${name}.csv`);
    file.write(csv);
    return file;
  }
  return offer(write, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function offerPdf(name: string, html: string, { isLandscape }: PdfOptions = {}): Promise<void> {
  async function print(): Promise<File> {
    const { short, long } = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? 'US') ? LETTER : A4;
    const paper = isLandscape ? { width: long, height: short } : { width: short, height: long };
    const { uri } = await printToFileAsync({ html, ...paper, margins: MARGINS });
    const file = sharedFile(`${name}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    return file;
  }
  return offer(print, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
