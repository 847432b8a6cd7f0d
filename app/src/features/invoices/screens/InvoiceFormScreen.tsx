import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSameInvoiceNumber } from '@kulis/domain';
import {
  ListRow,
  ListSection,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { useVatRate } from '@kulis/app/src/features/directory/hooks/useVatRate';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { formatSaleCaption } from '@kulis/app/src/features/sales/saleCaption';
import {
  DateField,
  FormLayout,
  MoneyField,
  TextField,
  useWriteForm,
} from '@kulis/app/src/forms';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { AmountNotice } from '../components/AmountNotice';
import { PdfField } from '../components/PdfField';
import { useInvoiceConfirmation } from '../hooks/useInvoiceConfirmation';
import { useInvoices } from '../hooks/useInvoiceLists';
import { useInvoicePdf } from '../hooks/useInvoicePdf';
import { useInvoiceTarget } from '../hooks/useInvoiceTarget';
import {
  buildInvoiceOperation,
  createInvoiceFormSchema,
  getInvoiceValues,
  type InvoiceTarget,
} from '../invoiceForm';

export function InvoiceFormScreen({
  route,
}: ScreenProps<'InvoiceForm'>): ReactElement {
  const { t } = useTranslation('invoices');
  const { target, sale, query } = useInvoiceTarget(route.params.saleId);
  const initialTarget = useFirstLoadedValue(target);
  if (!initialTarget) {
    return (
      <ScreenLayout title={t('invoice')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  const latestTarget = target ?? initialTarget;
  // A form that opened for a new invoice does not turn into the correction of one that appears meanwhile.
  const invoice =
    initialTarget.invoice && (latestTarget.invoice ?? initialTarget.invoice);
  return <InvoiceForm target={{ ...latestTarget, invoice }} sale={sale} />;
}

interface InvoiceFormProps {
  target: InvoiceTarget;
  sale: LocalSale | null;
}

function InvoiceForm({ target, sale }: InvoiceFormProps): ReactElement {
  const { approvedAmount } = target;
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();

  const language = useLanguage();
  const today = useToday();
  const { formatMoney } = useFormatters();
  const vatRate = useVatRate(sale);
  const addVatLabel = useVatLabel(sale);
  const { progress, openPdf } = useInvoicePdf();
  const failedWrite = useFailedWrite(target.invoice?.id ?? target.saleId, [
    'createInvoice',
    'updateInvoice',
  ]);
  const failedOperation = failedWrite?.operation;
  const correctedInvoice =
    failedOperation?.type === 'createInvoice' ? null : target.invoice;
  const otherInvoices = useInvoices().invoices.filter(
    invoice =>
      invoice.saleId !== target.saleId &&
      // The server may not have the number of an invoice whose write failed.
      invoice.syncState !== 'failed' &&
      // Stored invoices whose keys collided in a migration may keep their number.
      !(correctedInvoice && hasSameInvoiceNumber(invoice, correctedInvoice)),
  );
  const confirmSave = useInvoiceConfirmation(target);
  const { form, layoutState } = useWriteForm({
    draftKey: `invoiceForm/${target.invoice?.id ?? target.saleId}`,
    failedWrite,
    baseRecord: target.invoice,
    defaultDateField: target.invoice ? undefined : 'invoiceDate',
    schema: createInvoiceFormSchema(language, otherInvoices),
    confirmSave,
    initialValues: getInvoiceValues(
      target,
      failedOperation?.body,
      today,
      language,
    ),
    buildWrite(values, pickChanges) {
      const operation = buildInvoiceOperation(
        target,
        values,
        failedOperation,
        pickChanges,
      );
      return operation && { operation, subject: target.projectName };
    },
  });
  const { control } = form;

  return (
    <>
      <FormLayout
        title={t(target.invoice ? 'invoice' : 'newInvoice')}
        {...layoutState}
      >
        <ListSection>
          <ListRow
            isEmphasized
            title={target.projectName}
            subtitle={formatSaleCaption(target)}
            onPress={() => openSaleFromModal(navigation, target.saleId)}
          />
          <ListRow
            title={addVatLabel(t('form.approvedAmount'))}
            value={formatMoney(approvedAmount)}
          />
        </ListSection>
        <ListSection>
          <TextField
            isLastField
            control={control}
            name="invoiceNo"
            label={t('form.invoiceNo')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            control={control}
            name="invoiceDate"
            label={t('form.invoiceDate')}
          />
          <MoneyField
            isLastField
            control={control}
            name="amount"
            label={addVatLabel(t('form.amount'))}
          />
        </ListSection>
        <AmountNotice
          form={form}
          approvedAmount={approvedAmount}
          vatRate={vatRate}
        />
        <PdfField
          control={control}
          onOpen={() => openPdf('view', form.getValues())}
        />
      </FormLayout>
      <DocumentProgressOverlay progress={progress} />
    </>
  );
}
