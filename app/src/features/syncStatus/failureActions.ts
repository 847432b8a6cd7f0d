import {
  canEditLines,
  canTransition,
  getDeletionValues,
  isApprovedStatus,
  pickFields,
  type RecordValues,
  type User,
} from '@kulis/domain';
import { isBulkLineOperation } from '@kulis/app/src/features/sales/bulkLineWrites';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  isSaleWrite,
  type SaleOperation,
} from '@kulis/app/src/features/sales/operations';
import { predictOperation } from '@kulis/app/src/features/sales/pendingSale';
import type { ModalRoute } from '@kulis/app/src/navigation/modalRoutes';
import type { JsonOperation } from '@kulis/app/src/services/writeHandlers';
import {
  isJsonWrite,
  type PendingWrite,
  type WriteFailure,
} from '@kulis/app/src/sync/pendingWrite';
import {
  getWriteHandler,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

type FailureCode = WriteFailure['code'];

/** No other input changes these outcomes, unless the handler lists them as editableCodes. */
const UNEDITABLE_CODES: FailureCode[] = [
  'not_found',
  'sale_not_found',
  'lines_locked',
  'invalid_status',
  'too_many_lines',
  'manager_required',
  'duplicate_id',
  'dispatch_proven',
];

/** Free storage or an update of the app can remove these. */
const PHONE_STATE_CODES: FailureCode[] = [
  'photo_unreadable',
  'malformed_request',
];

/** The sale can come back to a state that accepts the write. */
const SALE_STATE_CODES: FailureCode[] = [
  'invalid_status',
  'no_lines',
  'sale_has_invoice',
  'not_dispatched',
  'charge_exceeds_loss',
  'too_many_lines',
];

/** What can still succeed for a failed write, apart from discarding it. */
export interface FailureActions {
  /** The operation with the values that the rejection reported as its expectations. */
  confirmedOperation: JsonOperation | null;
  editRoute: ModalRoute | null;
  canRetry: boolean;
}

interface FailureContext {
  writeHandlers: WriteHandlers;
  user: User;
  /** The server's copy of the write's sale, if it has one and that is cached. */
  sale: LocalSale | null | undefined;
  hasDependentWrites: boolean;
}

export function listFailureActions(
  write: PendingWrite,
  failure: WriteFailure,
  context: FailureContext,
): FailureActions {
  const { code, currentValues } = failure;
  if (!isJsonWrite(write)) {
    return {
      confirmedOperation: null,
      editRoute: null,
      canRetry: PHONE_STATE_CODES.includes(code),
    };
  }
  const { writeHandlers, user, sale } = context;
  const handler = getWriteHandler(writeHandlers, write.operation);
  const isAccepted = (operation: JsonOperation): boolean =>
    !isSaleWrite(write) ||
    sale === undefined ||
    (sale !== null &&
      predictOperation(sale, operation as SaleOperation, {
        user,
        now: new Date(),
      }).isAccepted);
  // isAccepted sees only the write's own sale, and the form can untick the others.
  const hasConflictingSales = failure.conflictingSaleIds !== undefined;
  const isEditable =
    !UNEDITABLE_CODES.includes(code) ||
    hasConflictingSales ||
    handler.editableCodes?.some(editableCode => editableCode === code);
  // The form takes the present amounts, but it cannot approve a sale that has left QuoteSent.
  const isApprovalImpossible =
    write.operation.type === 'saveApproval' &&
    sale &&
    !canTransition(sale.status, 'Approved') &&
    !isApprovedStatus(sale.status);
  // Only the form shows a colleague's counts beside their lines.
  const confirmedOperation =
    code !== 'loading_list_conflict' &&
    currentValues &&
    handler.setExpectedValues?.(write.operation, currentValues);

  // A rejection names one line of a bulk edit, so its conflicting lines are confirmed in turn.
  const isOpenBulkEdit =
    isBulkLineOperation(write.operation) && sale && canEditLines(sale.status);

  return {
    confirmedOperation:
      confirmedOperation && (isOpenBulkEdit || isAccepted(confirmedOperation))
        ? confirmedOperation
        : null,
    editRoute:
      (isEditable &&
        !isApprovalImpossible &&
        handler.getEditRoute?.(write.operation)) ||
      null,
    canRetry:
      PHONE_STATE_CODES.includes(code) ||
      (code === 'manager_required' && user.isManager) ||
      // The next rejection moves the dependent writes to the record that has the name.
      (code === 'duplicate_name' &&
        Boolean(write.isCreation) &&
        context.hasDependentWrites) ||
      (SALE_STATE_CODES.includes(code) &&
        !hasConflictingSales &&
        isAccepted(write.operation)),
  };
}

/** Returns the rejection's currentValues as they are in `sale`, which can have changed again since. */
export function refreshCurrentValues(
  write: PendingWrite,
  currentValues: RecordValues,
  sale: LocalSale,
): RecordValues {
  // The rejection of a bulk edit names its conflicting line.
  const partId = currentValues.saleLineId ?? write.entityId;
  const record = [...sale.lines, sale.invoice].find(
    part => part?.id === partId,
  ) ?? { ...sale, ...getDeletionValues(sale) };
  return {
    ...currentValues,
    ...pickFields(record, Object.keys(currentValues)),
  };
}
