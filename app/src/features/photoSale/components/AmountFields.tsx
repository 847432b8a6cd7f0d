import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { ReactElement } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, QuantityStepper } from '@kulis/app/src/components';
import type { LineFormValues } from '@kulis/app/src/features/saleLines/lineForm';
import type { LineFields } from '@kulis/app/src/features/sales/operations';
import { FieldErrorText, MoneyField } from '@kulis/app/src/forms';
import {
  MIN_ROW_HEIGHT,
  RADIUS,
  SPACING,
  useColors,
} from '@kulis/app/src/theme';

/** With less width, as with large text, the price and the button wrap below the quantity. */
const MIN_PRICE_GROUP_WIDTH = 150;

interface AmountFieldsProps {
  control: Control<LineFormValues, unknown, LineFields>;
  onSubmit(): void;
}

/** Quantity, price and the add button in one row, which fits above the keyboard on the smallest phone. */
export function AmountFields({
  control,
  onSubmit,
}: AmountFieldsProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const { fontScale } = useWindowDimensions();
  const colors = useColors();
  const { field } = useController({ control, name: 'quantity' });
  const { errors } = useFormState({ control });
  const error = errors.quantity ?? errors.unitPrice;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.container}
    >
      {error && (
        <View style={styles.error}>
          <FieldErrorText error={error} />
        </View>
      )}
      <View style={styles.row}>
        <View>
          <QuantityStepper
            label={t('fields.quantity')}
            value={field.value}
            onChange={field.onChange}
          />
        </View>
        <View
          style={[
            styles.priceGroup,
            { flexBasis: MIN_PRICE_GROUP_WIDTH * fontScale },
          ]}
        >
          <View style={styles.price}>
            <MoneyField
              isLastField
              isErrorHidden
              control={control}
              name="unitPrice"
              label={t('fields.unitPrice')}
              placeholder={t('priceLater')}
              submitBehavior="submit"
              onSubmitEditing={onSubmit}
            />
          </View>
          <IconButton
            icon="check-bold"
            label={t('addLine')}
            color={colors.onAccent}
            style={[styles.addButton, { backgroundColor: colors.accent }]}
            onPress={onSubmit}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0 },
  error: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  row: {
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  priceGroup: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // Takes back part of the field's own padding.
  price: { flex: 1, marginLeft: -SPACING.xs, marginRight: -SPACING.md },
  addButton: {
    width: MIN_ROW_HEIGHT,
    height: MIN_ROW_HEIGHT,
    borderRadius: RADIUS.card,
  },
});
