// Loaded into a server process with --require. While the file FULL_DISK_MARKER exists, a write larger than the
// byte count in that file is cut short and fails with ENOSPC. Filling a real file system would need root.
const { existsSync, promises: fs } = require('node:fs');

const { writeFile } = fs;
const markerPath = process.env.FULL_DISK_MARKER;

fs.writeFile = async (filePath, content, options) => {
  const freeByteCount = existsSync(markerPath)
    ? Number(await fs.readFile(markerPath, 'utf8'))
    : Infinity;
  if (content.length <= freeByteCount) {
    return writeFile(filePath, content, options);
  }
  await writeFile(filePath, content.slice(0, freeByteCount), options);
  throw Object.assign(new Error('ENOSPC: no space left on device, write'), {
    code: 'ENOSPC',
  });
};
