import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { groupSaleLines, type SaleLine } from '@kulis/domain';
import { Chip, ChipRow } from '@kulis/app/src/components';

import type { LineSelection } from '../hooks/useLineSelection';

/** Selects all lines, or one group, with one tap. */
export function SelectionChips({
  lines,
  selection,
}: {
  lines: SaleLine[];
  selection: LineSelection;
}): ReactElement {
  const { t } = useTranslation('saleLines');
  const choices = useMemo(() => {
    const groupChoices = groupSaleLines(lines).map(group => ({
      label: group.groupName ?? t('groups.other'),
      lines: group.lines.map(({ line }) => line),
    }));
    return [
      { label: t('selection.all'), lines },
      ...(groupChoices.length > 1 ? groupChoices : []),
    ];
  }, [lines, t]);
  return (
    <ChipRow>
      {choices.map((choice, index) => (
        <Chip
          key={index}
          label={choice.label}
          isSelected={choice.lines.every(line =>
            selection.selectedIds?.has(line.id),
          )}
          onPress={() => selection.toggleLines(choice.lines)}
        />
      ))}
    </ChipRow>
  );
}
