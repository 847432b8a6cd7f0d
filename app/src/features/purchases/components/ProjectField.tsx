import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NamedReference } from '@kulis/domain';
import { PickerSheet } from '@kulis/app/src/components';
import { PickerRow } from '@kulis/app/src/forms';

import {
  getProjectWarehouseId,
  type ProjectChoice,
  type PurchaseFormValues,
} from '../purchaseForm';
import { ProjectPicker } from './ProjectPicker';

interface ProjectFieldProps {
  control: Control<PurchaseFormValues>;
  warehouses: NamedReference[];
}

/** Sets saleId and projectName, and warehouseId while that is empty. */
export function ProjectField({
  control,
  warehouses,
}: ProjectFieldProps): ReactElement {
  const { t } = useTranslation('purchases');
  const saleId = useController({ control, name: 'saleId' });
  const projectName = useController({ control, name: 'projectName' });
  const warehouseId = useController({ control, name: 'warehouseId' });
  const [isOpen, setIsOpen] = useState(false);

  function selectProject(project: ProjectChoice): void {
    saleId.field.onChange(project.saleId);
    projectName.field.onChange(project.projectName);
    if (!warehouseId.field.value) {
      warehouseId.field.onChange(getProjectWarehouseId(project, warehouses));
    }
    setIsOpen(false);
  }

  return (
    <>
      <PickerRow
        ref={projectName.field.ref}
        label={t('form.project')}
        valueText={projectName.field.value}
        error={projectName.fieldState.error ?? saleId.fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet title={t('form.project')} onClose={() => setIsOpen(false)}>
          <ProjectPicker
            selectedProject={{
              saleId: saleId.field.value ?? null,
              projectName: projectName.field.value,
            }}
            onSelect={selectProject}
          />
        </PickerSheet>
      )}
    </>
  );
}
