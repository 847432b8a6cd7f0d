import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@kulis/app/src/theme';

/** The status row, the name, three suggestions and the amounts at the default text size. */
const CONTENT_HEIGHT = 340;
/** The viewfinder's header and shutter. */
const MIN_VIEWFINDER_HEIGHT = 210;

/** The area below the viewfinder. Its height does not depend on its content, so the shutter never moves. */
export function NamingPanel({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const height = Math.min(
    CONTENT_HEIGHT * Math.max(window.fontScale, 1) + bottom,
    window.height - top - MIN_VIEWFINDER_HEIGHT,
  );
  return (
    <View
      style={[
        styles.panel,
        { height, paddingBottom: bottom, backgroundColor: colors.card },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
});
