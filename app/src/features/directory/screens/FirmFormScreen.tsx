import type { ReactElement } from 'react';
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
import { TaxFields } from '../components/TaxFields';
import {
  buildFirmOperation,
  DUPLICATE_NAME_ISSUE,
  isNameAvailable,
} from '../directoryForm';
import { useFirms } from '../hooks/useDirectory';
import { useReferenceData } from '../hooks/useReferenceData';
import { listPendingFirmNames } from '../pendingDirectory';

export function FirmFormScreen({
  route,
}: ScreenProps<'FirmForm'>): ReactElement {
  const { firmId } = route.params;
  const { t } = useTranslation('directory');
  const { firms, query } = useFirms();
  const edited = useEditedRecord(firms, firmId, ['createFirm', 'updateFirm']);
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
    },
    buildWrite(fields, pickChanges) {
      const operation = buildFirmOperation(fields, edited, firms, pickChanges);
      return operation && { operation, subject: fields.name };
    },
  });
  const { control } = form;

  return (
    <DirectoryFormLayout
      kind="firm"
      record={firm}
      control={control}
      layoutState={layoutState}
      submitDeletion={submitDeletion}
    >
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
          isLastField
        />
      </ListSection>
    </DirectoryFormLayout>
  );
}
