import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';

import { PdfDocument } from './PdfDocument';

// PDFKit requires ES modules, which jest's module loader rejects, so Node's own loader is used.
jest.mock('pdfkit', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('pdfkit'),
);

const RED_FILL_OPERATION = '1 0 0 scn';

let pdf;
beforeEach(() => {
  pdf = new PdfDocument({ compress: false, font: '' });
});

async function countOccurrences(searchedText) {
  pdf.end();
  return (await text(pdf)).split(searchedText).length - 1;
}

test('an unchanged fill colour is written once', async () => {
  pdf.fillColor('red').fillColor('red');

  expect(await countOccurrences(RED_FILL_OPERATION)).toBe(1);
});

test('a new page gets the fill colour again', async () => {
  pdf.fillColor('red').addPage().fillColor('red');

  expect(await countOccurrences(RED_FILL_OPERATION)).toBe(2);
});

test('the fill colour is written again after a box of another colour', async () => {
  pdf.fillColor('red').rect(0, 0, 9, 9).fillAndStroke('white').fillColor('red');

  expect(await countOccurrences(RED_FILL_OPERATION)).toBe(2);
});

test('a thumbnail that is drawn twice is embedded once', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'kulis-pdf-'));
  const thumbnailPath = path.join(directory, 'thumbnail');
  await writeFile(thumbnailPath, await createPhotoBytes());

  pdf.image(pdf.openThumbnail(thumbnailPath));
  pdf.image(pdf.openThumbnail(thumbnailPath));
  await rm(directory, { recursive: true });

  expect(await countOccurrences('/Subtype /Image')).toBe(1);
});
