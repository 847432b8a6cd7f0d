import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NamedReference } from '@kulis/domain';
import { PickerSheet } from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { resolveFirmId } from '@kulis/app/src/features/directory/mergedFirms';
import { PickerRow } from '@kulis/app/src/forms';

import type { FirmChoice, SaleFormValues } from '../saleForm';
import { FirmPicker } from './FirmPicker';

interface FirmFieldProps {
  control: Control<SaleFormValues>;
  firms: NamedReference[];
}

export function FirmField({ control, firms }: FirmFieldProps): ReactElement {
  const { t } = useTranslation(['sales', 'directory']);
  const { field, fieldState } = useController({ control, name: 'firm' });
  const [isOpen, setIsOpen] = useState(false);
  const { referenceData } = useReferenceData();
  const archivedFirms = referenceData?.archivedFirms ?? [];

  /** A draft holds the id and name that the firm had when it was chosen. */
  function getFirmLabel({ id: chosenId, name }: FirmChoice): string {
    const id = resolveFirmId(referenceData, chosenId);
    const archivedFirm = archivedFirms.find(firm =>
      id ? firm.id === id : firm.name === name,
    );
    return archivedFirm
      ? t('directory:archivedName', { name: archivedFirm.name })
      : (firms.find(firm => firm.id === id)?.name ?? name);
  }

  function selectFirm(firm: FirmChoice): void {
    field.onChange(firm);
    setIsOpen(false);
  }

  return (
    <>
      <PickerRow
        ref={field.ref}
        label={t('fields.firm')}
        valueText={getFirmLabel(field.value)}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet title={t('fields.firm')} onClose={() => setIsOpen(false)}>
          <FirmPicker
            firms={firms}
            archivedFirms={archivedFirms}
            selectedName={field.value.name}
            getLabel={getFirmLabel}
            onSelect={selectFirm}
          />
        </PickerSheet>
      )}
    </>
  );
}
