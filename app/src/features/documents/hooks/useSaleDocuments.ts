import type { DocumentFormat } from '@kulis/domain';
import { invalidateSale } from '@kulis/app/src/features/sales/saleCache';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { exportSaleDocument, type SaleDocumentRoute } from '../exportRequests';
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

/** Exports a sale's documents after sending the pending writes that they print. Pass progress to DocumentProgressOverlay. */
export function useSaleDocuments(saleId: string): SaleDocuments {
  const services = useUserServices();
  const language = useLanguage();
  const { progress, openDocument } = useDocumentOpener();

  async function exportDocument(
    route: SaleDocumentRoute,
    format?: DocumentFormat,
  ): Promise<DocumentSource> {
    const { key, fileName } = await exportSaleDocument(
      services,
      saleId,
      route,
      { format, language },
    );
    return {
      mediaKey: key,
      fileName,
      format: format ?? 'pdf',
      isNewQuote: route === 'quote',
    };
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
