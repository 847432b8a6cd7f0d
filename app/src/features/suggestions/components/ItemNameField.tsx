import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type FieldValues, useWatch } from 'react-hook-form';

import { Separator } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { type FieldProps, TextField } from '@kulis/app/src/forms';

import {
  findCompletions,
  type ItemOption,
  type KnownItem,
} from '../knownItems';
import { ItemOptionList } from './ItemOptionList';

interface ItemNameFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  knownItems: KnownItem[];
  /** Adds each option's availability during this sale. */
  sale?: LocalSale;
  /** Listed until the user types, so suggestions that arrive late displace no completion. */
  suggestions?: ItemOption[];
  /** Shown instead of an empty list of suggestions. */
  suggestionFallback?: ReactNode;
  placeholder?: string;
  autoFocus?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Must set the field's value to option.itemName. */
  onChoose(option: ItemOption): void;
  onSubmitEditing(): void;
}

/** A text field that completes earlier item names. Its list scrolls when the parent limits its height. */
export function ItemNameField<Values extends FieldValues, Output>({
  knownItems,
  sale,
  suggestions = [],
  suggestionFallback,
  leading,
  trailing,
  onChoose,
  ...fieldProps
}: ItemNameFieldProps<Values, Output>): ReactElement {
  const itemName: string = useWatch({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  const [chosenName, setChosenName] = useState(itemName);
  const isTyping = itemName.trim() !== '' && itemName !== chosenName;
  const options = isTyping
    ? findCompletions(knownItems, itemName)
    : suggestions;

  function chooseOption(option: ItemOption): void {
    setChosenName(option.itemName);
    onChoose(option);
  }

  return (
    <>
      <View style={styles.row}>
        {leading}
        <View style={styles.field}>
          <TextField autoCorrect={false} {...fieldProps} />
        </View>
        {trailing}
      </View>
      {options.length > 0 || suggestionFallback ? <Separator /> : null}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.options}
      >
        {options.length > 0 && (
          <ItemOptionList
            options={options}
            selectedName={isTyping ? undefined : itemName}
            sale={sale}
            onChoose={chooseOption}
          />
        )}
        {!isTyping && options.length === 0 && suggestionFallback}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
  options: { flexGrow: 1 },
});
