import { screen } from '@testing-library/react-native';

import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressButton,
  typeText,
  waitUntilTextDisappears,
} from '../screens/support/actions';
import {
  createRental,
  launchReturnCheck,
  markLine,
  pressLine,
  pressRadio,
  saveReturn,
  submitLineForm,
} from '../screens/support/returns';

const server = setUpTestServer();

test('check 8: damage without a note is blocked; with a note, ok and missing, the sale is Returned with 1 damaged and 1 missing', async () => {
  const sale = await createRental(server);
  await launchReturnCheck(server);

  await pressLine('Velvet cape');
  await pressRadio('Damaged');
  await pressButton('Done');

  expect(await screen.findByText('Describe the damage')).toBeOnTheScreen();
  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'OnRent',
    returnCheck: null,
  });

  await typeText('Note', 'Torn hem');
  await submitLineForm();
  await markLine('Oil lamp', 'OK');
  await markLine('Tea glass', 'Missing');
  await saveReturn();

  expect(await screen.findByText('1 damaged')).toBeOnTheScreen();
  expect(screen.getByText('1 missing')).toBeOnTheScreen();
  expect(screen.getByText('Returned')).toBeOnTheScreen();
  await waitUntilTextDisappears('Pending');
  expect((await fetchSale(server, sale.id)).status).toBe('Returned');
});
