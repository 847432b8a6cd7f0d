import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { Money, SaleLineInput } from '@kulis/domain';
import { IconButton, Separator } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { PhotoDraft } from '@kulis/app/src/features/sales/photoDrafts';
import { ItemNameField } from '@kulis/app/src/features/suggestions/components/ItemNameField';
import { SuggestionFallback } from '@kulis/app/src/features/suggestions/components/SuggestionFallback';
import { useItemSuggestions } from '@kulis/app/src/features/suggestions/hooks/useItemSuggestions';
import {
  applyOpenSalePrice,
  findItemDetails,
  type KnownItem,
} from '@kulis/app/src/features/suggestions/knownItems';
import { MIN_ROW_HEIGHT, SPACING, useColors } from '@kulis/app/src/theme';

import { usePhotoForm } from '../hooks/usePhotoForm';
import { AmountFields } from './AmountFields';

interface PhotoFormProps {
  photoDraft: PhotoDraft;
  nextPhotoKey: string | undefined;
  sale: LocalSale;
  knownItems: KnownItem[];
  thumbnail: ReactNode;
  onSubmit(input: SaleLineInput, filledUnitPrice?: Money): Promise<boolean>;
  onDiscard(): void;
}

/** The name, quantity and price of one photo. Only the list between the fields changes when suggestions arrive. */
export function PhotoForm({
  photoDraft,
  nextPhotoKey,
  sale,
  knownItems,
  thumbnail,
  onSubmit,
  onDiscard,
}: PhotoFormProps): ReactElement {
  const { photoKey, groupName } = photoDraft;
  const { t } = useTranslation(['photoSale', 'saleLines']);
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { suggestions, isLoading } = useItemSuggestions({
    photoKey,
    nextPhotoKey,
    firmId: sale.firmId ?? undefined,
  });
  const { form, submitForm, chooseOption } = usePhotoForm(
    photoDraft,
    (input, filledUnitPrice) =>
      onSubmit(
        {
          ...input,
          ...findItemDetails(input.itemName, suggestions, knownItems),
          groupName,
          suggestedNames: suggestions.map(suggestion => suggestion.itemName),
        },
        filledUnitPrice,
      ),
  );
  // A user who typed the previous photo's name goes on typing.
  const [wasKeyboardVisible] = useState(() => KeyboardController.isVisible());

  return (
    <>
      <View style={[styles.name, { minHeight: MIN_ROW_HEIGHT * fontScale }]}>
        <ItemNameField
          control={form.control}
          name="itemName"
          label={[t('saleLines:fields.itemName'), groupName]
            .filter(Boolean)
            .join(' · ')}
          placeholder={t('namePlaceholder')}
          autoFocus={wasKeyboardVisible}
          knownItems={knownItems}
          sale={sale}
          suggestions={suggestions.map(suggestion =>
            applyOpenSalePrice(suggestion, knownItems),
          )}
          suggestionFallback={
            <SuggestionFallback photoKey={photoKey} isLoading={isLoading} />
          }
          leading={thumbnail}
          trailing={
            <IconButton
              icon="delete-outline"
              label={t('discardPhoto')}
              color={colors.secondaryText}
              style={styles.discardButton}
              onPress={onDiscard}
            />
          }
          onChoose={chooseOption}
          onSubmitEditing={() => form.setFocus('unitPrice')}
        />
      </View>
      <Separator />
      <AmountFields control={form.control} onSubmit={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  // Takes the height that the amounts leave.
  name: { flex: 1, overflow: 'hidden' },
  discardButton: { marginLeft: -SPACING.md, marginRight: SPACING.md },
});
