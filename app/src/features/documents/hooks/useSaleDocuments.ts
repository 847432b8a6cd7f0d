import { v4 as generateUuid } from 'uuid';

import type { DocumentFormat, ExportedFile } from '@kulis/domain';
import { invalidateSale } from '@kulis/app/src/features/sales/saleCache';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { waitUntilSent } from '@kulis/app/src/sync/writeOutcome';

import {
  type DocumentOpener,
  type DocumentSource,
  useDocumentOpener,
} from './useDocumentOpener';

export interface SaleDocuments extends DocumentOpener {
  shareQuote(format: DocumentFormat): Promise<void>;
  shareHandoverNote(): Promise<void>;
  shareReturnReport(): Promise<void>;
}

/** Exports a sale's documents after sending its pending writes. Pass progress to DocumentProgressOverlay. */
export function useSaleDocuments(saleId: string): SaleDocuments {
  const services = useUserServices();
  const language = useLanguage();
  const { progress, openDocument } = useDocumentOpener();

  async function exportDocument(
    route: 'quote' | 'handover-note' | 'return-report',
    format?: DocumentFormat,
  ): Promise<DocumentSource> {
    await waitUntilSent(services, saleId);
    const { key, fileName } = await services.api.sendJson<ExportedFile>({
      method: 'POST',
      path: `/sales/${saleId}/${route}`,
      query: { format, language },
      idempotencyKey: generateUuid(),
    });
    return { mediaKey: key, fileName, format: format ?? 'pdf' };
  }

  /** A failure refetches too: after a lost response the status has changed all the same. */
  function exportQuote(format: DocumentFormat): Promise<DocumentSource> {
    return exportDocument('quote', format).finally(() =>
      invalidateSale(services.queryClient, saleId),
    );
  }

  return {
    progress,
    openDocument,
    shareQuote: format => openDocument('share', () => exportQuote(format)),
    shareHandoverNote: () =>
      openDocument('share', () => exportDocument('handover-note')),
    shareReturnReport: () =>
      openDocument('share', () => exportDocument('return-report')),
  };
}
