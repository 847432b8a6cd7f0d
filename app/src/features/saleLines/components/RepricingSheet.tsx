import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateQuoteTotal, type Money, type SaleLine } from '@kulis/domain';
import {
  Button,
  ListRow,
  ListSection,
  PickerSheet,
  ScrollContent,
  SegmentedControl,
} from '@kulis/app/src/components';
import { TextField } from '@kulis/app/src/forms';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import {
  createRepricingSchema,
  PRICE_DIRECTIONS,
  type RepricingValues,
} from '../repricingForm';

interface RepricingSheetProps {
  lines: SaleLine[];
  /** unitPrices has the new price of each of `lines`. */
  onSubmit(unitPrices: Money[]): void;
  onClose(): void;
}

export function RepricingSheet({
  lines,
  onSubmit,
  onClose,
}: RepricingSheetProps): ReactElement {
  const { t } = useTranslation(['saleLines', 'common']);
  const { formatMoney } = useFormatters();
  const schema = createRepricingSchema(lines);
  const { control, setValue, handleSubmit } = useForm<
    RepricingValues,
    unknown,
    Money[]
  >({
    resolver: zodResolver(schema),
    defaultValues: { direction: 'lower', percentage: '' },
  });
  const [direction, percentage] = useWatch({
    control,
    name: ['direction', 'percentage'],
  });
  const { data: unitPrices } = schema.safeParse({ direction, percentage });
  const newLines = unitPrices?.map((unitPrice, index) => ({
    quantity: lines[index].quantity,
    unitPrice,
  }));

  function submitForm(): void {
    void handleSubmit(onSubmit)();
  }

  return (
    <PickerSheet title={t('repricing.title')} onClose={onClose}>
      <ScrollContent>
        <SegmentedControl
          segments={PRICE_DIRECTIONS.map(value => ({
            value,
            label: t(`repricing.${value}`),
          }))}
          selectedValue={direction}
          onChange={value => setValue('direction', value)}
        />
        <ListSection
          title={t('common:lineCount', { count: lines.length })}
          footer={t('repricing.rounding')}
        >
          <TextField
            isLastField
            autoFocus
            control={control}
            name="percentage"
            label={t('repricing.percentage')}
            prefix="%"
            keyboardType="decimal-pad"
            // Beside the field, where the keyboard cannot cover it.
            accessory={
              <Button label={t('repricing.apply')} onPress={submitForm} />
            }
            onSubmitEditing={submitForm}
          />
          <ListRow
            title={t('repricing.oldTotal')}
            value={formatMoney(calculateQuoteTotal(lines))}
          />
          <ListRow
            isEmphasized
            title={t('repricing.newTotal')}
            value={formatMoney(calculateQuoteTotal(newLines ?? lines))}
          />
        </ListSection>
      </ScrollContent>
    </PickerSheet>
  );
}
