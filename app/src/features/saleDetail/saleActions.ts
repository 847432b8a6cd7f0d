import {
  canAffectSummary,
  canDeleteSale,
  canDispatch,
  canEditLines,
  canTransition,
  hasGoods,
  isApprovedStatus,
  isOutstanding,
  isRental,
  needsQuoteResending,
  ZERO_MONEY,
} from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

/** In the order of the menu: the rental's next steps, its paperwork, then corrections. */
const MENU_ACTIONS = [
  'editLines',
  'exportQuote',
  'markSent',
  'recordApproval',
  'markOnRent',
  'startReturn',
  'continueReturn',
  'returnList',
  'markInvoiced',
  'chargeDamage',
  'addItems',
  'rentAgain',
  'documents',
  'history',
  'correctApproval',
  'deleteSale',
  'cancelSale',
] as const;

const DOCUMENT_ACTIONS = [
  'quotePdf',
  'quoteXlsx',
  'quoteFiles',
  'handoverNote',
  'returnReport',
] as const;

export type SaleAction =
  | 'photoSale'
  | (typeof MENU_ACTIONS)[number]
  | (typeof DOCUMENT_ACTIONS)[number];

/** After Draft, the next action is the first available one of these. */
const NEXT_ACTION_PRIORITY: SaleAction[] = [
  'recordApproval',
  'exportQuote',
  'markOnRent',
  'startReturn',
  'continueReturn',
  'markInvoiced',
  'returnList',
  'rentAgain',
];

export interface SaleActionContext {
  sale: LocalSale;
  isManager: boolean;
  photoDraftCount: number;
}

/** Returns the footer's main action; null when this user has nothing left to do. */
export function getNextAction(context: SaleActionContext): SaleAction | null {
  const { sale } = context;
  if (sale.status === 'Draft') {
    return getNextDraftAction(context);
  }
  const availability = getActionAvailability(context);
  const nextAction = NEXT_ACTION_PRIORITY.find(action => availability[action]);
  // An invoiced or cancelled rental has no use for its return list.
  return nextAction === 'returnList' && sale.status !== 'Returned'
    ? 'rentAgain'
    : (nextAction ?? null);
}

function getNextDraftAction({
  sale,
  photoDraftCount,
}: SaleActionContext): SaleAction {
  if (photoDraftCount > 0 || (sale.lineCount === 0 && hasGoods(sale))) {
    return 'photoSale';
  }
  return sale.quoteTotal === ZERO_MONEY ? 'editLines' : 'exportQuote';
}

/** Photographing is the main job, so the footer offers it for as long as lines can be added. */
export function hasCameraShortcut(context: SaleActionContext): boolean {
  return (
    getActionAvailability(context).photoSale &&
    getNextAction(context) !== 'photoSale'
  );
}

/** Returns the available actions that the footer does not offer. */
export function listMenuActions(context: SaleActionContext): SaleAction[] {
  const availability = getActionAvailability(context);
  const nextAction = getNextAction(context);
  return MENU_ACTIONS.filter(
    action => availability[action] && action !== nextAction,
  );
}

export function listDocumentActions(context: SaleActionContext): SaleAction[] {
  const availability = getActionAvailability(context);
  return DOCUMENT_ACTIONS.filter(action => availability[action]);
}

function getActionAvailability({
  sale,
  isManager,
}: SaleActionContext): Record<SaleAction, boolean> {
  const { status, returnCheck } = sale;
  const hasLines = sale.lineCount > 0;
  const isRentalOpen = canDispatch(sale) || isOutstanding(sale);
  const hasDamageOrLoss = (returnCheck?.lines ?? []).some(
    line => line.damagedQty > 0 || line.missingQty > 0,
  );
  return {
    photoSale: canEditLines(status),
    editLines: canEditLines(status),
    exportQuote: canEditLines(status) && hasLines,
    markSent:
      (canTransition(status, 'QuoteSent') || needsQuoteResending(sale)) &&
      hasLines,
    recordApproval: isManager && canTransition(status, 'Approved'),
    markOnRent: canDispatch(sale),
    startReturn: isRentalOpen && returnCheck === null,
    continueReturn: isRentalOpen && returnCheck !== null,
    returnList: returnCheck !== null,
    markInvoiced: isManager && canTransition(status, 'Invoiced'),
    chargeDamage: hasDamageOrLoss,
    addItems: isApprovedStatus(status) && isRentalOpen,
    rentAgain: isRental(sale) && hasLines && !canEditLines(status),
    documents: hasLines,
    history: true,
    correctApproval: isManager && isApprovedStatus(status),
    deleteSale: canDeleteSale(status),
    cancelSale:
      canTransition(status, 'Cancelled') &&
      canAffectSummary({ isManager }, sale),
    quotePdf: hasLines,
    quoteXlsx: hasLines,
    quoteFiles: true,
    handoverNote: hasGoods(sale) && hasLines,
    returnReport: returnCheck !== null,
  };
}
