import {
  getInvoiceArchiveFileName,
  getWorkbookFileName,
  type IsoMonth,
} from '@kulis/domain';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { sendPrintedWrites } from '@kulis/app/src/features/documents/exportRequests';
import {
  type DocumentProgress,
  type DocumentSource,
  useDocumentOpener,
} from '@kulis/app/src/features/documents/hooks/useDocumentOpener';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { canChangeWorkbook } from '../summaryWrites';

interface MonthExports {
  progress: DocumentProgress;
  shareWorkbook(): Promise<void>;
  shareInvoicePdfs(): Promise<void>;
}

/** Shares the month's files after sending the pending writes that can change them. */
export function useMonthExports(month: IsoMonth): MonthExports {
  const services = useUserServices();
  const language = useLanguage();
  const { progress, openDocument } = useDocumentOpener();
  const query = { month, language };

  function shareFile(source: DocumentSource): Promise<void> {
    return openDocument('share', async () => {
      await sendPrintedWrites(services, write =>
        canChangeWorkbook(write.operation, month),
      );
      // The file has the server's current figures, so the screen must not keep older ones.
      void services.queryClient.invalidateQueries({
        queryKey: [QUERY_ROOTS.summary],
      });
      return source;
    });
  }

  return {
    progress,
    shareWorkbook: () =>
      shareFile({
        path: '/summary/workbook',
        query,
        fileName: getWorkbookFileName(month, language),
        format: 'xlsx',
      }),
    shareInvoicePdfs: () =>
      shareFile({
        path: '/summary/invoice-pdfs',
        query,
        fileName: getInvoiceArchiveFileName(month, language),
        format: 'zip',
      }),
  };
}
