import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

// Generated from assets/logo.svg by scripts/generateIcons.ts.
import logo from './logo.generated.json';

/** size defaults to that of the logo on the native launch screen. */
export function Logo({
  size = logo.launchSize,
}: {
  size?: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={logo.viewBox} aria-hidden>
      <Rect {...logo.background} />
      <Path {...logo.mark} />
    </Svg>
  );
}
