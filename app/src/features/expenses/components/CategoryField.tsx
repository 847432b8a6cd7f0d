import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { foldName } from '@kulis/domain';
import { Chip } from '@kulis/app/src/components';
import { TextField } from '@kulis/app/src/forms';
import { SPACING } from '@kulis/app/src/theme';

import { type ExpenseFormValues, listCategoryOptions } from '../expenseForm';

const MAX_OPTION_COUNT = 8;

interface CategoryFieldProps {
  control: Control<ExpenseFormValues>;
  /** Earlier categories, most used first. */
  categories: string[];
}

export function CategoryField({
  control,
  categories,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('expenses');
  const { value, onChange } = useController({
    control,
    name: 'category',
  }).field;
  const options = listCategoryOptions(categories, value).slice(
    0,
    MAX_OPTION_COUNT,
  );
  return (
    <>
      <TextField
        control={control}
        name="category"
        label={t('category')}
        placeholder={t('categoryPlaceholder')}
        isLastField
      />
      {options.length > 0 && (
        <View style={styles.options}>
          {options.map(category => (
            <Chip
              key={category}
              label={category}
              isSelected={foldName(category) === foldName(value)}
              onPress={() => onChange(category)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
