import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { NamedReference } from '@kulis/domain';

import {
  ListRow,
  ListSection,
  PickerSheet,
  ScrollContent,
} from '../components';
import type { FieldProps } from './FieldFrame';
import { PickerRow } from './PickerRow';

/** Chooses the id of one of a few options. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FieldProps<Values, Output> & { options: NamedReference[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(optionId: string): void {
    field.onChange(optionId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerRow
        ref={field.ref}
        label={label}
        valueText={options.find(option => option.id === field.value)?.name}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet title={label} onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <ListSection>
              {options.map(option => (
                <ListRow
                  key={option.id}
                  title={option.name}
                  isSelected={option.id === field.value}
                  onPress={() => selectOption(option.id)}
                />
              ))}
            </ListSection>
          </ScrollContent>
        </PickerSheet>
      )}
    </>
  );
}
