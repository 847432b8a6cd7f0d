import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const APP_DIRECTORY = path.dirname(__dirname);
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Kulis/Images.xcassets';

const LOGO_SIZE = 1024;
const CORNER_RADIUS_RATIO = 0.225;
const LAUNCH_LOGO_POINTS = 112;
/** Keeps the mark inside the 66 dp circle that every mask of a 108 dp adaptive icon shows. */
const ADAPTIVE_ICON_SCALE = 0.66;
/** Android 7 has no adaptive icons. */
const LEGACY_ICON_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const LOGO_PATTERN =
  /<rect [^>]*fill="([^"]+)"\/>\s*<path fill="([^"]+)" d="([^"]+)"/;

interface LogoShape {
  backgroundColor: string;
  markColor: string;
  pathData: string;
}

const logoSvg = readFileSync(path.join(APP_DIRECTORY, 'assets/logo.svg'));

function writeAsset(relativePath: string, content: Buffer | string): void {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`Wrote ${relativePath}`);
}

function renderRoundedLogo(size: number): Promise<Buffer> {
  const maskSvg = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * CORNER_RADIUS_RATIO}"/></svg>`;
  return sharp(logoSvg)
    .resize(size)
    .composite([{ input: Buffer.from(maskSvg), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

function parseLogo(): LogoShape {
  const match = LOGO_PATTERN.exec(logoSvg.toString());
  if (!match) {
    throw new Error(
      'logo.svg must consist of one <rect fill> and one <path fill d> element',
    );
  }
  const [, backgroundColor, markColor, pathData] = match;
  return {
    backgroundColor,
    markColor,
    pathData: pathData.trim().replace(/\s+/g, ' '),
  };
}

function createLogoJson({
  backgroundColor,
  markColor,
  pathData,
}: LogoShape): string {
  const logo = {
    viewBox: `0 0 ${LOGO_SIZE} ${LOGO_SIZE}`,
    launchSize: LAUNCH_LOGO_POINTS,
    background: {
      width: LOGO_SIZE,
      height: LOGO_SIZE,
      rx: LOGO_SIZE * CORNER_RADIUS_RATIO,
      fill: backgroundColor,
    },
    mark: { d: pathData, fill: markColor },
  };
  return `${JSON.stringify(logo, null, 2)}\n`;
}

function createForegroundDrawable({ markColor, pathData }: LogoShape): string {
  return `<!-- Generated from assets/logo.svg by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${LOGO_SIZE}"
    android:viewportHeight="${LOGO_SIZE}">
    <group
        android:pivotX="${LOGO_SIZE / 2}"
        android:pivotY="${LOGO_SIZE / 2}"
        android:scaleX="${ADAPTIVE_ICON_SCALE}"
        android:scaleY="${ADAPTIVE_ICON_SCALE}">
        <path
            android:fillColor="${markColor}"
            android:pathData="${pathData}" />
    </group>
</vector>
`;
}

async function generateIcons(): Promise<void> {
  const logoShape = parseLogo();
  writeAsset('src/components/logo.generated.json', createLogoJson(logoShape));
  // App Store Connect rejects an icon with an alpha channel.
  writeAsset(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    await sharp(logoSvg).resize(LOGO_SIZE).removeAlpha().png().toBuffer(),
  );
  for (const scale of [2, 3]) {
    writeAsset(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      await renderRoundedLogo(LAUNCH_LOGO_POINTS * scale),
    );
  }
  writeAsset(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
    createForegroundDrawable(logoShape),
  );
  for (const [density, size] of Object.entries(LEGACY_ICON_PIXELS)) {
    writeAsset(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      await renderRoundedLogo(size),
    );
  }
}

void generateIcons();
