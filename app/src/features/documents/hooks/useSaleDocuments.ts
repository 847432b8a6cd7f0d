import type { DocumentFormat, Language } from '@kulis/domain';
import { invalidateSale } from '@kulis/app/src/features/sales/saleCache';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { exportSaleDocument, type SaleDocumentRoute } from '../exportRequests';
import {
  type DocumentOpener,
  type DocumentSource,
  useDocumentOpener,
} from './useDocumentOpener';

/** language defaults to the app's. */
export interface SaleDocuments extends DocumentOpener {
  shareQuote(format: DocumentFormat, language?: Language): Promise<void>;
  shareHandoverNote(language?: Language): Promise<void>;
  shareReturnReport(language?: Language): Promise<void>;
}

/** Exports a sale's documents after sending the pending writes that they print. Pass progress to DocumentProgressOverlay. */
export function useSaleDocuments(saleId: string): SaleDocuments {
  const services = useUserServices();
  const appLanguage = useLanguage();
  const { progress, openDocument } = useDocumentOpener();

  async function exportDocument(
    route: SaleDocumentRoute,
    language = appLanguage,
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
  function exportQuote(
    format: DocumentFormat,
    language?: Language,
  ): Promise<DocumentSource> {
    return exportDocument('quote', language, format).finally(() =>
      invalidateSale(services.queryClient, saleId),
    );
  }

  return {
    progress,
    openDocument,
    shareQuote: (format, language) =>
      openDocument('share', () => exportQuote(format, language)),
    shareHandoverNote: language =>
      openDocument('share', () => exportDocument('handover-note', language)),
    shareReturnReport: language =>
      openDocument('share', () => exportDocument('return-report', language)),
  };
}
