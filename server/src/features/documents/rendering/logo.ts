import sharp from 'sharp';

/** About 300 dpi at the printed size. A thumbnail would blur the logo's lettering. */
const LOGO_SIZE_PIXELS = { width: 640, height: 200 };

let cachedLogo: { path: string; content: Buffer } | undefined;

/** Returns the logo as an upright JPEG on white. Media files are immutable, so the path is a sufficient cache key. */
export async function readLogo(logoPath: string): Promise<Buffer> {
  if (cachedLogo?.path !== logoPath) {
    const content = await sharp(logoPath, {
      autoOrient: true,
      failOn: 'truncated',
    })
      .resize({ ...LOGO_SIZE_PIXELS, fit: 'inside' })
      .flatten({ background: 'white' })
      .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
      .toBuffer();
    cachedLogo = { path: logoPath, content };
  }
  return cachedLogo.content;
}
