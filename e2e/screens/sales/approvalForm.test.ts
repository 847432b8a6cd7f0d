import { screen } from '@testing-library/react-native';

import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { openSaleAction } from '../support/sales';
import { deleteRemoteLine, expectServerSale } from '../support/serverState';

const server = setUpTestServer();

async function openApprovalForm() {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  await launchSignedIn(server, 'manager');
  await openSaleAction('Winter Tale', 'Record approval');
  return sale;
}

async function openCorrectionForm() {
  const sale = await createTestSale(server, { status: 'OnRent' });
  await launchSignedIn(server, 'manager');
  await openSaleAction('Winter Tale', 'Correct approved amount');
  return sale;
}

test('an amount of zero is blocked', async () => {
  await openApprovalForm();

  await typeText('Approved amount', '0');
  await pressButton('Save');

  expect(await screen.findByText('Enter an amount above 0')).toBeOnTheScreen();
});

test.each([
  ['350 TL', '₺50.99 below the quote'],
  ['1.250,50', '₺849.51 above the quote'],
])('typing %s shows "%s"', async (typedText, expectedText) => {
  await openApprovalForm();

  await typeText('Approved amount', typedText);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('one tap fills in the quote total', async () => {
  const sale = await openApprovalForm();

  await pressText('Use the quote total');
  await pressButton('Save');

  await expectServerSale(server, sale.id, { approvedAmount: '400.99' });
});

test('an approval of a quote that changed meanwhile is rejected with the new total', async () => {
  const sale = await openApprovalForm();
  await typeText('Approved amount', '350');
  await deleteRemoteLine(server, sale.lines[1]);
  await advanceSale(server, sale, 'QuoteSent');

  await pressButton('Save');

  expect(await screen.findByText(/The quote has changed/)).toBeOnTheScreen();
  expect(await screen.findByText('₺301.00')).toBeOnTheScreen();
});

test('a correction changes the amount and keeps the status', async () => {
  const sale = await openCorrectionForm();

  await typeText('Approved amount', '375,50');
  await pressButton('Save');

  await expectServerSale(server, sale.id, {
    status: 'OnRent',
    approvedAmount: '375.50',
  });
});

test('a correction does not overwrite that of another manager', async () => {
  const sale = await openCorrectionForm();
  await typeText('Approved amount', '375');
  await server.managerClient
    .put(`/sales/${sale.id}/approval`)
    .send({ approvedAmount: '360.00', expectedApprovedAmount: '350.00' });

  await pressButton('Save');

  expect(await screen.findByText(/Someone else has changed/)).toBeOnTheScreen();
  expect(await screen.findByText('₺360.00')).toBeOnTheScreen();
});
