import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Warehouse, warehouseFieldsSchema } from '@kulis/domain';
import {
  type EditedRecord,
  MissingRecordScreen,
  useEditedRecord,
  useWriteForm,
} from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { DirectoryFormLayout } from '../components/DirectoryFormLayout';
import {
  buildWarehouseOperation,
  DUPLICATE_NAME_ISSUE,
  isNameAvailable,
} from '../directoryForm';
import { useWarehouses } from '../hooks/useDirectory';
import { useReferenceData } from '../hooks/useReferenceData';

export function WarehouseFormScreen({
  route,
}: ScreenProps<'WarehouseForm'>): ReactElement {
  const { warehouseId } = route.params;
  const { t } = useTranslation('directory');
  const { warehouses, query } = useWarehouses();
  const edited = useEditedRecord(warehouses, warehouseId, [
    'createWarehouse',
    'updateWarehouse',
  ]);
  return edited ? (
    <WarehouseForm edited={edited} warehouses={warehouses} />
  ) : (
    <MissingRecordScreen title={t('warehouse.edit')} listQuery={query} />
  );
}

function WarehouseForm({
  edited,
  warehouses,
}: {
  edited: EditedRecord<Warehouse>;
  warehouses: Warehouse[];
}): ReactElement {
  const { referenceData } = useReferenceData();
  const warehouse = edited.initialRecord;
  const knownNames = [...warehouses, ...(referenceData?.warehouses ?? [])];
  const { form, layoutState, submitDeletion } = useWriteForm({
    draftKey: `warehouseForm/${warehouse?.id ?? 'new'}`,
    failedWrite: edited.failedWrite,
    baseRecord: edited.baseRecord,
    schema: warehouseFieldsSchema.refine(
      ({ name }) => isNameAvailable(name, edited, knownNames),
      DUPLICATE_NAME_ISSUE,
    ),
    initialValues: { name: warehouse?.name ?? '' },
    buildWrite(fields, pickChanges) {
      const operation = buildWarehouseOperation(
        fields,
        edited,
        warehouses,
        pickChanges,
      );
      return operation && { operation, subject: fields.name };
    },
  });

  return (
    <DirectoryFormLayout
      kind="warehouse"
      record={warehouse}
      control={form.control}
      layoutState={layoutState}
      submitDeletion={submitDeletion}
    />
  );
}
