import {
  canAffectSummary,
  canCancelSale,
  canDeleteSale,
  canDispatch,
  canEditLines,
  canExtend,
  canPostpone,
  canTransition,
  getAgreedAmount,
  getStaleOffer,
  hasDamageOrLoss,
  hasGoods,
  isAddedSale,
  isApprovedStatus,
  isExtensionRequest,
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
  'extend',
  'postpone',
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

export type CameraAction = 'photoSale' | 'addItems';
export type DirectApprovalAction = 'approveAndDispatch' | 'approveAddedItems';

export type SaleAction =
  | CameraAction
  | DirectApprovalAction
  | 'reviewExtension'
  | (typeof MENU_ACTIONS)[number]
  | (typeof DOCUMENT_ACTIONS)[number];

type ListedAction = Exclude<SaleAction, DirectApprovalAction>;

/** After Draft, the next action is the first available one of these. */
const NEXT_ACTION_PRIORITY: ListedAction[] = [
  'reviewExtension',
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
  /** Whether the delivery date has come, or the parent sale is on rent. */
  isDeliveryDue: boolean;
}

/** Returns the footer's main action; null when this user has nothing left to do. */
export function getNextAction(context: SaleActionContext): SaleAction | null {
  const { sale } = context;
  const approvalAction = getDirectApprovalAction(context);
  if (approvalAction) {
    return approvalAction;
  }
  const availability = getActionAvailability(context);
  if (sale.status === 'Draft' && !availability.reviewExtension) {
    return getNextDraftAction(context);
  }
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

/** A manager approves added items without a quote, once they are named and priced. */
export function getDirectApprovalAction({
  sale,
  isManager,
  photoDraftCount,
  isDeliveryDue,
}: SaleActionContext): DirectApprovalAction | null {
  const isReady =
    sale.followUpKind === 'AddItems' &&
    canEditLines(sale.status) &&
    photoDraftCount === 0 &&
    sale.lineCount > 0 &&
    getAgreedAmount(sale) !== ZERO_MONEY &&
    !getStaleOffer(sale);
  if (!isManager || !isReady) {
    return null;
  }
  return isDeliveryDue && hasGoods(sale)
    ? 'approveAndDispatch'
    : 'approveAddedItems';
}

/** Photographing is the main job, so the footer offers it for as long as items can be added. */
export function getCameraShortcut(
  context: SaleActionContext,
): CameraAction | null {
  const { photoSale, addItems } = getActionAvailability(context);
  if (addItems) {
    return 'addItems';
  }
  return photoSale && getNextAction(context) !== 'photoSale'
    ? 'photoSale'
    : null;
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
}: SaleActionContext): Record<ListedAction, boolean> {
  const { status, returnCheck } = sale;
  const hasLines = sale.lineCount > 0;
  const isRentalOpen = canDispatch(sale) || isOutstanding(sale);
  return {
    // Goods on an extension would be billed, but never dispatched or checked in.
    photoSale: canEditLines(status) && !isExtensionRequest(sale),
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
    // Until the return is complete, the return list offers it.
    chargeDamage: hasDamageOrLoss(sale) && !isRentalOpen,
    // A Returned sale is out only because its return check was corrected.
    extend: canExtend(sale) && status !== 'Returned',
    reviewExtension:
      isManager &&
      isExtensionRequest(sale) &&
      hasLines &&
      sale.parentSaleId !== null,
    postpone: isManager && canPostpone(sale),
    // More items are added to the parent, whose handover covers all of them.
    addItems: isApprovedStatus(status) && isRentalOpen && !isAddedSale(sale),
    rentAgain: isRental(sale) && hasLines && !canEditLines(status),
    documents: hasLines,
    history: true,
    correctApproval: isManager && isApprovedStatus(status),
    deleteSale: canDeleteSale(status) && !sale.signatures,
    cancelSale: canCancelSale(sale) && canAffectSummary({ isManager }, sale),
    quotePdf: hasLines,
    quoteXlsx: hasLines,
    quoteFiles: true,
    handoverNote: hasGoods(sale) && hasLines,
    returnReport: returnCheck !== null,
  };
}
