import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  ListRow,
  ListSection,
  Text,
} from '@kulis/app/src/components';
import type { PickedDocument } from '@kulis/app/src/device/deviceServices';
import {
  FieldErrorText,
  useFileImportReport,
  useScrollTarget,
} from '@kulis/app/src/forms';
import { useAnnouncement } from '@kulis/app/src/hooks/useAnnouncement';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { SPACING } from '@kulis/app/src/theme';

import type { InvoiceForm } from '../hooks/useInvoiceForm';

interface PdfFieldProps {
  control: InvoiceForm['control'];
  onOpen(): void;
}

/** A rejected file leaves the attached one in place. */
export function PdfField({ control, onOpen }: PdfFieldProps): ReactElement {
  const { t } = useTranslation('invoices');
  const { device, localMedia } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const { field: keyField, fieldState } = useController({
    control,
    name: 'pdfKey',
  });
  const { field: nameField } = useController({ control, name: 'pdfName' });
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const viewRef = useScrollTarget(keyField.ref);
  useAnnouncement(errorMessage);
  useFileImportReport(isPicking);

  async function attachDocument(document: PickedDocument): Promise<void> {
    try {
      keyField.onChange(await localMedia.importPdf(document));
      nameField.onChange(document.name);
    } catch (error) {
      device.logger.error('Importing a PDF failed', error);
      device.haptics.triggerFeedback('error');
      setErrorMessage(
        t('form.pdfRejected', {
          fileName: document.name,
          reason: getErrorMessage(error),
        }),
      );
    }
  }

  async function pickDocument(): Promise<void> {
    Keyboard.dismiss();
    setErrorMessage(null);
    setIsPicking(true);
    try {
      const document = await device.documentPicker.pickPdf();
      if (document) {
        await attachDocument(document);
      }
    } catch (error) {
      device.logger.error('Picking a PDF failed', error);
      setErrorMessage(getErrorMessage(error));
    }
    setIsPicking(false);
  }

  return (
    <ListSection footer={t('form.pdfHint')}>
      {keyField.value !== '' && (
        <ListRow
          leading={
            <IconTile name="file-document-outline" tone="violet" size={40} />
          }
          title={t('openPdf')}
          subtitle={nameField.value}
          onPress={onOpen}
        />
      )}
      <View ref={viewRef} style={styles.picker}>
        <Button
          variant="secondary"
          icon="paperclip"
          label={t(keyField.value ? 'form.replacePdf' : 'form.attachPdf')}
          isLoading={isPicking}
          onPress={pickDocument}
        />
        {errorMessage ? (
          <Text
            role="alert"
            aria-live="polite"
            variant="caption"
            color="danger"
          >
            {errorMessage}
          </Text>
        ) : (
          <FieldErrorText error={fieldState.error} />
        )}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  picker: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
