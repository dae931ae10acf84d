import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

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

export async function offerCsv(name: string, csv: string): Promise<void> {
  const file = sharedFile(`${name}.csv`);
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function offerPdf(name: string, html: string): Promise<void> {
  // iOS takes its margins here; Android takes them from the page's own style.
  const { uri } = await printToFileAsync({ html, margins: { top: 45, bottom: 45, left: 40, right: 40 } });
  const file = sharedFile(`${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
