import { useTranslation } from 'react-i18next';

import type { Language } from '@kulis/domain';
import { useDocumentMenu } from '@kulis/app/src/features/documents/hooks/useDocumentMenu';
import type { SaleDocuments } from '@kulis/app/src/features/documents/hooks/useSaleDocuments';
import { useChargeCreation } from '@kulis/app/src/features/returns/hooks/useChargeCreation';
import { buildFollowUpCreation } from '@kulis/app/src/features/sales/followUpCreation';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';

import {
  listDocumentActions,
  listMenuActions,
  type SaleAction,
  type SaleActionContext,
} from '../saleActions';
import { useDirectApproval } from './useDirectApproval';
import { useIncompleteSaleWarning } from './useIncompleteSaleWarning';
import { useSaleCancellation } from './useSaleCancellation';
import { useSaleCommands } from './useSaleCommands';
import { useSaleDeletion } from './useSaleDeletion';

interface SaleActions {
  runAction(action: SaleAction): Promise<unknown>;
  openMenu(): void;
}

export function useSaleActions(
  context: SaleActionContext,
  documents: SaleDocuments,
): SaleActions {
  const { sale } = context;
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const showActionMenu = useActionMenu();
  const showDocumentMenu = useDocumentMenu();
  const commands = useSaleCommands(sale);
  const { cancelSale, cancelConfirmedSale } = useSaleCancellation(sale);
  const deleteSale = useSaleDeletion(sale, cancelConfirmedSale);
  const confirmIfIncomplete = useIncompleteSaleWarning(context);
  const approveDirectly = useDirectApproval(sale);
  const createCharge = useChargeCreation(sale);
  const today = useToday();
  const saleId = sale.id;

  function showActions(actions: SaleAction[]): void {
    showActionMenu(
      actions.map(action => ({
        label: t(`actions.${action}`),
        isDestructive: action === 'deleteSale' || action === 'cancelSale',
        onPress: handlers[action],
      })),
    );
  }

  function showDocuments(actions: SaleAction[]): void {
    showDocumentMenu(
      actions.map(action => ({
        label: t(`actions.${action}`),
        isExport: action !== 'quoteFiles',
        onPress: handlers[action],
      })),
    );
  }

  const handlers: Record<SaleAction, (language?: Language) => unknown> = {
    ...commands,
    cancelSale,
    deleteSale,
    photoSale: () => navigation.navigate('PhotoSale', { saleId }),
    editLines: () => navigation.navigate('SaleLines', { saleId }),
    recordApproval: () => navigation.navigate('ApprovalForm', { saleId }),
    correctApproval: () => navigation.navigate('ApprovalForm', { saleId }),
    continueReturn: () => navigation.navigate('ReturnCheck', { saleId }),
    returnList: () => navigation.navigate('ReturnList', { saleId }),
    markInvoiced: () => navigation.navigate('InvoiceForm', { saleId }),
    history: () => navigation.navigate('SaleHistory', { saleId }),
    quoteFiles: () => navigation.navigate('QuoteFiles', { saleId }),
    rentAgain: () =>
      navigation.navigate('SaleForm', {
        followUp: { parentSaleId: saleId, kind: 'RentAgain' },
      }),
    addItems: () =>
      navigation.navigate('AddItems', {
        parentSaleId: saleId,
        creation: buildFollowUpCreation(sale, 'AddItems', today),
      }),
    approveAndDispatch: () => approveDirectly('approveAndDispatch'),
    approveAddedItems: () => approveDirectly('approveAddedItems'),
    chargeDamage: createCharge,
    extend: () => navigation.navigate('ExtensionForm', { saleId }),
    reviewExtension: () =>
      sale.parentSaleId &&
      navigation.navigate('ExtensionForm', {
        saleId: sale.parentSaleId,
        requestId: saleId,
      }),
    postpone: () => navigation.navigate('PostponementForm', { saleId }),
    exportQuote: () => showDocuments(['quotePdf', 'quoteXlsx']),
    documents: () => showDocuments(listDocumentActions(context)),
    markSent: async () =>
      (await confirmIfIncomplete('markSent')) && commands.markSent(),
    quotePdf: async language =>
      (await confirmIfIncomplete('exportQuote')) &&
      documents.shareQuote('pdf', language),
    quoteXlsx: async language =>
      (await confirmIfIncomplete('exportQuote')) &&
      documents.shareQuote('xlsx', language),
    handoverNote: async language =>
      (await confirmIfIncomplete('handoverNote')) &&
      documents.shareHandoverNote(language),
    returnReport: documents.shareReturnReport,
  };

  return {
    runAction: async action => handlers[action](),
    openMenu: () => showActions(listMenuActions(context)),
  };
}
