import { randomUUID } from 'node:crypto';

import {
  fetchSalesWithToken,
  logIn,
  refreshTokens,
} from '@kulis/dev/testing/accounts/accountRequests';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestDeployment } from '@kulis/dev/testing/server/testServerProcesses';

const deployment = setUpTestDeployment();
let firstServer;
let secondServer;

beforeEach(async () => {
  firstServer = await deployment.startServer();
  secondServer = await deployment.startServer();
});

test('two servers take one rental from photo to invoice in turns', async () => {
  const photoKey = await uploadTestPhoto(firstServer);
  const sale = await createTestSale(secondServer, {
    lines: [{ itemName: 'Lamp', quantity: 3, unitPrice: '19.99', photoKey }],
  });

  await advanceSale(firstServer, sale, 'QuoteSent');
  await advanceSale(secondServer, sale, 'Approved');
  await advanceSale(firstServer, sale, 'OnRent');
  await advanceSale(secondServer, sale, 'Returned');
  await advanceSale(firstServer, sale, 'Invoiced');

  const invoicedSale = await fetchSale(secondServer, sale.id);
  expect(invoicedSale).toMatchObject({
    status: 'Invoiced',
    quoteTotal: '59.97',
  });
  expect(await fetchSale(firstServer, sale.id)).toEqual(invoicedSale);
});

test('a photo uploaded to one server is served by the other', async () => {
  const photoKey = await uploadTestPhoto(firstServer);

  await secondServer.staffClient
    .get(`/media/${photoKey}?size=thumbnail`)
    .expect(200);
});

test('a session moves between the servers', async () => {
  const login = await logIn(firstServer, 'staff');

  const refresh = await refreshTokens(secondServer, login.body.refreshToken);

  await fetchSalesWithToken(firstServer, refresh.body.accessToken).expect(200);
});

test('one write sent to both servers at once has one effect', async () => {
  const sale = await createTestSale(firstServer, { lines: [] });
  const key = randomUUID();

  await Promise.all(
    [firstServer, secondServer].map(server =>
      server.staffClient
        .post(`/sales/${sale.id}/lines`)
        .set('Idempotency-Key', key)
        .send({ itemName: 'Lamp', quantity: 1, unitPrice: '5.00' })
        .expect(201),
    ),
  );

  expect((await fetchSale(secondServer, sale.id)).lineCount).toBe(1);
});

test('failed logins on one server count on the other', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await logIn(firstServer, 'staff', 'wrong-password');
  }

  await logIn(secondServer, 'staff').expect(429);
});
