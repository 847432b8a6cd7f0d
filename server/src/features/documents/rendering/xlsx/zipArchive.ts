import { constants, crc32, deflateRawSync } from 'node:zlib';

import { Zip, type ZipInputFile } from 'fflate';

const DEFLATE_METHOD = 8;
/** With a constant time, an unchanged document has the same bytes and its file is reused. */
const ENTRY_TIME = '2000-01-01T00:00:00';

/** zlib compresses and checksums the files, which takes fflate several times as long. */
export function writeZipArchive(
  files: [filePath: string, content: Uint8Array][],
): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const [filename, content] of files) {
    const entry: ZipInputFile = {
      filename,
      mtime: ENTRY_TIME,
      size: content.length,
      crc: crc32(content),
      compression: DEFLATE_METHOD,
    };
    // Compressing JPEGs would take most of the rendering time and save almost nothing.
    const level = filename.endsWith('.jpeg')
      ? constants.Z_NO_COMPRESSION
      : constants.Z_BEST_SPEED;
    zip.add(entry);
    entry.ondata?.(null, deflateRawSync(content, { level }), true);
  }
  zip.end();
  return concatenateChunks(chunks);
}

/** Buffer.concat can return shared memory, which the worker could not transfer. */
function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
