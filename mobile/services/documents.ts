import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export async function offerCsv(name: string, csv: string): Promise<void> {
  const file = new File(Paths.cache, `${name}.csv`);
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function offerPdf(name: string, html: string): Promise<void> {
  // iOS takes its margins here; Android takes them from the page's own style.
  const { uri } = await printToFileAsync({ html, margins: { top: 45, bottom: 45, left: 40, right: 40 } });
  const file = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
