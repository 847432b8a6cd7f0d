import { useTranslation } from 'react-i18next';

import {
  type FollowUpKind,
  formatVatRate,
  type RecordValue,
  type RecordValues,
  type ReferenceData,
  type SaleStatus,
} from '@kulis/domain';

import { QUERY_ROOTS } from '../api/queryKeys';
import { recordFieldStrings } from '../i18n/recordFieldStrings';
import { useFormatters, useLanguage } from '../i18n/useFormatters';
import { useUserServices } from '../services/contexts';

type LabelledField = keyof typeof recordFieldStrings.en.labels;

interface FieldText {
  formatValue(field: LabelledField, value: RecordValue): string;
  /** Returns one line per field, such as "Quantity: 9". Fields without a label are left out. */
  describeValues(values: RecordValues): string;
}

/** Presents the fields of any record, for the history and for rejected writes. */
export function useFieldText(): FieldText {
  const { t } = useTranslation(['recordFields', 'sales']);
  const { formatMoney, formatDate } = useFormatters();
  const language = useLanguage();
  const { queryClient } = useUserServices();

  function findReferenceName(recordId: string): string {
    const {
      firms = [],
      warehouses = [],
      archivedFirms = [],
      archivedWarehouses = [],
    } = queryClient.getQueryData<ReferenceData>([QUERY_ROOTS.referenceData]) ??
    {};
    return (
      [...firms, ...warehouses, ...archivedFirms, ...archivedWarehouses].find(
        ({ id }) => id === recordId,
      )?.name ?? t('newValue')
    );
  }

  function formatValue(field: LabelledField, value: RecordValue): string {
    if (value === null) {
      return t('empty');
    }
    const text = String(value);
    switch (field) {
      case 'quoteTotal':
      case 'offeredAmount':
      case 'approvedAmount':
      case 'depositAmount':
      case 'unitPrice':
      case 'replacementValue':
      case 'amount':
      case 'unpaidAmount':
        return formatMoney(text);
      case 'vatRate':
        return formatVatRate(text, language);
      case 'deliveryDate':
      case 'returnDueDate':
      case 'depositReturnedDate':
      case 'invoiceDate':
      case 'dueDate':
      case 'date':
        return formatDate(text);
      case 'status':
        return t(`sales:status.${text as SaleStatus}`);
      case 'followUpKind':
        return t(`sales:followUpKind.${text as FollowUpKind}`);
      case 'saleNumber':
        return `#${text}`;
      case 'firmId':
      case 'warehouseId':
        return findReferenceName(text);
      case 'photoKey':
      case 'pdfKey':
      case 'logoKey':
        return t('newValue');
      case 'contentChecksum':
        return t('changed');
      case 'isQuoteSent':
        return t(value ? 'yes' : 'no');
      case 'isService':
      case 'isRetired':
        return t(text === 'true' ? 'yes' : 'no');
      case 'wasDispatched':
        return t(text === 'true' ? 'dispatched' : 'notDispatched');
      default:
        return text;
    }
  }

  function describeValues(values: RecordValues): string {
    return Object.keys(values)
      .filter(isLabelledField)
      .map(
        field =>
          `${t(`labels.${field}`)}: ${formatValue(field, values[field])}`,
      )
      .join('\n');
  }

  return { formatValue, describeValues };
}

function isLabelledField(field: string): field is LabelledField {
  return field in recordFieldStrings.en.labels;
}
