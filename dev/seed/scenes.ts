import { icons } from '@iconify-json/noto';

export const DRAWING_CREDIT =
  'Drawings: Noto Emoji by Google, Apache License 2.0';

const SCENE_WIDTH = 900;
const SCENE_HEIGHT = 1200;
const FLOOR_Y = 760;
const DRAWING_BOTTOM_Y = 920;

const BACKDROPS = [
  { wall: '#d9d2c5', floor: '#9c8468', panelWidth: 150, panelHeight: 800 },
  { wall: '#c3ccd0', floor: '#7f878b', panelWidth: 240, panelHeight: 120 },
  { wall: '#e6dccb', floor: '#b59a76', panelWidth: 450, panelHeight: 380 },
  { wall: '#b9c4b4', floor: '#857a6b', panelWidth: 60, panelHeight: 800 },
  { wall: '#d8c0b0', floor: '#8f8a84', panelWidth: 180, panelHeight: 76 },
];

/** Returns an SVG document of one Noto Emoji drawing in a warehouse. variant selects backdrop, size and tilt. */
export function drawScene(drawingName: string, variant: number): string {
  const drawing = icons.icons[drawingName];
  if (!drawing) {
    throw new Error(`@iconify-json/noto has no icon named ${drawingName}`);
  }
  const { wall, floor, panelWidth, panelHeight } =
    BACKDROPS[variant % BACKDROPS.length];
  const size = 600 + (variant % 3) * 40;
  const tiltDegrees = (variant % 4) * 2 - 3;
  const centerX = SCENE_WIDTH / 2;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
  <desc>${DRAWING_CREDIT}</desc>
  <pattern id="panels" width="${panelWidth}" height="${panelHeight}" patternUnits="userSpaceOnUse">
    <rect width="${panelWidth}" height="${panelHeight}" fill="${wall}" stroke="#000" stroke-opacity="0.06" stroke-width="4"/>
  </pattern>
  <radialGradient id="shadow"><stop stop-opacity="0.4"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <rect width="100%" height="100%" fill="${floor}"/>
  <rect width="100%" height="${FLOOR_Y}" fill="url(#panels)"/>
  <rect y="${FLOOR_Y - 24}" width="100%" height="24" opacity="0.18"/>
  <ellipse cx="${centerX}" cy="${DRAWING_BOTTOM_Y - 30}" rx="${size * 0.55}" ry="70" fill="url(#shadow)"/>
  <g transform="rotate(${tiltDegrees} ${centerX} ${DRAWING_BOTTOM_Y})">
    <svg x="${centerX - size / 2}" y="${DRAWING_BOTTOM_Y - size}" width="${size}" height="${size}" viewBox="0 0 ${icons.width} ${icons.height}">${drawing.body}</svg>
  </g>
</svg>`;
}
