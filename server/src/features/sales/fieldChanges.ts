import {
  type FieldChange,
  HISTORY_FIELDS,
  type HistoryField,
} from '@kulis/domain';

type HistoryValues = Partial<Record<HistoryField, string | number | null>>;

/** Lists the HISTORY_FIELDS that differ. Pass {} as oldValues for a creation, or as newValues for a deletion. */
export function listFieldChanges(
  oldValues: HistoryValues,
  newValues: HistoryValues,
  itemName?: string,
): FieldChange[] {
  return HISTORY_FIELDS.map(field => ({
    field,
    oldValue: oldValues[field]?.toString() ?? null,
    newValue: newValues[field]?.toString() ?? null,
    itemName,
  })).filter(change => change.oldValue !== change.newValue);
}
