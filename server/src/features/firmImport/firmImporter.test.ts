import {
  createTestFirm,
  postFirmMerge,
} from '@kulis/dev/testing/directory/firmFactories';
import { setUpTemporaryDirectory } from '@kulis/dev/testing/imports/temporaryDirectory';
import { writeWorkbook } from '@kulis/dev/testing/imports/workbookFiles';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { parseImportFile, saveImportFile } from '../imports/importer';
import { FIRM_IMPORTER } from './firmImporter';

const server = setUpTestServer();
const directory = setUpTemporaryDirectory();

async function importRows(rows, headings = ['Firma', 'VKN', 'Tel']) {
  const filePath = await writeWorkbook(directory, {
    Cariler: [headings, ...rows],
  });
  const file = await parseImportFile(FIRM_IMPORTER, filePath);
  return saveImportFile(server.context.pool, FIRM_IMPORTER, file);
}

async function fetchFirms() {
  return (await server.managerClient.get('/firms')).body.items;
}

test.each([
  [['Adres', 'E-POSTA', 'Tel.', 'V.D.', 'VERGİ NO', 'ÜNVAN']],
  [
    [
      'Fatura Adresi',
      'Mail',
      'Telefon 1',
      'Vergi Dairesi',
      'VKN/TCKN',
      'Cari Adı',
    ],
  ],
  [['Billing address', 'Email', 'Phone', 'Tax office', 'Tax ID', 'Customer']],
])('every field is read under the headings %j', async headings => {
  await importRows(
    [
      [
        'Moda Cd. 5',
        'ada@example.com',
        2125550000,
        'Şişli',
        123456789,
        ' Ada  Film ',
      ],
    ],
    headings,
  );

  expect(await fetchFirms()).toMatchObject([
    {
      name: 'Ada Film',
      taxOffice: 'Şişli',
      taxNo: '0123456789',
      phone: '02125550000',
      email: 'ada@example.com',
      billingAddress: 'Moda Cd. 5',
    },
  ]);
});

test('the report gives the outcome of each row', async () => {
  await createTestFirm(server, { name: 'Ada Film' });

  const report = await importRows(
    [
      ['Işık Yapım', '0212'],
      ['ADA FİLM', '0216'],
      [],
      ['Isik Yapim A.S.', '0532'],
      ['Toplam'],
    ],
    ['Müşteri', 'Tel', 'Bakiye'],
  );

  expect(report.split('\n')).toEqual([
    'Sheet "Cariler": read "Müşteri" as name, "Tel" as phone; ignored "Bakiye"',
    'Row 2: created "Işık Yapım"',
    'Row 3: updated "Ada Film"',
    'Row 5: repeated "Işık Yapım"',
    'Row 5: warning: took "Isik Yapim A.S." to be this firm',
    'Row 5: warning: kept phone "0212" instead of "0532"',
    'Row 6: skipped "Toplam"',
    'Rows: 1 created, 1 updated, 0 unchanged, 1 repeated, 1 skipped; 1 with a warning.',
  ]);
});

test.each(['IŞIK  YAPIM', 'Isik Yapim San. ve Tic. A.S.'])(
  'the repeat %j fills the blanks of the first row',
  async name => {
    await importRows([
      ['Işık Yapım', 1234567890],
      [name, null, '0212'],
    ]);

    expect(await fetchFirms()).toMatchObject([
      { name: 'Işık Yapım', taxNo: '1234567890', phone: '0212' },
    ]);
  },
);

test.each([
  [
    'tax numbers',
    [
      ['Ada Film', 1234567890],
      ['Ada Film A.Ş.', 9876543210],
    ],
  ],
  ['company types', [['Ada Film A.Ş.'], ['Ada Film Ltd. Şti.']]],
])('similar names with different %s are two firms', async (_label, rows) => {
  await importRows(rows);

  expect(await fetchFirms()).toHaveLength(2);
});

test('a name that fits two firms is skipped and names both', async () => {
  const report = await importRows([['Ada A.Ş.'], ['Ada Ltd.'], ['Ada']]);

  expect(report).toContain(
    'Row 4: skipped "Ada"\nRow 4: warning: it can be "Ada A.Ş." or "Ada Ltd."',
  );
});

test('a second name with the same tax number is created with a warning', async () => {
  const report = await importRows([
    ['Ada Film', 1234567890],
    ['Mavi Reklam', 1234567890],
  ]);

  expect(report).toContain(
    'Row 3: created "Mavi Reklam"\nRow 3: warning: "Ada Film" has the same taxNo',
  );
});

test('a tax number that an earlier row filled in gives the same warning', async () => {
  await createTestFirm(server, { name: 'Ada Film' });

  const report = await importRows([
    ['Ada Film', 1234567890],
    ['Mavi Reklam', 1234567890],
  ]);

  expect(report).toContain('Row 3: warning: "Ada Film" has the same taxNo');
});

test('an existing firm keeps its name and values, and gains the missing ones', async () => {
  const firm = await createTestFirm(server, {
    name: 'Ada Film',
    phone: '0212',
  });

  await importRows([['ADA FİLM', 1234567890, '0532']]);

  expect(await fetchFirms()).toEqual([{ ...firm, taxNo: '1234567890' }]);
});

test('an archived firm stays archived', async () => {
  const firm = await createTestFirm(server, { name: 'Ada Film' });
  await server.managerClient
    .patch(`/firms/${firm.id}`)
    .send({ isArchived: true });

  await importRows([['Ada Film', null, '0212']]);

  expect(await fetchFirms()).toMatchObject([{ id: firm.id, isArchived: true }]);
});

test("a merged firm's row goes to its target", async () => {
  const source = await createTestFirm(server, { name: 'Gölge Medya' });
  const target = await createTestFirm(server, { name: 'Ada Film' });
  await postFirmMerge(server, source.id, target.id).expect(200);

  await importRows([['Gölge Medya', null, '0212']]);

  expect(await fetchFirms()).toEqual([{ ...target, phone: '0212' }]);
});

test('a second run changes nothing', async () => {
  const rows = [
    ['Ada Film', 1234567890],
    ['ADA FILM AS', null, '0212'],
    ['Ada Film Ltd.', 9876543210],
  ];
  await importRows(rows);
  const firms = await fetchFirms();

  await importRows(rows);

  expect(await fetchFirms()).toEqual(firms);
});

test('two imports at the same time create each firm once', async () => {
  await Promise.all([importRows([['Ada Film']]), importRows([['Ada Film']])]);

  expect(await fetchFirms()).toHaveLength(1);
});

test('a name that continues in a second column is joined', async () => {
  await importRows(
    [['ADA TELEVİZYON VE', 'FİLMCİLİK A.Ş.']],
    ['Ünvan 1', 'Ünvan 2'],
  );

  expect(await fetchFirms()).toMatchObject([
    { name: 'ADA TELEVİZYON VE FİLMCİLİK A.Ş.' },
  ]);
});

test("a bookkeeper's closing lines are not firms", async () => {
  await importRows(
    [['120.01', 'Ada Film'], ['YEKÜN'], [null, 'Hazırlayan: Muhasebe']],
    ['HESAP KODU', 'HESAP ADI'],
  );

  expect(await fetchFirms()).toMatchObject([{ name: 'Ada Film' }]);
});

test('the 0 of a formula counts as an empty cell', async () => {
  await importRows(
    [
      ['Ada Film', 0, 12345678902, 0],
      [0, 0, 0, 0],
    ],
    ['Firma', 'Vergi No', 'TC No', 'E-posta'],
  );

  expect(await fetchFirms()).toMatchObject([
    { taxNo: '12345678902', email: null },
  ]);
});
