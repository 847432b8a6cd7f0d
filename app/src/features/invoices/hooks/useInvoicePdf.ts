import { useTranslation } from 'react-i18next';

import { buildFileName, type Invoice } from '@kulis/domain';
import {
  type DocumentProgress,
  useDocumentOpener,
} from '@kulis/app/src/features/documents/hooks/useDocumentOpener';

export interface InvoicePdfOpener {
  progress: DocumentProgress;
  openPdf(
    mode: 'share' | 'view',
    invoice: Pick<Invoice, 'invoiceNo' | 'pdfKey'>,
  ): void;
}

export function useInvoicePdf(): InvoicePdfOpener {
  const { t } = useTranslation('invoices');
  const { progress, openDocument } = useDocumentOpener();
  return {
    progress,
    openPdf(mode, { invoiceNo, pdfKey }) {
      const fileName = buildFileName([t('invoice'), invoiceNo], 'pdf');
      void openDocument(mode, () => ({
        mediaKey: pdfKey,
        fileName,
        format: 'pdf',
      }));
    },
  };
}
