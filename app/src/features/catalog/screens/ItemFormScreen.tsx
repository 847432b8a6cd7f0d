import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { foldName, hasFields } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { ListSection } from '@kulis/app/src/components';
import { getCachedItems } from '@kulis/app/src/features/items/itemCache';
import { createItemDetailQuery } from '@kulis/app/src/features/items/queries';
import {
  FormLayout,
  MissingRecordScreen,
  TextField,
  useWriteForm,
} from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { createItemFormSchema, type ItemFields } from '../itemForm';

export function ItemFormScreen({
  route,
}: ScreenProps<'ItemForm'>): ReactElement {
  const { itemId } = route.params;
  const { t } = useTranslation('catalog');
  const { api, queryClient } = useUserServices();
  const query = useScreenQuery(createItemDetailQuery(api, itemId));
  const { items, itemsByName } = getCachedItems(
    queryClient,
    usePendingWrites(),
  );
  // After a merge, itemId leads to the item that remains.
  const currentId = query.data?.id ?? itemId;
  const item = items.find(({ id }) => id === currentId);
  return item ? (
    <ItemForm
      itemId={itemId}
      baseRecord={{
        itemName: item.itemName,
        ownedQuantity: item.ownedQuantity,
      }}
      isNameTaken={itemName =>
        (itemsByName.get(foldName(itemName)) ?? item) !== item
      }
    />
  ) : (
    <MissingRecordScreen title={t('form.title')} listQuery={query} />
  );
}

interface ItemFormProps {
  itemId: string;
  baseRecord: ItemFields;
  isNameTaken(itemName: string): boolean;
}

function ItemForm({
  itemId,
  baseRecord,
  isNameTaken,
}: ItemFormProps): ReactElement {
  const { t } = useTranslation([
    'catalog',
    'common',
    'recordFields',
    'saleLines',
  ]);
  const failedWrite = useFailedWrite(itemId, ['updateItem']);
  const { itemName, ownedQuantity } = {
    ...baseRecord,
    ...failedWrite?.operation.body,
  };
  const { form, layoutState } = useWriteForm({
    draftKey: `itemForm/${itemId}`,
    failedWrite,
    baseRecord,
    schema: createItemFormSchema(isNameTaken),
    initialValues: { itemName, ownedQuantity: String(ownedQuantity ?? '') },
    buildWrite(fields, pickChanges) {
      const body = pickChanges(fields);
      return hasFields(body)
        ? {
            subject: fields.itemName,
            operation: { type: 'updateItem', itemId, body },
          }
        : null;
    },
  });

  return (
    <FormLayout title={t('form.title')} {...layoutState}>
      <ListSection footer={t('form.nameHint')}>
        <TextField
          control={form.control}
          name="itemName"
          label={t('saleLines:fields.itemName')}
        />
      </ListSection>
      <ListSection footer={t('form.ownedQuantityHint')}>
        <TextField
          isLastField
          control={form.control}
          name="ownedQuantity"
          label={t('recordFields:labels.ownedQuantity')}
          placeholder={t('common:optional')}
          keyboardType="number-pad"
        />
      </ListSection>
    </FormLayout>
  );
}
