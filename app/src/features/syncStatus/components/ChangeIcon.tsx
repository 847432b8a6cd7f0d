import { useWindowDimensions } from 'react-native';
import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from '@kulis/app/src/components';
import { MAX_CONTROL_FONT_SCALE } from '@kulis/app/src/theme';

export const THUMBNAIL_SIZE = 44;

/** Omitted with large text, whose words would break between it and the Discard button. */
export function ChangeIcon(
  props: ComponentProps<typeof IconTile>,
): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  return fontScale < MAX_CONTROL_FONT_SCALE ? (
    <IconTile size={THUMBNAIL_SIZE} {...props} />
  ) : null;
}
