import { screen, within } from '@testing-library/react-native';

import {
  setSuggestionsFailing,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText, typeText } from '../screens/support/actions';
import {
  addLine,
  launchEditLines,
  launchPhotoSale,
} from '../screens/support/photoSale';
import { expectSavedLines } from '../screens/support/serverState';

const server = setUpTestServer();

test('check 3: lines 2 × 150.50 and 1 × 99.99 give a total of 400.99', async () => {
  const { sale } = await launchEditLines(server, { lines: [] });

  await addLine('Velvet cape', '2', '150.50');
  await addLine('Oil lamp', '1', '99.99');

  expect(screen.getByTestId('runningTotal')).toHaveTextContent('₺400.99');
  await expectSavedLines(server, sale.id, [
    { quantity: 2, unitPrice: '150.50' },
    { quantity: 1, unitPrice: '99.99' },
  ]);
});

test('check 4: picking the second suggestion adds a line with that name and the thumbnail', async () => {
  const { sale } = await launchPhotoSale(server);

  await pressButton('Take photo');
  await pressText('Brass candlestick');
  await pressButton('Add line');
  await pressButton('Done');

  const [line] = await expectSavedLines(server, sale.id, [
    {
      itemName: 'Brass candlestick',
      suggestedNames: ['Top hat', 'Brass candlestick', 'Leather suitcase'],
    },
  ]);
  const thumbnail = await screen.findByLabelText('Photo of Brass candlestick');
  expect(await within(thumbnail).findByTestId('photo')).toHaveProp('source', {
    uri: expect.stringContaining(line.photoKey),
  });
});

test('check 5: with suggestions down, a typed name can be saved', async () => {
  const { sale } = await launchPhotoSale(server);
  setSuggestionsFailing(server, true);

  await pressButton('Take photo');
  await screen.findByText('No suggestion – type a name');
  await typeText('Item name', 'Wooden sword');
  await pressButton('Add line');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Wooden sword', photoKey: expect.any(String) },
  ]);
});
