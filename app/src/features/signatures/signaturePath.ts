import { MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_CANVAS } from '@kulis/domain';

/** In canvas units. It drops the jitter of a resting finger. */
const MIN_SEGMENT_LENGTH = 4;
const LONGEST_COMMAND_LENGTH = 'M900 540L900 540'.length;

export interface Point {
  x: number;
  y: number;
}

/** A finger that leaves the pad draws along its edge. */
export function toCanvasPoint({ x, y }: Point, padWidth: number): Point {
  const { width, height } = SIGNATURE_CANVAS;
  const convert = (value: number, maxValue: number): number =>
    Math.min(Math.max(Math.round((value * width) / padWidth), 0), maxValue);
  return { x: convert(x, width), y: convert(y, height) };
}

export function isPathFull(path: string): boolean {
  return path.length + LONGEST_COMMAND_LENGTH > MAX_SIGNATURE_PATH_LENGTH;
}

/** Starts with a segment of no length, so that a tap leaves a dot. */
export function startStroke(path: string, { x, y }: Point): string {
  return isPathFull(path) ? path : `${path}M${x} ${y}L${x} ${y}`;
}

export function extendStroke(path: string, point: Point): string {
  // A second finger has pressed Clear during the stroke.
  if (!path) {
    return startStroke(path, point);
  }
  const [lastX, lastY] = path.slice(path.lastIndexOf('L') + 1).split(' ');
  const length = Math.hypot(point.x - Number(lastX), point.y - Number(lastY));
  return isPathFull(path) || length < MIN_SEGMENT_LENGTH
    ? path
    : `${path}L${point.x} ${point.y}`;
}
