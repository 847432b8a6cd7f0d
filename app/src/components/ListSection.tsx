import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import { Text } from './Text';

interface SectionHeadingProps {
  title?: string;
  /** Shown opposite the title, such as a count or a total. */
  detail?: string;
}

interface ListSectionProps extends SectionHeadingProps {
  footer?: string;
  children: ReactNode;
}

/** A rounded card of rows with a separator between its children. */
export function ListSection({
  title,
  detail,
  footer,
  children,
}: ListSectionProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <SectionHeading title={title} detail={detail} />
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Separator />}
              {row}
            </Fragment>
          ))}
      </View>
      {footer ? (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

export function SectionHeading({
  title,
  detail,
}: SectionHeadingProps): ReactElement {
  if (!title) {
    return <View style={styles.gap} />;
  }
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.headingText}
      >
        {title}
      </Text>
      {detail ? (
        <Text
          variant="caption"
          color="secondaryText"
          style={styles.headingText}
        >
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export function Separator(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.separator, { backgroundColor: colors.separator }]} />
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginHorizontal: 2 * SPACING.lg,
    paddingTop: 20,
    paddingBottom: SPACING.sm,
  },
  headingText: { maxWidth: '100%' },
  card: {
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SPACING.lg },
  footer: { marginHorizontal: 2 * SPACING.lg, marginTop: SPACING.sm },
});
