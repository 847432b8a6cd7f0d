import { randomUUID } from 'node:crypto';

import { SALE_STATUSES } from '@kulis/domain';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildSignatureInput,
  sendSignature,
} from '@kulis/dev/testing/signatures/signatureFactories';

const server = setUpTestServer();

test.each(SALE_STATUSES)(
  'a %s sale takes a signature and keeps its status',
  async status => {
    const sale = await createTestSale(server, { status });

    await sendSignature(server, sale).expect(201);

    expect(await fetchSale(server, sale.id)).toMatchObject({
      status,
      version: sale.version + 1,
      signatures: [
        {
          signerName: 'Truck driver',
          authorName: 'Test Staff',
          lines: [{ quantity: 2 }, { quantity: 1 }],
        },
      ],
    });
  },
);

test('a signature with the id of a stored one does not replace it', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const input = { ...buildSignatureInput(sale), id: randomUUID() };
  await sendSignature(server, sale, input);

  await sendSignature(server, sale, { ...input, signerName: 'Other' }).expect(
    409,
  );

  expect((await fetchSale(server, sale.id)).signatures).toMatchObject([
    { signerName: 'Truck driver' },
  ]);
});

test('a signed Draft cannot be deleted', async () => {
  const sale = await createTestSale(server);
  await sendSignature(server, sale);

  const response = await server.managerClient.delete(`/sales/${sale.id}`);

  expect(response.body.code).toBe('invalid_status');
});

test('the history names the signer', async () => {
  const sale = await createTestSale(server);
  await sendSignature(server, sale);

  const { body } = await server.staffClient.get(`/sales/${sale.id}/history`);

  expect(body.items[0]).toMatchObject({
    type: 'SaleUpdated',
    changes: [{ field: 'signerName', newValue: 'Truck driver' }],
  });
});

test.each([
  ['an empty path', '', 'required'],
  ['a single dot', 'M5 5L5 5', 'required'],
  ['a curve', 'M5 5C1 1 2 2 3 3', 'invalid'],
  ['a four-digit coordinate', 'M5 5L1000 5', 'invalid'],
  ['over 20,000 characters', `M5 5${'L100 100'.repeat(2500)}`, 'invalid'],
])('%s is rejected', async (_name, path, errorCode) => {
  const sale = await createTestSale(server);

  const { body } = await sendSignature(server, sale, {
    ...buildSignatureInput(sale),
    path,
  });

  expect(body.fieldErrors).toEqual({ path: errorCode });
});
