import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@kulis/app/src/store/hooks';

interface SendProgressBarProps {
  remainingCount: number;
  color: string;
}

/** Shows how much has been sent of the longest queue since it mounted. The banner's text has the count. */
export function SendProgressBar({
  remainingCount,
  color,
}: SendProgressBarProps): ReactElement {
  const [totalCount, setTotalCount] = useState(remainingCount);
  if (remainingCount > totalCount) {
    setTotalCount(remainingCount);
  }
  const partialCount = useAppSelector(state =>
    Object.values(state.writeQueue.uploadProgress).reduce(
      (sum, fraction) => sum + fraction,
      0,
    ),
  );
  const sentFraction =
    (totalCount - remainingCount + partialCount) / totalCount;
  return (
    <View
      style={[
        styles.bar,
        {
          width: `${Math.min(sentFraction, 1) * 100}%`,
          backgroundColor: color,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, bottom: 0, height: 3 },
});
