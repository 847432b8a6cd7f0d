import type { ComponentProps, ReactElement } from 'react';

import { useColors } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'value' | 'children'
> {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A row of a tick list. */
export function CheckboxRow({
  isChecked,
  onChange,
  ...rowProps
}: CheckboxRowProps): ReactElement {
  const colors = useColors();
  const checkbox = isChecked ? (
    <Icon name="check-circle" color={colors.accent} />
  ) : (
    <Icon name="circle-outline" />
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow {...rowProps} leading={checkbox} />
    </Touchable>
  );
}
