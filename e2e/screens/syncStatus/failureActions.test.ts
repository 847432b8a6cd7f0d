import { screen } from '@testing-library/react-native';

import { advanceSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { saveForm } from '../support/forms';
import {
  launchOfflineSale,
  reconnectAndOpenFailures,
} from '../support/offlineSale';
import {
  chooseSaleAction,
  launchSaleWithRejectedWrite,
} from '../support/sales';
import {
  deleteRemoteLine,
  expectServerItems,
  expectServerSale,
} from '../support/serverState';

const server = setUpTestServer();

async function launchWithRejectedMarkSent() {
  const device = await launchSaleWithRejectedWrite(server);
  await waitUntilTextDisappears('Velvet cape');
  return device;
}

async function queueApproval() {
  const { sale, device } = await launchOfflineSale(
    server,
    { status: 'QuoteSent' },
    'manager',
  );
  await chooseSaleAction('Record approval');
  await typeText('Approved amount', '380');
  await saveForm();
  return { sale, device };
}

test('a rejected Mark sent is confirmed for the new total instead of retried', async () => {
  const device = await launchWithRejectedMarkSent();
  await pressText('Review');
  await screen.findByText('Quote total: ₺99.99');
  expect(screen.queryByText('Retry')).toBeNull();

  await pressButton('Apply anyway');
  await pressAlertButton(device, 'Apply anyway');

  await expectServerItems(server, '/sales', [{ status: 'QuoteSent' }]);
});

test('marking the quote sent again replaces the rejected write', async () => {
  await launchWithRejectedMarkSent();

  await chooseSaleAction('Mark sent');

  await expectServerItems(server, '/sales', [{ status: 'QuoteSent' }]);
  await waitUntilTextDisappears('1 change was not saved');
});

test('a rejected approval is saved again against the new quote', async () => {
  const { sale, device } = await queueApproval();
  await deleteRemoteLine(server, sale.lines[1]);
  await advanceSale(server, sale, 'QuoteSent');
  await reconnectAndOpenFailures(device);
  await pressButton('Edit');
  await screen.findByText('₺301.00');

  await saveForm();

  await expectServerSale(server, sale.id, {
    status: 'Approved',
    approvedAmount: '380.00',
  });
});

test('the approval of a sale that is a Draft again shows its amount and offers only Discard', async () => {
  const { sale, device } = await queueApproval();
  await deleteRemoteLine(server, sale.lines[1]);

  await reconnectAndOpenFailures(device);

  expect(await screen.findByText('Approved amount: ₺380.00')).toBeOnTheScreen();
  await waitUntilTextDisappears(/^(Edit|Retry|Apply anyway)$/);
});
