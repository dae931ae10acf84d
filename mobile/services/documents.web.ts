// Long enough for any browser to have started the download.
const LINK_LIFETIME_MS = 60_000;

export async function offerCsv(name: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  link.download = `${name}.csv`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
}

/** expo-print would print the app itself, so the page goes into a frame of its own. */
export async function offerPdf(name: string, html: string): Promise<void> {
  forgetDocuments();
  const frame = document.createElement('iframe');
  frame.id = 'printed-page';
  frame.title = name;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export function forgetDocuments(): void {
  document.getElementById('printed-page')?.remove();
}
