import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Money } from '@kulis/domain';
import {
  ListRow,
  ListSection,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { DocumentProgressOverlay } from '@kulis/app/src/features/documents/components/DocumentProgressOverlay';
import { formatSaleCaption } from '@kulis/app/src/features/sales/saleCaption';
import {
  DateField,
  FormLayout,
  MoneyField,
  TextField,
  useWriteForm,
} from '@kulis/app/src/forms';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { useFailedOperation } from '@kulis/app/src/sync/useFailedOperation';

import { AmountNotice } from '../components/AmountNotice';
import { PdfField } from '../components/PdfField';
import { useInvoicePdf } from '../hooks/useInvoicePdf';
import { useInvoiceTarget } from '../hooks/useInvoiceTarget';
import {
  buildInvoiceOperation,
  createInvoiceFormSchema,
  getInvoiceValues,
  type InvoiceOperation,
  type InvoiceTarget,
} from '../invoiceForm';

export function InvoiceFormScreen({
  route,
}: ScreenProps<'InvoiceForm'>): ReactElement {
  const { t } = useTranslation('invoices');
  const { target, query } = useInvoiceTarget(route.params.saleId);
  const initialTarget = useFirstLoadedValue(target);
  if (!initialTarget) {
    return (
      <ScreenLayout title={t('invoice')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <InvoiceForm
      target={initialTarget}
      approvedAmount={(target ?? initialTarget).approvedAmount}
      requestedWriteId={route.params.failedWriteId}
    />
  );
}

interface InvoiceFormProps {
  /** As it was when the form opened. */
  target: InvoiceTarget;
  /** The latest known value. */
  approvedAmount: Money;
  requestedWriteId: string | undefined;
}

function InvoiceForm({
  target,
  approvedAmount,
  requestedWriteId,
}: InvoiceFormProps): ReactElement {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const { writeQueue } = useUserServices();
  const language = useLanguage();
  const today = useToday();
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel();
  const { progress, openPdf } = useInvoicePdf();
  const [failedWriteId] = useState(
    () =>
      requestedWriteId ?? findFailedWrite(writeQueue.getWrites(), target)?.id,
  );
  const failedOperation =
    useFailedOperation<InvoiceOperation['type']>(failedWriteId);
  const { form, layoutState } = useWriteForm({
    draftKey: `invoiceForm/${target.invoice?.id ?? target.saleId}`,
    failedWriteId,
    schema: createInvoiceFormSchema(language),
    initialValues: getInvoiceValues(
      target,
      failedOperation?.body,
      today,
      language,
    ),
    buildWrite(values) {
      const operation = buildInvoiceOperation(target, values, failedOperation);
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
        <AmountNotice form={form} approvedAmount={approvedAmount} />
        <PdfField
          control={control}
          onOpen={() => openPdf('view', form.getValues())}
        />
      </FormLayout>
      <DocumentProgressOverlay progress={progress} />
    </>
  );
}

/** The form edits a failed write however it was opened, because a new write would be blocked by it or duplicate it. */
function findFailedWrite(
  writes: PendingWrite[],
  { saleId, invoice }: InvoiceTarget,
): PendingWrite | undefined {
  return writes
    .filter(write => write.failure && write.partitionKey === saleId)
    .find(write =>
      invoice
        ? write.entityId === invoice.id
        : write.operation.type === 'createInvoice',
    );
}
