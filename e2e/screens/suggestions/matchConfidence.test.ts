import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText } from '../support/actions';
import { launchPhotoSale } from '../support/photoSale';
import { createRental, launchReturnCheck } from '../support/returns';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

/** Photographs an item that resembles a "Clay teapot" at 750.00 and a "Kettle" at 90.00. */
async function photographLookAlike() {
  const { sale } = await launchPhotoSale(server);
  jest
    .spyOn(server.context.suggestionService, 'suggestItems')
    .mockResolvedValue(
      [
        ['Clay teapot', '750.00'],
        ['Kettle', '90.00'],
      ].map(([itemName, unitPrice]) => ({
        itemName,
        isLikelyMatch: false,
        examplePhotoKey: null,
        lastPrice: { ...sale, unitPrice },
      })),
    );
  await pressButton('Take photo');
  await screen.findAllByText('Only similar');
  return sale;
}

test('a look-alike fills the form and waits for Add line', async () => {
  const sale = await photographLookAlike();

  await pressText('Clay teapot');
  await pressButton('Increase Quantity');
  await pressButton('Add line');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Clay teapot', quantity: 2, unitPrice: '750.00' },
  ]);
});

test('a second look-alike replaces the price of the first', async () => {
  await photographLookAlike();

  await pressText('Clay teapot');
  await pressText('Kettle');

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('90.00');
});

test.each([
  ['Likely match', { isConfidentMatch: true }],
  ['No close match', { isConfidentMatch: false, isUnmatched: true }],
])('a return photo offers its line under "%s"', async (label, flags) => {
  const saleLineId = (await createRental(server)).lines[1].id;
  jest
    .spyOn(server.context.suggestionService, 'matchReturnPhoto')
    .mockResolvedValue({
      saleLineId,
      candidateSaleLineIds: [saleLineId],
      ...flags,
    });
  await launchReturnCheck(server);
  await pressButton('Camera');

  await pressButton('Take photo');

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Oil lamp/ })).toBeOnTheScreen();
});
