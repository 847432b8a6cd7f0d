import fs from 'node:fs/promises';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { z } from 'zod';

import { nameSchema } from '@kulis/domain';
import { setUpTemporaryDirectory } from '@kulis/dev/testing/imports/temporaryDirectory';
import { writeWorkbook } from '@kulis/dev/testing/imports/workbookFiles';

import { parseImportFile } from './importer';

const directory = setUpTemporaryDirectory();

const ITEM_IMPORTER = {
  headings: { name: ['Ürün Adı', 'Item'], note: ['Açıklama', 'Remark'] },
  nameField: 'name',
  convertCells: values => values,
  schema: z.object({ name: nameSchema, note: z.unknown().optional() }),
};

async function parseSheets(rowsBySheetName, sheetName) {
  const filePath = await writeWorkbook(directory, rowsBySheetName);
  const { rows } = await parseImportFile(ITEM_IMPORTER, filePath, sheetName);
  return rows.map(row => row.input);
}

function parseRows(rows) {
  return parseSheets({ Liste: rows });
}

async function parseContent(content) {
  const filePath = path.join(directory, 'list.xlsx');
  await fs.writeFile(filePath, content);
  return parseImportFile(ITEM_IMPORTER, filePath);
}

test.each([
  'ÜRÜN ADI',
  ' urun_adi ',
  'Ürün\nAdı:',
  'Ürün Adı *',
  'Ürün Adı (zorunlu)',
  'Ürün Adı / Item',
])('the heading %j is recognised', async heading => {
  expect(await parseRows([[heading], ['Lamba']])).toEqual([{ name: 'Lamba' }]);
});

test('titles, empty rows and unknown columns are left out', async () => {
  const inputs = await parseRows([
    ['Item'],
    ['Ocak 2027'],
    [],
    [null, 'Sıra', 'Remark', 'Item'],
    [null, 1, 'Pirinç', 'Lamba'],
    [],
    [null, 2],
  ]);

  expect(inputs).toEqual([{ name: 'Lamba', note: 'Pirinç' }]);
});

test('a further table on a sheet is read by its own headings', async () => {
  const inputs = await parseRows([
    ['Item', 'Remark'],
    ['Lamba'],
    ['Remark', 'Item'],
    ['Mavi', 'Vazo'],
  ]);

  expect(inputs).toEqual([{ name: 'Lamba' }, { name: 'Vazo', note: 'Mavi' }]);
});

test.each(['TOPLAM', 'Genel Toplam:', 'Toplam: 1 ürün', 'Not: eski liste'])(
  'the footer %j is not a record',
  async footer => {
    expect(await parseRows([['Item'], ['Toplam Film'], [footer]])).toEqual([
      { name: 'Toplam Film' },
    ]);
  },
);

test('a note beside a record does not make it a footnote', async () => {
  const inputs = await parseRows([
    [null, 'Item'],
    ['Not: kırık', 'Vazo'],
  ]);

  expect(inputs).toEqual([{ name: 'Vazo' }]);
});

test("a field's second column is the fallback for a blank first one", async () => {
  const inputs = await parseRows([
    ['Item', 'Remark', 'Açıklama'],
    ['Lamba', 'Brass', 'Pirinç'],
    ['Vazo', 'Blue', '-'],
  ]);

  expect(inputs.map(input => input.note)).toEqual(['Pirinç', 'Blue']);
});

test.each([
  ['a formula', { formula: '"Lam"&"ba"', result: 'Lamba' }],
  [
    'rich text',
    { richText: [{ text: 'Lam', font: { bold: true } }, { text: 'ba' }] },
  ],
  ['a hyperlink', { text: 'Lamba', hyperlink: 'https://example.com' }],
])('%s gives its text', async (_label, cell) => {
  expect(await parseRows([['Item'], [cell]])).toEqual([{ name: 'Lamba' }]);
});

describe('a workbook with several sheets', () => {
  const sheets = {
    Kapak: [['Fiyat listesi']],
    Eski: [['Item'], ['Lamba']],
    Yeni: [['Item'], ['Vazo']],
  };

  test('gives the rows of each sheet that has a table', async () => {
    expect(await parseSheets(sheets)).toEqual([
      { name: 'Lamba' },
      { name: 'Vazo' },
    ]);
  });

  test('gives only the rows of a named sheet', async () => {
    expect(await parseSheets(sheets, 'YENİ')).toEqual([{ name: 'Vazo' }]);
  });

  test('lists them for an unknown sheet name', async () => {
    await expect(parseSheets(sheets, '2027')).rejects.toThrow(
      'Its sheets are "Kapak", "Eski", "Yeni".',
    );
  });
});

test('each invalid row is reported by the number that the spreadsheet shows', async () => {
  const parsing = parseRows([
    [],
    ['Item', 'Remark'],
    [null, 'Pirinç'],
    [],
    ['Vazo', new Date('2027-01-05')],
  ]);

  await expect(parsing).rejects.toThrow(
    'Sheet "Liste", row 3: name is required\nSheet "Liste", row 5: Remark holds a date',
  );
});

test('a workbook without a name column lists the accepted headings', async () => {
  await expect(parseRows([['Lamba', 'Pirinç']])).rejects.toThrow(
    'above the names: Ürün Adı, Item.',
  );
});

test('a table without rows is rejected', async () => {
  await expect(parseRows([['Item']])).rejects.toThrow(
    'has 0 rows below its headings',
  );
});

test.each([
  ['an empty file', ''],
  ['CSV', 'Item;Remark\nLamba;Pirinç\n'],
  ['.xls or a protected workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['.ods', zipSync({ 'content.xml': strToU8('<office:document-content/>') })],
])('%s gets advice on how to save it', async (_label, content) => {
  await expect(parseContent(content)).rejects.toThrow(
    'save it as "Excel Workbook (.xlsx)" without a password',
  );
});

test('an oversized file is rejected with the limit', async () => {
  const filePath = await writeWorkbook(directory, { Liste: [] });
  await fs.truncate(filePath, 51 * 1024 * 1024);

  await expect(parseImportFile(ITEM_IMPORTER, filePath)).rejects.toThrow(
    'is larger than 50 MB',
  );
});
