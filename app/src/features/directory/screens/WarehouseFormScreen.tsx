import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Warehouse, warehouseFieldsSchema } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import {
  DeleteSection,
  type EditedRecord,
  FormLayout,
  MissingRecordScreen,
  TextField,
  useEditedRecord,
  useWriteForm,
} from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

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
  const { warehouseId, failedWriteId } = route.params;
  const { t } = useTranslation('directory');
  const { warehouses, query } = useWarehouses();
  const edited = useEditedRecord(warehouses, warehouseId, failedWriteId);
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
  const { t } = useTranslation('directory');
  const { referenceData } = useReferenceData();
  const warehouse = edited.initialRecord;
  const knownNames = [...warehouses, ...(referenceData?.warehouses ?? [])];
  const { form, layoutState, submitDeletion } = useWriteForm({
    draftKey: `warehouseForm/${warehouse?.id ?? 'new'}`,
    failedWriteId: edited.failedWriteId,
    schema: warehouseFieldsSchema.refine(
      ({ name }) => isNameAvailable(name, edited, knownNames),
      DUPLICATE_NAME_ISSUE,
    ),
    initialValues: { name: warehouse?.name ?? '' },
    buildWrite(fields) {
      const operation = buildWarehouseOperation(fields, edited, warehouses);
      return operation && { operation, subject: fields.name };
    },
  });

  return (
    <FormLayout
      title={t(warehouse ? 'warehouse.edit' : 'warehouse.new')}
      {...layoutState}
    >
      <ListSection>
        <TextField
          control={form.control}
          name="name"
          label={t('warehouse.name')}
          autoCapitalize="words"
          autoFocus={!warehouse}
          isLastField
        />
      </ListSection>
      {warehouse && (
        <DeleteSection
          label={t('warehouse.delete')}
          confirmationTitle={t('deleteTitle', { name: warehouse.name })}
          confirmationMessage={t('warehouse.deleteMessage')}
          onDelete={() =>
            submitDeletion({
              subject: warehouse.name,
              operation: { type: 'deleteWarehouse', warehouseId: warehouse.id },
            })
          }
        />
      )}
    </FormLayout>
  );
}
