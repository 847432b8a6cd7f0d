import { screen } from '@testing-library/react-native';

import { fetchItems } from '@kulis/dev/testing/items/itemRequests';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { takeFieldPhoto } from '../support/purchases';

const server = setUpTestServer();

async function openNewPurchase() {
  await launchSignedIn(server);
  await openTab('Purchases');
  await pressButton('New purchase');
}

test('a name suggested for the photo fills the field', async () => {
  await openNewPurchase();
  await takeFieldPhoto();

  await pressText('Brass candlestick');

  expect(screen.getByLabelText('Item name')).toHaveDisplayValue(
    'Brass candlestick',
  );
});

test('typed text is completed from earlier purchases', async () => {
  await createTestPurchase(server, { itemName: 'Pirinç şamdan' });
  await openNewPurchase();
  await typeText('Item name', 'sam');

  await pressText('Pirinç şamdan');

  expect(screen.getByLabelText('Item name')).toHaveDisplayValue(
    'Pirinç şamdan',
  );
});

test('a completion shows no list price', async () => {
  await createTestPurchase(server, { itemName: 'Pirinç şamdan' });
  await fetchItems(server);
  await server.context.pool.query('UPDATE items SET list_price = 120');
  await openNewPurchase();

  await typeText('Item name', 'sam');

  const completion = await screen.findByRole('button', {
    name: /Pirinç şamdan/,
  });
  expect(completion).not.toHaveTextContent(/₺/);
});
