import { type ReactElement, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ItemSuggestion } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { ItemNameField } from '@kulis/app/src/features/suggestions/components/ItemNameField';
import { useItemSuggestions } from '@kulis/app/src/features/suggestions/hooks/useItemSuggestions';
import {
  createKnownItem,
  type ItemOption,
} from '@kulis/app/src/features/suggestions/knownItems';
import { createKnownItemsQuery } from '@kulis/app/src/features/suggestions/queries';
import { useUserServices } from '@kulis/app/src/services/contexts';

import type { PurchaseFormValues } from '../purchaseForm';

/** Suggests names for the photo while the field is empty, and completes typed text. */
export function PurchaseNameField({
  control,
}: {
  control: Control<PurchaseFormValues>;
}): ReactElement {
  const { t } = useTranslation('purchases');
  const { api } = useUserServices();
  const { field } = useController({ control, name: 'itemName' });
  const photoKey = useWatch({ control, name: 'photoKey' });
  const { suggestions } = useItemSuggestions({
    photoKey: field.value ? '' : photoKey,
    nextPhotoKey: undefined,
    firmId: undefined,
  });
  const { data } = useScreenQuery(createKnownItemsQuery(api));
  const knownItems = useMemo(
    () => data?.items.map(omitRentalPrice).map(createKnownItem) ?? [],
    [data],
  );

  function chooseOption({ itemName }: ItemOption): void {
    field.onChange(itemName);
    Keyboard.dismiss();
  }

  return (
    <ItemNameField
      control={control}
      name="itemName"
      label={t('form.itemName')}
      knownItems={knownItems}
      suggestions={suggestions.map(omitRentalPrice)}
      onChoose={chooseOption}
      onSubmitEditing={Keyboard.dismiss}
    />
  );
}

function omitRentalPrice(suggestion: ItemSuggestion): ItemOption {
  return { ...suggestion, lastPrice: null, listPrice: undefined };
}
