import {
  exportSaleDocument,
  readPdfPages,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function exportQuote(saleOptions = {}, language = 'en') {
  const sale = await createTestSale(server, saleOptions);
  return exportSaleDocument(
    server,
    sale.id,
    `quote?format=pdf&language=${language}`,
  );
}

function saveProfile(profile) {
  return server.managerClient
    .patch('/company-profile')
    .send(profile)
    .expect(200);
}

function buildLines(itemNames) {
  return itemNames.map(itemName => ({
    itemName,
    quantity: 3,
    unitPrice: '19.99',
  }));
}

test('a quote lists every line and the total', async () => {
  const text = await readPdfText(await exportQuote());

  expect(text).toContain(
    '1 Velvet cape 2 ₺150.50 ₺301.00 2 Oil lamp 1 ₺99.99 ₺99.99 Total ₺400.99',
  );
});

test('a quote names the firm, the project and the delivery details', async () => {
  const pdf = await exportQuote({
    contactName: 'Art director',
    deliveryAddress: 'Studio 3',
    returnDueDate: '2027-02-14',
  });

  expect(await readPdfText(pdf)).toContain(
    'Customer Işık Film Project Winter Tale Contact: Art director Delivery 1 Feb 2027 Studio 3 Return due: 14 Feb 2027',
  );
});

test('a quote exported at 00:30 in Istanbul is dated and valid from that day', async () => {
  await saveProfile({ quoteValidityDays: 15 });
  await setServerTime(server, '2027-01-31T21:30:00Z');

  const text = await readPdfText(await exportQuote());

  expect(text).toContain(
    'Sale no. #1 Date 1 Feb 2027 Valid until 16 Feb 2027 Revision 1',
  );
});

test('a quote carries the company profile', async () => {
  await saveProfile({
    legalName: 'Perde Ltd.',
    address: 'Maslak',
    phone: '0212 555 01 02',
    taxOffice: 'Sarıyer',
    taxNo: '0123456789',
    iban: 'TR330006100519786457841326',
    terms: 'Transport is not included.',
  });

  const text = await readPdfText(await exportQuote());

  expect(text).toContain(
    'Perde Ltd. Maslak Phone: 0212 555 01 02 Tax office: Sarıyer Tax no.: 0123456789',
  );
  expect(text).toContain(
    'IBAN TR33 0006 1005 1978 6457 8413 26 Perde Ltd. Terms Transport is not included.',
  );
});

test.each([
  [
    '20',
    'en',
    'Total (excl. VAT) ₺400.99 VAT (20%) ₺80.20 Grand total ₺481.19',
  ],
  [
    '7.5',
    'tr',
    'Toplam (KDV hariç) ₺400,99 KDV (%7,5) ₺30,07 Genel toplam ₺431,06',
  ],
])(
  'a VAT rate of %s adds the VAT and the grand total in %s',
  async (vatRate, language, expectedText) => {
    await saveProfile({ vatRate });

    const text = await readPdfText(await exportQuote({}, language));

    expect(text).toContain(expectedText);
  },
);

test('Turkish letters are drawn in the regular and the bold font', async () => {
  const name = 'Şamdan İğne ığüşöç ĞÜŞÖÇ';

  const pdf = await exportQuote({
    projectName: name,
    lines: buildLines([name]),
  });

  const text = await readPdfText(pdf);
  expect(text).toContain('Project Şamdan İğne ığüşöç ĞÜŞÖÇ');
  expect(text).toContain('1 Şamdan İğne ığüşöç ĞÜŞÖÇ 3 ₺19.99 ₺59.97');
});

test('item names that look like formulas or markup are printed as typed', async () => {
  const pdf = await exportQuote({
    lines: buildLines(['=1+1', '+90 212', '@x', '<b>']),
  });

  expect(await readPdfText(pdf)).toMatch(
    /1 =1\+1 .* 2 \+90 212 .* 3 @x .* 4 <b> /,
  );
});

describe('60 lines with 120-character names, one without spaces', () => {
  const longName = `Start ${'velvet '.repeat(15)}cloak End`;
  const lines = buildLines([
    `Start${'W'.repeat(112)}End`,
    ...Array(59).fill(longName),
  ]);

  test('every row is whole and has its prices on the page', async () => {
    const pages = await readPdfPages(await exportQuote({ lines }));

    const rows = pages.flatMap(page =>
      page.match(/Start[^₺]+End 3 ₺19\.99 ₺59\.97/g),
    );
    expect(rows).toHaveLength(60);
  });

  test('every page has the table header and its page number', async () => {
    const pages = await readPdfPages(await exportQuote({ lines }));

    expect(pages).toEqual(
      [1, 2, 3, 4].map(pageNumber =>
        expect.stringMatching(
          `# Item Qty Unit price Amount .* Page ${pageNumber} / 4`,
        ),
      ),
    );
  });

  test('the total is printed once', async () => {
    const text = await readPdfText(await exportQuote({ lines }));

    expect(text.match(/Total \S+/g)).toEqual(['Total ₺3,598.20']);
  });
});

test('the total shares its page with the last line, wherever the page ends', async () => {
  for (let lineCount = 22; lineCount <= 29; lineCount++) {
    const pdf = await exportQuote({
      lines: buildLines(Array(lineCount).fill('Hat')),
    });

    expect((await readPdfPages(pdf)).at(-1)).toContain(
      `${lineCount} Hat 3 ₺19.99 ₺59.97 Total`,
    );
  }
});

test('terms that are longer than a page are printed in full', async () => {
  await saveProfile({ terms: 'Clause\n'.repeat(150) });

  const text = await readPdfText(await exportQuote());

  expect(text.match(/Clause/g)).toHaveLength(150);
});

test("an earlier document's accented letters do not affect the text of the next", async () => {
  await exportQuote({ lines: buildLines(['ĞÜŽîíј']) });

  const pdf = await exportQuote({ lines: buildLines(['GUZ ıj fincan']) });

  expect(await readPdfText(pdf)).toContain('1 GUZ ıj fincan 3');
});

test('direction marks and line separators of a pasted address are not printed', async () => {
  const pdf = await exportQuote({
    deliveryAddress: 'Studio 3\u2028\u202a0212 555\u202c Beykoz',
  });

  expect(await readPdfText(pdf)).toContain('Studio 3 0212 555 Beykoz');
});
