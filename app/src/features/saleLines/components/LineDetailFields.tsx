import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import { CheckboxRow, ListRow, ListSection } from '@kulis/app/src/components';
import type { LineFields } from '@kulis/app/src/features/sales/operations';
import { MoneyField, PickerRow, TextField } from '@kulis/app/src/forms';

import type { LineFormValues } from '../lineForm';
import { GroupPicker } from './GroupPicker';

interface LineDetailFieldsProps {
  control: Control<LineFormValues, unknown, LineFields>;
  /** The sale's lines, whose groups are offered. */
  lines: SaleLine[];
}

/** The optional fields. They appear when the user asks for them or one gets a value, and then stay. */
export function LineDetailFields({
  control,
  lines,
}: LineDetailFieldsProps): ReactElement {
  const { t } = useTranslation(['saleLines', 'common']);

  const values = useWatch({
    control,
    name: ['isService', 'groupName', 'note', 'replacementValue'],
  });
  const { field: serviceField } = useController({ control, name: 'isService' });
  const replacementText = useWatch({ control, name: 'replacementValue' });
  // A service cannot be lost. Typed text stays visible, because it can be invalid.
  const hasReplacementField = !serviceField.value || replacementText !== '';
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && values.some(Boolean)) {
    setIsExpanded(true);
  }

  if (!isExpanded) {
    return (
      <ListSection>
        <ListRow
          titleColor="accent"
          title={t('moreFields')}
          onPress={() => setIsExpanded(true)}
        />
      </ListSection>
    );
  }
  return (
    <ListSection
      footer={hasReplacementField ? t('replacementValueHint') : undefined}
    >
      <GroupField control={control} lines={lines} />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('fields.note')}
        placeholder={t('notePlaceholder')}
      />
      <CheckboxRow
        title={t('fields.service')}
        subtitle={t('serviceHint')}
        isChecked={serviceField.value}
        onChange={serviceField.onChange}
      />
      {hasReplacementField && (
        <MoneyField
          isLastField
          control={control}
          name="replacementValue"
          label={t('fields.replacementValue')}
          placeholder={t('common:optional')}
        />
      )}
    </ListSection>
  );
}

function GroupField({ control, lines }: LineDetailFieldsProps): ReactElement {
  const { t } = useTranslation('saleLines');
  const { field, fieldState } = useController({ control, name: 'groupName' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerRow
        ref={field.ref}
        label={t('fields.group')}
        valueText={field.value}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isOpen && (
        <GroupPicker
          lines={lines}
          selectedName={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
