import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

let sale;
let photoKey;
beforeEach(async () => {
  sale = await createTestSale(server, { status: 'OnRent' });
  photoKey = await uploadTestPhoto(server);
  await saveFirstLine({ returnedQty: 1, note: 'One left on set', photoKey });
});

async function saveFirstLine(fields) {
  const line = { saleLineId: sale.lines[0].id, condition: 'ok', ...fields };
  const response = await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: [line] })
    .expect(200);
  return response.body.returnCheck.lines[0];
}

test('a correction that omits note and photoKey keeps them', async () => {
  const line = await saveFirstLine({ returnedQty: 2, expectedVersion: 1 });

  expect(line).toMatchObject({ note: 'One left on set', photoKey });
});

test('null clears the note and photoKey of a return line', async () => {
  const line = await saveFirstLine({
    returnedQty: 2,
    note: null,
    photoKey: null,
    expectedVersion: 1,
  });

  expect(line).toMatchObject({ note: null, photoKey: null });
});
