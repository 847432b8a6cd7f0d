import { type ReactElement, useImperativeHandle, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import {
  getSignatureSaleId,
  type HandoverContent,
  signatureInputSchema,
} from '@kulis/domain';
import { Button, ListSection, Text } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  FieldErrorText,
  FormLayout,
  TextField,
  useWriteForm,
} from '@kulis/app/src/forms';
import { SPACING } from '@kulis/app/src/theme';

import { getSignatureDraftKey } from '../draftHandlers';
import { useLineCounts } from '../hooks/useLineCounts';
import { isPathFull } from '../signaturePath';
import { SignaturePad } from './SignaturePad';

/** occurredAt is the end of the last stroke, because a draft can be saved much later. */
const formSchema = signatureInputSchema
  .pick({ signerName: true, path: true })
  .extend({ occurredAt: z.string() });

interface SignatureFormProps {
  sale: LocalSale;
  content: HandoverContent;
  onClear?(): void;
}

export function SignatureForm({
  sale,
  content,
  onClear,
}: SignatureFormProps): ReactElement {
  const { t } = useTranslation(['signatures', 'common']);
  const formatCounts = useLineCounts();
  const [signatureId] = useState(() => generateUuid());
  const { form, layoutState } = useWriteForm({
    draftKey: getSignatureDraftKey(sale.id),
    schema: formSchema,
    initialValues: { signerName: '', path: '', occurredAt: '' },
    baseRecord: content,
    buildWrite: fields => ({
      subject: fields.signerName,
      operation: {
        type: 'addSignature',
        saleId: getSignatureSaleId(sale),
        signatureId,
        body: { ...fields, content },
      },
    }),
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'path' });
  // The keyboard would cover the pad's error.
  useImperativeHandle(field.ref, () => ({ focus: () => Keyboard.dismiss() }));
  const statement = t('statement', { counts: formatCounts(content.lines) });

  function setPath(path: string): void {
    form.setValue('occurredAt', path && new Date().toISOString());
    field.onChange(path);
  }

  function clearPad(): void {
    setPath('');
    onClear?.();
  }

  return (
    <FormLayout
      title={t('signature')}
      {...layoutState}
      footer={
        <>
          <SignaturePad path={field.value} onChange={setPath} />
          <View style={styles.padControls}>
            <View style={styles.hint}>
              <Text
                variant="detail"
                color="secondaryText"
                maxFontSizeMultiplier={1.3}
              >
                {t(isPathFull(field.value) ? 'full' : 'signHere')}
              </Text>
              <FieldErrorText error={fieldState.error} label={t('signature')} />
            </View>
            <Button
              variant="plain"
              label={t('common:clear')}
              isDisabled={!field.value}
              onPress={clearPad}
            />
          </View>
        </>
      }
    >
      <ListSection title={t('receivedBy')}>
        <TextField
          isLastField
          control={control}
          name="signerName"
          label={t('signerName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </ListSection>
      <Text variant="detail" style={styles.statement}>
        {content.terms ? `${statement} ${t('termsStatement')}` : statement}
      </Text>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  statement: { marginHorizontal: 2 * SPACING.lg, marginTop: SPACING.md },
  padControls: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
});
