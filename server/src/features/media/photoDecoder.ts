import sharp, { type Sharp } from 'sharp';

/** Starts a pipeline on the upright photo. A truncated file fails when its pixels are read. */
export function openPhoto(photo: string | Buffer): Sharp {
  // libvips's cache retains 300 MB for each progressive 50-megapixel JPEG, outside its own memory limit. The
  // setting is process-wide, and every worker thread that loads sharp turns it on again.
  sharp.cache(false);
  return sharp(photo, { autoOrient: true, failOn: 'truncated' });
}
