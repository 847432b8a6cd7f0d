import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { injectFaults } from '../../sync/support/networkFaults';
import { findAlert, pressAlertButton, pressText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { chooseSaleAction, openSaleAction } from '../support/sales';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

/** Exports a quote. The first requests whose path matches pathPattern get outcomes instead of an answer. */
async function exportWithFaults(pathPattern, outcomes) {
  await createTestSale(server);
  const device = await launchSignedIn(server);
  const faults = outcomes.map(outcome => ({ outcome, isDelivered: false }));
  injectFaults(device, faults, request => pathPattern.test(request.path));
  await openSaleAction('Winter Tale', 'Quote as Excel');
  return device;
}

describe('a quote whose download fails', () => {
  let device;

  beforeEach(async () => {
    device = await exportWithFaults(/^\/media\//, ['connectionLost']);
  });

  test('is reported as ready', async () => {
    expect((await findAlert(device)).title).toBe(
      'The quote is ready, but was not downloaded',
    );
  });

  test('is downloaded again without a second export', async () => {
    await pressAlertButton(device, 'Download again');

    await findSharedFiles(device);
    expect(
      device.network.requests.filter(({ path }) => path.endsWith('/quote')),
    ).toHaveLength(1);
  });

  test('can be shared later from the quote files', async () => {
    await pressAlertButton(device, 'Later');

    await chooseSaleAction('Earlier quote files');
    await pressText('Excel · English');

    const [file] = await findSharedFiles(device);
    expect(file.fileName).toBe('Quote-1-R1_Isik-Film_Winter-Tale.xlsx');
  });
});

test('an export is repeated when the server is briefly busy', async () => {
  const device = await exportWithFaults(/\/quote$/, ['server_busy']);

  const [file] = await findSharedFiles(device);
  expect(file.fileName).toBe('Quote-1-R1_Isik-Film_Winter-Tale.xlsx');
});

test('an export says so when the server stays busy', async () => {
  const device = await exportWithFaults(
    /\/quote$/,
    Array(3).fill('server_busy'),
  );

  expect((await findAlert(device)).message).toBe(
    'The server is busy. Try again in a moment.',
  );
});
