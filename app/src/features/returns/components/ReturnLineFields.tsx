import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  RETURN_CONDITIONS,
  type ReturnLine,
  type SaleLine,
} from '@kulis/domain';
import {
  Chip,
  ChipRow,
  ListSection,
  PhotoRow,
} from '@kulis/app/src/components';
import { QuantityField, TextField } from '@kulis/app/src/forms';
import { PhotoListField } from '@kulis/app/src/forms/PhotoListField';

import {
  appendPhrase,
  FORM_CONDITIONS,
  getRemainderQty,
  hasReturnedUnits,
  REMAINDER_STATES,
  type ReturnLineValues,
} from '../returnLineForm';
import { formatLineDetails, MAX_ADDED_PHOTO_COUNT } from '../returnLines';
import { ChoiceField } from './ChoiceField';

interface ReturnLineFieldsProps {
  form: UseFormReturn<ReturnLineValues, unknown, ReturnLine>;
  saleLine: SaleLine;
  canReset: boolean;
}

export function ReturnLineFields({
  form,
  saleLine,
  canReset,
}: ReturnLineFieldsProps): ReactElement {
  const { t } = useTranslation(['returns', 'common']);
  const { control } = form;
  const [condition, returnedQty] = useWatch({
    control,
    name: ['condition', 'returnedQty'],
  });
  const remainderQty = getRemainderQty({ condition, returnedQty }, saleLine);
  const isDamaged = condition === 'damaged';

  function addPhrase(phrase: string): void {
    form.setValue('note', appendPhrase(form.getValues('note'), phrase));
  }

  return (
    <>
      <ListSection>
        <PhotoRow
          isEmphasized
          photoKey={saleLine.photoKey}
          title={saleLine.itemName}
          subtitle={formatLineDetails(
            saleLine,
            t('sentQuantity', { count: saleLine.quantity }),
          )}
        />
      </ListSection>
      <ListSection
        title={t('form.condition')}
        footer={
          isDamaged && saleLine.quantity > 1
            ? t('form.damagedQtyHint')
            : undefined
        }
      >
        <ChoiceField
          control={control}
          name="condition"
          options={canReset ? FORM_CONDITIONS : RETURN_CONDITIONS}
        />
        {hasReturnedUnits(condition) && (
          <QuantityField
            control={control}
            name="returnedQty"
            label={t('form.returnedQty')}
            min={0}
            max={saleLine.quantity}
          />
        )}
        {isDamaged && (
          <QuantityField
            control={control}
            name="damagedQty"
            label={t('form.damagedQty')}
            max={returnedQty || 1}
          />
        )}
      </ListSection>
      {remainderQty > 0 && (
        <ListSection
          title={
            returnedQty === 0
              ? t('form.nothingReturned')
              : t('form.remainder', { count: remainderQty })
          }
        >
          <ChoiceField
            control={control}
            name="remainder"
            options={REMAINDER_STATES}
          />
        </ListSection>
      )}
      <ListSection>
        <TextField
          control={control}
          name="note"
          label={t('form.note')}
          placeholder={
            isDamaged ? t('form.notePlaceholder') : t('common:optional')
          }
          multiline
        />
        {isDamaged && (
          <ChipRow>
            {Object.values(t('form.phrases', { returnObjects: true })).map(
              phrase => (
                <Chip
                  key={phrase}
                  label={phrase}
                  onPress={() => addPhrase(phrase)}
                />
              ),
            )}
          </ChipRow>
        )}
      </ListSection>
      <ListSection>
        <PhotoListField
          control={control}
          name="photoKeys"
          label={t(isDamaged ? 'form.damagePhotos' : 'form.photo')}
          subject={saleLine.itemName}
          maxCount={MAX_ADDED_PHOTO_COUNT}
          isSingleShot={!isDamaged}
        />
      </ListSection>
    </>
  );
}
