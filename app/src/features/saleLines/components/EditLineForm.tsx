import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSaleLine, type SaleLine } from '@kulis/domain';
import { ListRow, ListSection, Notice } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { LineFormWrite } from '@kulis/app/src/features/sales/pendingLines';
import { getLineFormDraftKey } from '@kulis/app/src/features/sales/saleDrafts';
import { useWriteForm } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { WriteFailure } from '@kulis/app/src/sync/pendingWrite';

import { useLineDeletionConfirmation } from '../hooks/useLineDeletionConfirmation';
import { createLineFormSchema, getLineValues } from '../lineForm';
import {
  buildLineAddition,
  buildLineDeletion,
  buildLineUpdate,
} from '../lineWrites';
import { LineFormFields } from './LineFormFields';
import { LineFormLayout } from './LineFormLayout';
import { QuoteSentNotice } from './LineNotices';

interface EditLineFormProps {
  sale: LocalSale;
  line: SaleLine;
  /** False for a line that a colleague has deleted. Save adds it again. */
  isListed: boolean;
  failedWrite: LineFormWrite | undefined;
}

export function EditLineForm({
  sale,
  line,
  isListed,
  failedWrite,
}: EditLineFormProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const language = useLanguage();
  const confirmDeletion = useLineDeletionConfirmation();

  const { form, layoutState, submitDeletion } = useWriteForm({
    draftKey: getLineFormDraftKey(sale.id, line.id),
    failedWrite,
    // Adds the fields that a line cached by release 1.0.0 lacks, so that they are not sent as changes.
    baseRecord: createSaleLine(sale.id, line, line.position),
    schema: createLineFormSchema(language),
    initialValues: getLineValues(
      { ...line, ...failedWrite?.operation.body },
      language,
    ),
    buildWrite(fields, pickChanges) {
      // A charge line that is added again must still be compared with its loss.
      const { chargedSaleLineId, chargedCondition } = line;
      const linkedFields = { ...fields, chargedSaleLineId, chargedCondition };
      return isDeleted
        ? buildLineAddition(sale.id, line.id, linkedFields)
        : buildLineUpdate(line, linkedFields, pickChanges(fields));
    },
  });
  const isDeleted: boolean =
    !isListed ||
    (layoutState.saveError as WriteFailure | null)?.code === 'not_found';

  async function deleteLine(): Promise<void> {
    if (await confirmDeletion(line)) {
      await submitDeletion(buildLineDeletion(line));
    }
  }

  return (
    <LineFormLayout title={t('editLine')} {...layoutState}>
      {isDeleted && (
        <Notice
          tone="blue"
          icon="information-outline"
          message={t('deletedLine')}
        />
      )}
      <QuoteSentNotice sale={sale} />
      <LineFormFields sale={sale} saleLineId={line.id} form={form} />
      <ListSection>
        <ListRow
          titleColor="danger"
          title={t('deleteLine')}
          onPress={() => {
            void deleteLine();
          }}
        />
      </ListSection>
    </LineFormLayout>
  );
}
