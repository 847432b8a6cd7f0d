import { getWorkbookFileName, type IsoMonth } from '@kulis/domain';
import { sendPrintedWrites } from '@kulis/app/src/features/documents/exportRequests';
import {
  type DocumentProgress,
  type DocumentSource,
  useDocumentOpener,
} from '@kulis/app/src/features/documents/hooks/useDocumentOpener';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { createSummaryQuery } from '../queries';
import { canChangeWorkbook } from '../summaryWrites';

interface WorkbookExport {
  progress: DocumentProgress;
  shareWorkbook(): Promise<void>;
}

/** Shares the month's workbook after sending the pending writes that can change it. */
export function useWorkbookExport(month: IsoMonth): WorkbookExport {
  const services = useUserServices();
  const language = useLanguage();
  const { progress, openDocument } = useDocumentOpener();

  async function prepareWorkbook(): Promise<DocumentSource> {
    await sendPrintedWrites(services, write =>
      canChangeWorkbook(write.operation, month),
    );
    // The workbook has the server's current figures, so the screen must not keep older ones.
    const { queryKey } = createSummaryQuery(services.api, month);
    void services.queryClient.invalidateQueries({ queryKey });
    return {
      path: '/summary/workbook',
      query: { month, language },
      fileName: getWorkbookFileName(month, language),
      format: 'xlsx',
    };
  }

  return {
    progress,
    shareWorkbook: () => openDocument('share', prepareWorkbook),
  };
}
