import {
  type FieldChange,
  HISTORY_FIELDS,
  type HistoryField,
  type RecordValue,
} from '@kulis/domain';

type HistoryValues = Partial<Record<HistoryField, RecordValue>>;

/** A flag that is off counts as empty, so a new line does not report it. */
function formatHistoryValue(value: RecordValue | undefined): string | null {
  return value === false ? null : (value?.toString() ?? null);
}

/** Lists the HISTORY_FIELDS that differ. Pass {} as oldValues for a creation, or as newValues for a deletion. */
export function listFieldChanges(
  oldValues: HistoryValues,
  newValues: HistoryValues,
  itemName?: string,
): FieldChange[] {
  return HISTORY_FIELDS.map(field => ({
    field,
    oldValue: formatHistoryValue(oldValues[field]),
    newValue: formatHistoryValue(newValues[field]),
    itemName,
  })).filter(change => change.oldValue !== change.newValue);
}
