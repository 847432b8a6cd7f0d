import {
  exportSaleDocument,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function readDocumentText(saleOptions, route = 'quote?format=pdf') {
  const sale = await createTestSale(server, saleOptions);
  return readPdfText(await exportSaleDocument(server, sale.id, route));
}

test.each([
  ['an emoji', 'Taç 👑 altın', 'Taç 👑 altın'],
  ['styled letters', '𝐕𝐈𝐏 koltuk', 'VIP koltuk'],
  ['a diameter sign', 'Sini ⌀60 cm', 'Sini ⌀60 cm'],
  ['extended Latin', 'Muṣḥaf', 'Muṣḥaf'],
  ['Georgian', 'ჩოხა', 'ჩოხა'],
  ['a script that no font covers', 'Vazo 花瓶', 'Vazo ??'],
])(
  'a name with %s is printed in both weights',
  async (_kind, name, expectedText) => {
    const text = await readDocumentText({
      projectName: name,
      lines: [{ itemName: name, quantity: 3, unitPrice: '10' }],
    });

    expect(text).toContain(`Project ${expectedText}`);
    expect(text).toContain(`1 ${expectedText} 3`);
  },
);

test('the bullets of pasted terms are printed', async () => {
  await server.managerClient
    .patch('/company-profile')
    .send({
      terms: '\uf0b7\tNakliye\n\uf0fc\tSigorta\n✓ Depozito\n➢ Depo → set',
    })
    .expect(200);

  expect(await readDocumentText({})).toContain(
    'Terms • Nakliye ✓ Sigorta ✓ Depozito ➢ Depo → set',
  );
});

// PDF.js derives the reading order from the positions of the glyphs.
test.each(['quote?format=pdf', 'handover-note', 'return-report'])(
  'an Arabic firm name reads from right to left in %s',
  async route => {
    const text = await readDocumentText(
      { status: 'Returned', newFirmName: 'شركة النور' },
      route,
    );

    expect(text).toContain('شركة النور');
  },
);

test('a wrapped line of numbers in an Arabic name runs from right to left', async () => {
  const numbers = Array.from({ length: 25 }, (_, index) => 101 + index);

  const text = await readDocumentText(
    { newFirmName: `شركة ${numbers.join(' ')}` },
    'quote?format=pdf',
  );

  expect(text).toContain('125 124 123');
});
