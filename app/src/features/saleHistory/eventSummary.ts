import {
  type FieldChange,
  type HistoryField,
  SALE_EVENT_TYPES,
  type SaleEvent,
  type SaleEventType,
} from '@kulis/domain';
import { formatNameList } from '@kulis/app/src/utils/nameList';

const MAX_COLLAPSED_CHANGE_COUNT = 4;
const NOTE_FIELDS: HistoryField[] = ['note', 'notePhotoCount'];
const DAMAGE_FIELDS: HistoryField[] = ['damagedQty', 'missingQty'];

export type DisplayedEventType =
  | SaleEventType
  | 'FollowUpDeleted'
  | 'HandoverSigned'
  | 'InvoiceRemoved'
  | 'NoteAdded'
  | 'NoteDeleted';

interface EventSummary {
  /** The line or lines that the event is about. */
  itemName: string | null;
  /** The changes to list. Only those of a return check or of several lines keep their itemName. */
  changes: FieldChange[];
  omittedChangeCount: number;
  /** The units that a return check took back; 0 for other events. */
  returnedUnitCount: number;
}

/** A type that a newer server has added is shown as an edit. */
export function getDisplayedType({
  type,
  changes,
}: SaleEvent): DisplayedEventType {
  const removedFields = changes
    .filter(change => change.newValue === null)
    .map(change => change.field);
  if (removedFields.includes('saleNumber')) {
    return 'FollowUpDeleted';
  }
  if (removedFields.includes('invoiceNo')) {
    return 'InvoiceRemoved';
  }
  if (changes.some(({ field }) => field === 'signerName')) {
    return 'HandoverSigned';
  }
  const noteChange = changes.find(
    ({ field, itemName }) => NOTE_FIELDS.includes(field) && !itemName,
  );
  if (noteChange) {
    return noteChange.newValue === null ? 'NoteDeleted' : 'NoteAdded';
  }
  return SALE_EVENT_TYPES.includes(type) ? type : 'SaleUpdated';
}

export function summarizeEvent(
  event: SaleEvent,
  isExpanded: boolean,
): EventSummary {
  if (event.type === 'ReturnChecked') {
    return summarizeReturnEvent(event.changes, isExpanded);
  }
  const isWholeLine =
    event.type === 'LineAdded' || event.type === 'LineDeleted';
  const impliedFields: HistoryField[] = isWholeLine
    ? ['itemName', 'photoKey']
    : [];
  const changes = event.changes.filter(
    change => !impliedFields.includes(change.field),
  );
  if (hasSeveralLines(changes)) {
    return summarizeBulkEvent(changes, isExpanded);
  }
  return {
    itemName: event.changes[0]?.itemName ?? null,
    changes: changes.map(({ field, oldValue, newValue }) => ({
      field,
      oldValue,
      newValue,
    })),
    omittedChangeCount: 0,
    returnedUnitCount: 0,
  };
}

/** Two lines can have one name; then a field occurs twice. */
function hasSeveralLines(changes: FieldChange[]): boolean {
  const [firstChange, ...otherChanges] = changes.filter(
    change => change.itemName,
  );
  return otherChanges.some(
    ({ itemName, field }) =>
      itemName !== firstChange.itemName || field === firstChange.field,
  );
}

/** A long event is collapsed to the names of its lines and its effect on the sale. */
function summarizeBulkEvent(
  changes: FieldChange[],
  isExpanded: boolean,
): EventSummary {
  const itemNames = changes.flatMap(change => change.itemName ?? []);
  const listedChanges =
    isExpanded || itemNames.length <= MAX_COLLAPSED_CHANGE_COUNT
      ? changes
      : changes.filter(change => !change.itemName);
  return {
    itemName: formatNameList([...new Set(itemNames)]),
    changes: listedChanges,
    omittedChangeCount: changes.length - listedChanges.length,
    returnedUnitCount: 0,
  };
}

/** A return check can change every line, so a long one is collapsed to its first damaged and missing counts. */
function summarizeReturnEvent(
  changes: FieldChange[],
  isExpanded: boolean,
): EventSummary {
  const saleChanges = changes.filter(change => !change.itemName);
  const lineChanges = changes.filter(change => change.itemName);
  const listedChanges =
    isExpanded || lineChanges.length <= MAX_COLLAPSED_CHANGE_COUNT
      ? lineChanges
      : lineChanges
          .filter(change => DAMAGE_FIELDS.includes(change.field))
          .slice(0, MAX_COLLAPSED_CHANGE_COUNT);
  return {
    itemName: null,
    changes: [...saleChanges, ...listedChanges],
    omittedChangeCount: lineChanges.length - listedChanges.length,
    returnedUnitCount: lineChanges
      .filter(change => change.field === 'returnedQty')
      .reduce(
        (sum, change) =>
          sum + Number(change.newValue) - Number(change.oldValue),
        0,
      ),
  };
}
