import { View } from 'react-native';
import type { ReactElement } from 'react';

import type { RecordValues } from '@kulis/domain';
import { Text } from '@kulis/app/src/components';
import { useFieldText } from '@kulis/app/src/hooks/useFieldText';

export function ValueList({
  title,
  values,
}: {
  title: string;
  values: RecordValues;
}): ReactElement | null {
  const text = useFieldText().describeValues(values);
  return text ? (
    <View>
      <Text variant="detailStrong">{title}</Text>
      <Text selectable variant="detail">
        {text}
      </Text>
    </View>
  ) : null;
}
