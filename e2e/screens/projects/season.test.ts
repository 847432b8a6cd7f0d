import { screen, waitFor } from '@testing-library/react-native';

import {
  addDays,
  listOutstandingLines,
  sumOutstandingUnits,
} from '@kulis/domain';
import { readPdfText } from '@kulis/dev/testing/documents/documentReaders';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { saveForm } from '../support/forms';
import { chooseMenuAction } from '../support/menus';
import { saveRemoteReturn, toggleLine } from '../support/returns';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

/** Eight weekly deliveries from 2 March, each of 2 capes and 10 glasses for 1,000 lira. The first is due back on 31 March. */
async function createSeason() {
  const sales = [];
  for (let week = 1; week <= 8; week++) {
    const deliveryDate = addDays('2099-03-02', 7 * (week - 1));
    sales.push(
      await createTestSale(server, {
        status: 'OnRent',
        approvedAmount: '1000',
        deliveryDate,
        returnDueDate: addDays(deliveryDate, 29),
        lines: [
          { itemName: `Cape ${week}`, quantity: 2, unitPrice: '250' },
          { itemName: `Glass ${week}`, quantity: 10, unitPrice: '50' },
        ],
      }),
    );
  }
  return sales;
}

async function fetchOutstandingCount({ id }) {
  const { lines, returnCheck } = await fetchSale(server, id);
  return sumOutstandingUnits(listOutstandingLines(lines, returnCheck?.lines));
}

async function fetchSalesTotal(month) {
  return (await server.managerClient.get('/summary').query({ month })).body
    .salesTotal;
}

test('after mixed returns by two people and an extension, the project, its sales, the PDF and Summary agree', async () => {
  const sales = await createSeason();
  const device = await launchSignedIn(server, 'manager');
  await waitUntilCached(device, 'projectList');
  await setAirplaneMode(device, true);
  await pressText('#8 · 20 Apr 2099');
  await pressButton('Open project');

  await pressText('Return check');
  await toggleLine('Cape 1');
  await toggleLine('Cape 2');
  await saveForm();
  await screen.findByText('Still out · 92');
  await saveRemoteReturn(server, sales[1], { 'Glass 2': {} });
  await saveRemoteReturn(server, sales[2], {
    'Cape 3': { condition: 'missing' },
    'Glass 3': { returnedQty: 6, condition: null },
  });
  await server.managerClient
    .post(`/sales/${sales[0].id}/extension`)
    .send({ returnDueDate: '2099-04-15', amount: '250', isApproved: true })
    .expect(200);
  await setAirplaneMode(device, false);

  await screen.findByText('Still out · 74');
  await screen.findByText('Due back 15 Apr 2099');
  await waitFor(async () =>
    expect(await Promise.all(sales.map(fetchOutstandingCount))).toEqual([
      10, 0, 4, 12, 12, 12, 12, 12,
    ]),
  );
  await pressText('“Still with you” PDF');
  await chooseMenuAction('“Still with you” PDF');
  const [report] = await findSharedFiles(device);
  expect(await readPdfText(report.content)).toContain('Total quantity 74');
  expect(screen.getByText('₺8,250.00')).toBeOnTheScreen();
  expect(
    await Promise.all(['2099-03', '2099-04'].map(fetchSalesTotal)),
  ).toEqual(['5000.00', '3250.00']);
});
