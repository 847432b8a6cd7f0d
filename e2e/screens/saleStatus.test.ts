import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/testServer';

import { launchSignedIn } from './support/app';
import { openSaleAction } from './support/sales';

const server = setUpTestServer();

test('Mark sent moves a Draft to Quote sent', async () => {
  await createTestSale(server);
  await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'Mark sent');

  expect(await screen.findByText('Quote sent')).toBeOnTheScreen();
});
