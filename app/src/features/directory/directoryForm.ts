import {
  type Firm,
  type FirmInput,
  foldName,
  hasFields,
  type NamedReference,
  pickChangedFields,
  type Warehouse,
  type WarehouseInput,
} from '@kulis/domain';
import type { PickChanges } from '@kulis/app/src/forms';
import type { EditedRecord } from '@kulis/app/src/forms/useEditedRecord';

import type { FirmOperation, WarehouseOperation } from './writeHandlers';

/** id is absent for a firm that an unsent sale will create. */
interface KnownName {
  id?: string;
  name: string;
  isArchived?: boolean;
}

type SaveTarget<Item> = Pick<EditedRecord<Item>, 'id' | 'baseRecord'>;

export const DUPLICATE_NAME_ISSUE = { path: ['name'], error: 'duplicate' };

/** A new record may take the name of an archived one, because saving it restores that record. */
export function isNameAvailable(
  name: string,
  { id, baseRecord }: SaveTarget<NamedReference>,
  knownNames: KnownName[],
): boolean {
  if (baseRecord && foldName(baseRecord.name) === foldName(name)) {
    return true;
  }
  const reservedNames = knownNames.filter(
    known => known.id !== id && (baseRecord || !known.isArchived),
  );
  return !findByName(reservedNames, name);
}

/**
 * Returns null when nothing has changed. Creating an archived name becomes an update of that record: the server
 * would restore it under its old id, and reject the queued writes that reference the generated one.
 */
export function buildWarehouseOperation(
  fields: WarehouseInput,
  { id, baseRecord }: SaveTarget<Warehouse>,
  warehouses: Warehouse[],
  pickChanges: PickChanges,
): WarehouseOperation | null {
  if (baseRecord) {
    const body = pickChanges(fields);
    return hasFields(body)
      ? { type: 'updateWarehouse', warehouseId: id, body }
      : null;
  }
  const archivedId = findArchivedId(warehouses, fields.name);
  return archivedId
    ? buildWarehouseRestoration(archivedId, fields)
    : { type: 'createWarehouse', warehouseId: id, body: fields };
}

/** Follows the rules of buildWarehouseOperation. */
export function buildFirmOperation(
  fields: FirmInput,
  { id, baseRecord }: SaveTarget<Firm>,
  firms: Firm[],
  pickChanges: PickChanges,
): FirmOperation | null {
  if (baseRecord) {
    const body = pickChanges(fields);
    return hasFields(body) ? { type: 'updateFirm', firmId: id, body } : null;
  }
  const archivedId = findArchivedId(firms, fields.name);
  return archivedId
    ? buildFirmRestoration(archivedId, fields)
    : { type: 'createFirm', firmId: id, body: fields };
}

/** The body carries the name, which applyReferenceWrites needs to return the record to the pickers. */
export function buildWarehouseRestoration(
  warehouseId: string,
  { name }: WarehouseInput,
): WarehouseOperation {
  return {
    type: 'updateWarehouse',
    warehouseId,
    body: { name, isArchived: false },
  };
}

/** The firm keeps the details that fields leaves blank. */
export function buildFirmRestoration(
  firmId: string,
  fields: FirmInput,
): FirmOperation {
  return {
    type: 'updateFirm',
    firmId,
    body: { ...pickChangedFields({}, fields), isArchived: false },
  };
}

export function formatTaxDetails({ taxOffice, taxNo }: Firm): string {
  return [taxOffice, taxNo].filter(Boolean).join(' · ');
}

function findArchivedId(
  records: KnownName[],
  name: string,
): string | undefined {
  return findByName(
    records.filter(record => record.isArchived),
    name,
  )?.id;
}

function findByName(records: KnownName[], name: string): KnownName | undefined {
  const foldedName = foldName(name);
  return records.find(record => foldName(record.name) === foldedName);
}
