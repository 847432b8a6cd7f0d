import { type Firm, getStatementFileName, type Language } from '@kulis/domain';
import { sendPrintedWrites } from '@kulis/app/src/features/documents/exportRequests';
import {
  type DocumentProgress,
  type DocumentSource,
  useDocumentOpener,
} from '@kulis/app/src/features/documents/hooks/useDocumentOpener';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { Operation } from '@kulis/app/src/sync/pendingWrite';

/** Few of these name their firm, so those of any firm are sent first. */
const STATEMENT_OPERATION_TYPES: Operation['type'][] = [
  'updateSale',
  'saveApproval',
  'approveDirectly',
  'postponeSale',
  'extendSale',
  'cancelSale',
  'renameProject',
  'createInvoice',
  'updateInvoice',
  'deleteInvoice',
  'addPayment',
  'deletePayment',
  'updateCompanyProfile',
];

interface StatementExport {
  progress: DocumentProgress;
  /** language defaults to the app's. */
  shareStatement(language?: Language): Promise<void>;
}

/** Shares the firm's statement after sending the pending writes that can change it. */
export function useStatementExport(firm: Firm): StatementExport {
  const services = useUserServices();
  const appLanguage = useLanguage();
  const today = useToday();
  const { progress, openDocument } = useDocumentOpener();

  async function prepareStatement(
    language = appLanguage,
  ): Promise<DocumentSource> {
    await sendPrintedWrites(
      services,
      ({ entityId, operation }) =>
        entityId === firm.id ||
        STATEMENT_OPERATION_TYPES.includes(operation.type),
    );
    return {
      path: `/firms/${firm.id}/statement`,
      query: { language },
      fileName: getStatementFileName(firm.name, today, language),
      format: 'pdf',
    };
  }

  return {
    progress,
    shareStatement: language =>
      openDocument('share', () => prepareStatement(language)),
  };
}
