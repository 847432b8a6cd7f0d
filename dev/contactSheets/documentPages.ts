import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import type { Tile } from './sheet';

const PAGE_SIZE_PX = 840;
const PROGRAMS = [
  { command: 'pdfinfo', versionFlag: '-v', product: 'Poppler' },
  { command: 'pdftoppm', versionFlag: '-v', product: 'Poppler' },
  { command: 'soffice', versionFlag: '--version', product: 'LibreOffice' },
];

const runProgram = promisify(execFile);

export async function assertProgramsExist(): Promise<void> {
  for (const { command, versionFlag, product } of PROGRAMS) {
    await runProgram(command, [versionFlag]).catch(cause => {
      throw new Error(
        `The document sheets need ${command} on PATH. Install ${product}, or pass the name filter "screen".`,
        { cause },
      );
    });
  }
}

/** Renders the first, second and last pages of a PDF or xlsx file. */
export async function renderPages(
  document: { label: string; format: 'pdf' | 'xlsx'; content: Buffer },
  workDirectory: string,
): Promise<Tile[]> {
  const basePath = path.join(workDirectory, 'document');
  await writeFile(`${basePath}.${document.format}`, document.content);
  if (document.format === 'xlsx') {
    // With the default profile, a running LibreOffice would take over the conversion.
    const profileFlag = `-env:UserInstallation=${pathToFileURL(basePath)}`;
    await runProgram('soffice', [
      profileFlag,
      '--convert-to',
      'pdf',
      '--outdir',
      workDirectory,
      `${basePath}.xlsx`,
    ]);
  }
  const { stdout } = await runProgram('pdfinfo', [`${basePath}.pdf`]);
  const pageCount = Number(stdout.match(/^Pages: +(\d+)$/m)![1]);

  const tiles: Tile[] = [];
  for (const pageNumber of new Set([1, Math.min(2, pageCount), pageCount])) {
    const flags = `-jpeg -singlefile -f ${pageNumber} -scale-to ${PAGE_SIZE_PX}`;
    await runProgram('pdftoppm', [
      ...flags.split(' '),
      `${basePath}.pdf`,
      basePath,
    ]);
    tiles.push({
      label: `${document.label} · page ${pageNumber} of ${pageCount}`,
      image: await readFile(`${basePath}.jpg`),
    });
  }
  return tiles;
}
