import fs from 'node:fs/promises';

import { unzipSync } from 'fflate';
import { Piscina } from 'piscina';
import type { Sheet } from 'read-excel-file/node';

const MAX_FILE_MB = 50;
/** About 100,000 rows of ten columns. */
const MAX_XML_MB = 50;
const MAX_READER_HEAP_MB = 512;
const BYTES_PER_MB = 1024 * 1024;

/** Returns each cell's stored value: a formula's last result, and the plain text of rich text and links. */
export async function readWorkbookFile(filePath: string): Promise<Sheet[]> {
  const stats = await fs
    .stat(filePath)
    .catch((cause: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot open ${filePath} (${cause.code}). Check the path.`,
      );
    });
  if (!stats.isFile()) {
    throw new Error(
      `${filePath} is not a file. Give the path of an .xlsx file.`,
    );
  }
  if (stats.size > MAX_FILE_MB * BYTES_PER_MB) {
    throw createSizeError(filePath, `is larger than ${MAX_FILE_MB} MB`);
  }
  const content = await fs.readFile(filePath);
  if (measureXmlBytes(filePath, content) > MAX_XML_MB * BYTES_PER_MB) {
    throw createSizeError(filePath, `holds over ${MAX_XML_MB} MB of cells`);
  }
  return parseWorkbook(filePath, content);
}

/** Reads only the ZIP directory. */
function measureXmlBytes(filePath: string, content: Buffer): number {
  let byteCount = 0;
  try {
    unzipSync(content, {
      filter({ name, originalSize }) {
        byteCount += name.endsWith('.xml') ? originalSize : 0;
        return false;
      },
    });
  } catch (cause) {
    throw createFormatError(filePath, cause);
  }
  return byteCount;
}

/** The reader allocates every cell up to the farthest value, so it runs in a thread with a bounded heap. */
async function parseWorkbook(
  filePath: string,
  content: Buffer,
): Promise<Sheet[]> {
  const reader = new Piscina<Buffer, Sheet[]>({
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: MAX_READER_HEAP_MB },
  });
  try {
    return await reader.run(content, {
      filename: require.resolve('read-excel-file/node'),
    });
  } catch (cause) {
    throw (cause as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? createSizeError(filePath, 'has values far outside its table')
      : createFormatError(filePath, cause);
  } finally {
    await reader.destroy();
  }
}

function createFormatError(filePath: string, cause: unknown): Error {
  return new Error(
    `${filePath} is not an .xlsx workbook, or it is damaged or protected by a password. ` +
      'Open it in Excel or LibreOffice, and save it as "Excel Workbook (.xlsx)" without a password.',
    { cause },
  );
}

function createSizeError(filePath: string, reason: string): Error {
  return new Error(
    `${filePath} ${reason}. Copy only the rows and columns to import into a new workbook.`,
  );
}
