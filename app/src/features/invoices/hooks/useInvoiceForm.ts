import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { addDays, hasSameInvoiceNumber } from '@kulis/domain';
import { useVatRate } from '@kulis/app/src/features/directory/hooks/useVatRate';
import type { InvoiceOperation } from '@kulis/app/src/features/sales/operations';
import { type FormLayoutState, useWriteForm } from '@kulis/app/src/forms';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { NewWrite, PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { formatProjectNames } from '../coveredSales';
import {
  buildInvoiceOperation,
  createInvoiceFormSchema,
  getInvoiceValues,
  type InvoiceFormOutput,
  type InvoiceFormValues,
  type InvoiceTarget,
  listSelectedSales,
} from '../invoiceForm';
import { useInvoiceConfirmation } from './useInvoiceConfirmation';
import { useInvoices } from './useInvoiceLists';
import { usePaymentTermDays } from './usePaymentTermDays';

export type InvoiceForm = UseFormReturn<
  InvoiceFormValues,
  unknown,
  InvoiceFormOutput
>;

export interface InvoiceFormOptions {
  target: InvoiceTarget;
  draftKey: string;
  failedCreation: PendingWrite<InvoiceOperation> | undefined;
}

export function useInvoiceForm({
  target,
  draftKey,
  failedCreation,
}: InvoiceFormOptions): {
  form: InvoiceForm;
  layoutState: FormLayoutState;
  submitDeletion(write: NewWrite): Promise<void>;
} {
  const { invoice } = target;
  const language = useLanguage();
  const today = useToday();
  const companyVatRate = useVatRate();
  const paymentTermDays = usePaymentTermDays() ?? null;
  const failedCorrection = useFailedWrite(invoice?.id, ['updateInvoice']);
  const failedWrite = failedCreation ?? failedCorrection;
  const otherInvoices = useInvoices().invoices.filter(
    other =>
      // The server may not have the number of an invoice whose write failed.
      other.syncState !== 'failed' &&
      other.id !== invoice?.id &&
      // Stored invoices whose keys collided in a migration may keep their number.
      !(invoice && hasSameInvoiceNumber(other, invoice)),
  );
  // Until it is edited, the due date follows its initial value, and so the invoice date.
  const [termStartDate, setTermStartDate] = useState(today);
  const dueDate =
    paymentTermDays === null ? null : addDays(termStartDate, paymentTermDays);
  const [{ vatRate = companyVatRate }] = target.baseSales;

  const { form, layoutState, submitDeletion } = useWriteForm({
    draftKey,
    failedWrite,
    baseRecord: invoice,
    defaultDateField: invoice ? undefined : 'invoiceDate',
    schema: createInvoiceFormSchema(language, otherInvoices),
    confirmSave: useInvoiceConfirmation(target),
    initialValues: getInvoiceValues(
      target,
      failedWrite?.operation,
      { invoiceDate: today, dueDate, vatRate },
      language,
    ),
    buildWrite(values, pickChanges) {
      const operation = buildInvoiceOperation(
        target,
        values,
        failedWrite?.operation,
        pickChanges,
      );
      const subject = formatProjectNames(listSelectedSales(target, values));
      return operation && { operation, subject };
    },
  });
  const invoiceDate = useWatch({ control: form.control, name: 'invoiceDate' });
  if (invoiceDate !== termStartDate) {
    setTermStartDate(invoiceDate);
  }
  return { form, layoutState, submitDeletion };
}
