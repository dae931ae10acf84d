import type { PrintedPage } from '@tracker/core/documents/page';

import { offerPdf } from '@/services/documents';

import { reportFailure } from './errors';

export function offerPage({ title, html, isLandscape }: PrintedPage): void {
  reportFailure(offerPdf(title, html, { isLandscape }));
}
