import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import { ListRow, ListSection } from '@kulis/app/src/components';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { FormLayout, useWriteForm } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useFailedOperation } from '@kulis/app/src/sync/useFailedOperation';

import { useLineDeletion } from '../hooks/useLineDeletion';
import { createLineFormSchema, getLineValues } from '../lineForm';
import { buildLineUpdate, getLineFormDraftKey } from '../lineWrites';
import { LineFormFields } from './LineFormFields';
import { QuoteSentNotice } from './LineNotices';

interface EditLineFormProps {
  sale: LocalSale;
  line: SaleLine;
  failedWriteId: string | undefined;
}

export function EditLineForm({
  sale,
  line,
  failedWriteId,
}: EditLineFormProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const deleteLine = useLineDeletion();
  const failedOperation = useFailedOperation<'updateSaleLine'>(failedWriteId);
  const [isDeleted, setIsDeleted] = useState(false);
  const { form, layoutState } = useWriteForm({
    draftKey: getLineFormDraftKey(sale.id, line.id),
    failedWriteId,
    schema: createLineFormSchema(language),
    initialValues: getLineValues(
      { ...line, ...failedOperation?.body },
      language,
    ),
    buildWrite: fields => buildLineUpdate(line, fields),
  });

  // Navigation waits for the render in which FormLayout stops guarding the screen.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  async function deleteAndClose(): Promise<void> {
    if (await deleteLine(line)) {
      layoutState.onDiscard?.();
      setIsDeleted(true);
    }
  }

  return (
    <FormLayout
      title={t('editLine')}
      {...layoutState}
      hasUnsavedChanges={layoutState.hasUnsavedChanges && !isDeleted}
    >
      <QuoteSentNotice sale={sale} />
      <LineFormFields sale={sale} form={form} />
      <ListSection>
        <ListRow
          titleColor="danger"
          title={t('deleteLine')}
          onPress={deleteAndClose}
        />
      </ListSection>
    </FormLayout>
  );
}
