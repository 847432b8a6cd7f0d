import { useTranslation } from 'react-i18next';

import type { FollowUpKind } from '@kulis/domain';
import type { SaleDocuments } from '@kulis/app/src/features/documents/hooks/useSaleDocuments';
import { useActionMenu } from '@kulis/app/src/hooks/useActionMenu';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useDevice } from '@kulis/app/src/services/contexts';

import {
  listDocumentActions,
  listMenuActions,
  type SaleAction,
  type SaleActionContext,
} from '../saleActions';
import { useSaleCommands } from './useSaleCommands';
import { useSaleDeletion } from './useSaleDeletion';

export interface SaleActions {
  runAction(action: SaleAction): Promise<unknown>;
  openMenu(): void;
}

export function useSaleActions(
  context: SaleActionContext,
  documents: SaleDocuments,
): SaleActions {
  const { sale, photoDraftCount } = context;
  const { t } = useTranslation(['saleDetail', 'common']);
  const navigation = useAppNavigation();
  const { alerts } = useDevice();
  const showActionMenu = useActionMenu();
  const commands = useSaleCommands(sale);
  const deleteSale = useSaleDeletion(sale);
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

  function openFollowUpForm(kind: FollowUpKind): void {
    navigation.navigate('SaleForm', {
      followUp: { parentSaleId: saleId, kind },
    });
  }

  /** Resolves to true when a document may be exported without the photo drafts. */
  async function confirmExport(): Promise<boolean> {
    if (photoDraftCount === 0) {
      return true;
    }
    const choice = await alerts.showAlert({
      title: t('photoDrafts.count', { count: photoDraftCount }),
      message: t('photoDrafts.exportWarning'),
      buttons: [
        { choice: 'cancel', label: t('common:cancel'), style: 'cancel' },
        { choice: 'export', label: t('photoDrafts.exportAnyway') },
        { choice: 'name', label: t('photoDrafts.name') },
      ],
    });
    if (choice === 'name') {
      handlers.photoSale();
    }
    return choice === 'export';
  }

  const handlers: Record<SaleAction, () => unknown> = {
    ...commands,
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
    rentAgain: () => openFollowUpForm('RentAgain'),
    addItems: () => openFollowUpForm('AddItems'),
    chargeDamage: () => openFollowUpForm('DamageCharge'),
    exportQuote: () => showActions(['quotePdf', 'quoteXlsx']),
    documents: () => showActions(listDocumentActions(context)),
    quotePdf: async () =>
      (await confirmExport()) && documents.shareQuote('pdf'),
    quoteXlsx: async () =>
      (await confirmExport()) && documents.shareQuote('xlsx'),
    handoverNote: async () =>
      (await confirmExport()) && documents.shareHandoverNote(),
    returnReport: documents.shareReturnReport,
  };

  return {
    runAction: async action => handlers[action](),
    openMenu: () => showActions(listMenuActions(context)),
  };
}
