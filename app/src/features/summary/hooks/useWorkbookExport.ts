import { getWorkbookFileName, type IsoMonth } from '@kulis/domain';
import { LocalError } from '@kulis/app/src/api/errors';
import {
  type DocumentProgress,
  type DocumentSource,
  useDocumentOpener,
} from '@kulis/app/src/features/documents/hooks/useDocumentOpener';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { UserServices } from '@kulis/app/src/services/userServices';
import { waitUntilSent } from '@kulis/app/src/sync/writeOutcome';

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
    await sendWorkbookWrites(services, month);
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

async function sendWorkbookWrites(
  services: UserServices,
  month: IsoMonth,
): Promise<void> {
  const writes = services.writeQueue
    .getWrites()
    .filter(write => canChangeWorkbook(write.operation, month));
  try {
    for (const { partitionKey } of writes) {
      await waitUntilSent(services, partitionKey);
    }
  } catch (error) {
    // The user's text for unsent_changes is about a single sale.
    throw error instanceof LocalError
      ? new LocalError('incomplete_workbook', error.message, { cause: error })
      : error;
  }
}
