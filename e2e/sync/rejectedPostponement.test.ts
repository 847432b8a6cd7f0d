import { randomUUID } from 'node:crypto';

import { planPostponement } from '@kulis/domain';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildSignatureInput } from '@kulis/dev/testing/signatures/signatureFactories';

import { launchOfflinePhone } from './support/TestPhone';

const server = setUpTestServer();

function setDeliveryDate(sale, deliveryDate) {
  return server.managerClient
    .patch(`/sales/${sale.id}`)
    .send({ deliveryDate })
    .expect(200);
}

/** The copy is signed for offline, and then a colleague's change of the date rejects the postponement. */
async function rejectSignedPostponement() {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const phone = await launchOfflinePhone(server, 'manager');
  const copyIds = {};
  const body = {
    deliveryDate: '2027-03-10',
    copyIds,
    expectedValues: { deliveryDate: sale.deliveryDate },
  };
  const plan = planPostponement(
    sale,
    [],
    body,
    id => (copyIds[id] ??= randomUUID()),
  );
  const lines = sale.lines.map(line => ({ ...line, id: copyIds[line.id] }));
  await phone.saveOperation({
    type: 'postponeSale',
    saleId: sale.id,
    body,
    plan,
  });
  await phone.saveOperation({
    type: 'addSignature',
    saleId: copyIds[sale.id],
    signatureId: randomUUID(),
    body: buildSignatureInput({ ...sale, lines }),
  });
  await setDeliveryDate(sale, '2027-02-02');
  await phone.sendQueue();
  return { phone, sale, copyId: copyIds[sale.id] };
}

test('the signature of the copy is sent once the postponement is accepted', async () => {
  const { phone, sale, copyId } = await rejectSignedPostponement();
  await setDeliveryDate(sale, sale.deliveryDate);

  await phone.services.writeQueue.retryWrites([phone.getWrites()[0].id]);
  await phone.sendQueue();

  expect((await fetchSale(server, copyId)).signatures).toHaveLength(1);
});

test('discarding the postponement moves the signature to the original sale and its lines', async () => {
  const { phone, sale } = await rejectSignedPostponement();

  await phone.discardFirstWrite();
  await phone.sendQueue();

  expect((await fetchSale(server, sale.id)).signatures).toMatchObject([
    { lines: sale.lines.map(line => ({ saleLineId: line.id })) },
  ]);
});
