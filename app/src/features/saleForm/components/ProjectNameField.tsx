import { type ReactElement, useRef } from 'react';
import { Keyboard } from 'react-native';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type NamedReference, splitSearchTerms } from '@kulis/domain';
import { Chip, ChipRow } from '@kulis/app/src/components';
import { useFirmProjects } from '@kulis/app/src/features/sales/hooks/useFirmProjects';
import type { LocalProject } from '@kulis/app/src/features/sales/localProjects';
import { TextField } from '@kulis/app/src/forms';
import { getSearchText } from '@kulis/app/src/utils/foldCache';

import {
  type FirmChoice,
  getProjectDetails,
  type SaleFormValues,
} from '../saleForm';

const MAX_SUGGESTION_COUNT = 8;

interface ProjectNameFieldProps {
  control: Control<SaleFormValues>;
  warehouses: NamedReference[];
}

/** Suggests the firm's projects. Choosing one fills in the details that are blank or came from an earlier choice. */
export function ProjectNameField({
  control,
  warehouses,
}: ProjectNameFieldProps): ReactElement {
  const { t } = useTranslation('sales');
  const firm = useWatch({ control, name: 'firm' });
  const { field, fieldState } = useController({ control, name: 'projectName' });
  const detailFields = [
    useController({ control, name: 'contactName' }).field,
    useController({ control, name: 'deliveryAddress' }).field,
    useController({ control, name: 'warehouseId' }).field,
  ];
  const filledValues = useRef<Record<string, string>>({});

  function chooseProject(project: LocalProject): void {
    const details = getProjectDetails(project, warehouses);
    field.onChange(project.projectName);
    for (const { name, value, onChange } of detailFields) {
      if (!value?.trim() || value === filledValues.current[name]) {
        filledValues.current[name] = details[name];
        onChange(details[name]);
      }
    }
    Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        control={control}
        name="projectName"
        label={t('fields.projectName')}
        autoCapitalize="words"
      />
      {firm.name !== '' && (field.value === '' || fieldState.isDirty) && (
        <ProjectSuggestions
          firm={firm}
          typedName={field.value}
          onChoose={chooseProject}
        />
      )}
    </>
  );
}

interface ProjectSuggestionsProps {
  firm: FirmChoice;
  typedName: string;
  onChoose(project: LocalProject): void;
}

function ProjectSuggestions({
  firm,
  typedName,
  onChoose,
}: ProjectSuggestionsProps): ReactElement | null {
  const { projects } = useFirmProjects({
    firmId: firm.id,
    firmName: firm.name,
  });
  const terms = splitSearchTerms(typedName);
  const suggestions = projects
    .filter(({ projectName }) =>
      terms.every(term => getSearchText(projectName).includes(term)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {suggestions.map(project => (
        <Chip
          key={project.id}
          label={project.projectName}
          onPress={() => onChoose(project)}
        />
      ))}
    </ChipRow>
  );
}
