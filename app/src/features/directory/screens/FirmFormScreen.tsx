import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Firm, firmFieldsSchema } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import {
  type EditedRecord,
  MissingRecordScreen,
  TextField,
  useEditedRecord,
  useWriteForm,
} from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { DirectoryFormLayout } from '../components/DirectoryFormLayout';
import { SimilarFirmsSection } from '../components/SimilarFirmsSection';
import { TaxFields } from '../components/TaxFields';
import {
  buildFirmOperation,
  DUPLICATE_NAME_ISSUE,
  isNameAvailable,
} from '../directoryForm';
import { useFirms } from '../hooks/useDirectory';
import { useReferenceData } from '../hooks/useReferenceData';
import { resolveFirmId } from '../mergedFirms';
import { listPendingFirmNames } from '../pendingDirectory';

export function FirmFormScreen({
  route,
}: ScreenProps<'FirmForm'>): ReactElement {
  const { firmId } = route.params;
  const { t } = useTranslation('directory');
  const { firms, query } = useFirms();
  const currentId = resolveFirmId(useReferenceData().referenceData, firmId);
  // A draft or a rejected edit of a merged firm continues on its target. The server redirects the old id.
  const records = firms
    .filter(firm => firm.id === currentId)
    .map(firm => ({ ...firm, id: firmId ?? firm.id }));
  const edited = useEditedRecord(records, firmId, ['createFirm', 'updateFirm']);
  return edited ? (
    <FirmForm edited={edited} firms={firms} />
  ) : (
    <MissingRecordScreen title={t('firm.edit')} listQuery={query} />
  );
}

function FirmForm({
  edited,
  firms,
}: {
  edited: EditedRecord<Firm>;
  firms: Firm[];
}): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const { referenceData } = useReferenceData();
  const pendingFirmNames = listPendingFirmNames(usePendingWrites());
  const firm = edited.initialRecord;
  const knownNames = [
    ...firms,
    ...(referenceData?.firms ?? []),
    ...pendingFirmNames.map(name => ({ name })),
  ];
  const { form, layoutState, submitDeletion } = useWriteForm({
    draftKey: `firmForm/${firm?.id ?? 'new'}`,
    failedWrite: edited.failedWrite,
    baseRecord: edited.baseRecord,
    schema: firmFieldsSchema.refine(
      ({ name }) => isNameAvailable(name, edited, knownNames),
      DUPLICATE_NAME_ISSUE,
    ),
    initialValues: {
      name: firm?.name ?? '',
      taxOffice: firm?.taxOffice ?? '',
      taxNo: firm?.taxNo ?? '',
      phone: firm?.phone ?? '',
      email: firm?.email ?? '',
      billingAddress: firm?.billingAddress ?? '',
    },
    buildWrite(fields, pickChanges) {
      const operation = buildFirmOperation(fields, edited, firms, pickChanges);
      return operation && { operation, subject: fields.name };
    },
  });
  const { control } = form;
  const typedName = useWatch({ control, name: 'name' });

  return (
    <DirectoryFormLayout
      kind="firm"
      record={firm}
      control={control}
      layoutState={layoutState}
      submitDeletion={submitDeletion}
    >
      {typedName !== edited.baseRecord?.name && (
        <SimilarFirmsSection
          typedName={typedName}
          editedFirmId={edited.id}
          firms={firms}
        />
      )}
      <TaxFields control={control} officeName="taxOffice" numberName="taxNo" />
      <ListSection title={t('contact')}>
        <TextField
          control={control}
          name="phone"
          label={t('phone')}
          placeholder={t('common:optional')}
          keyboardType="phone-pad"
        />
        <TextField
          control={control}
          name="email"
          label={t('email')}
          placeholder={t('common:optional')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="billingAddress"
          label={t('billingAddress')}
          placeholder={t('common:optional')}
          multiline
        />
      </ListSection>
    </DirectoryFormLayout>
  );
}
