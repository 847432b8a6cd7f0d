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

function createForegroundDrawable(): string {
  const match = /<path fill="([^"]+)" d="([^"]+)"/.exec(logoSvg.toString());
  if (!match) {
    throw new Error('logo.svg must draw the mark as one <path fill d> element');
  }
  const [, fillColor, pathData] = match;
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
            android:fillColor="${fillColor}"
            android:pathData="${pathData.trim().replace(/\s+/g, ' ')}" />
    </group>
</vector>
`;
}

async function generateIcons(): Promise<void> {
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
    createForegroundDrawable(),
  );
  for (const [density, size] of Object.entries(LEGACY_ICON_PIXELS)) {
    writeAsset(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      await renderRoundedLogo(size),
    );
  }
}

void generateIcons();
