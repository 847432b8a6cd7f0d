import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { FirmReference } from '@kulis/domain';
import { Icon, Text, Touchable } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import { MIN_TARGET_SIZE, SPACING, useColors } from '@kulis/app/src/theme';

/** A firm's name in a heading. For a manager it opens the firm, once the server has it. */
export function FirmLink({ firmId, firmName }: FirmReference): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { isManager } = useCurrentUser();
  if (!isManager || firmId === null) {
    return <Text color="secondaryText">{firmName}</Text>;
  }
  return (
    <Touchable
      aria-label={firmName}
      style={styles.link}
      onPress={() => navigation.navigate('FirmDetail', { firmId })}
    >
      <Text color="accent" style={styles.name}>
        {firmName}
      </Text>
      <Icon name="chevron-right" color={colors.accent} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    // The touch target overlaps the text around it, so the heading keeps its height.
    paddingVertical: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  name: { flexShrink: 1 },
});
