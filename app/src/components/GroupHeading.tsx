import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE, SPACING } from '../theme';
import type { ItemGroup } from './GroupedList';
import { Icon } from './Icon';
import { SectionHeading } from './ListSection';
import { Touchable } from './Touchable';

export function GroupHeading({
  group,
}: {
  group: ItemGroup<unknown>;
}): ReactElement {
  const { title, detail, isCollapsed, onToggle } = group;
  const heading = <SectionHeading title={title} detail={detail} />;
  if (!onToggle) {
    return heading;
  }
  return (
    <Touchable
      aria-label={title}
      aria-expanded={!isCollapsed}
      style={styles.toggle}
      onPress={() => onToggle()}
    >
      {heading}
      <View style={styles.chevron}>
        <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
  },
  chevron: { marginRight: SPACING.xl, marginBottom: SPACING.sm },
});
