import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressAlertButton,
  pressButton,
  waitUntilTextDisappears,
} from '../support/actions';
import { setAirplaneMode } from '../support/app';
import {
  createRental,
  fetchReturnLines,
  launchReturnCheck,
  markLine,
  pressLine,
  saveReturn,
  toggleLine,
} from '../support/returns';

const server = setUpTestServer();

/** Leaves the lamp and 2 of the 10 glasses behind. */
function correctLoadingList({ id, lines: [, lamp, glasses] }) {
  return server.managerClient
    .put(`/sales/${id}/dispatched-quantities`)
    .send({
      lines: [
        { saleLineId: lamp.id, dispatchedQuantity: 0 },
        { saleLineId: glasses.id, dispatchedQuantity: 8 },
      ],
    })
    .expect(200);
}

test('the checklist lists and counts what left', async () => {
  await correctLoadingList(await createRental(server));

  await launchReturnCheck(server);

  expect(await screen.findByText('8 still out')).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 back')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('ticks that were queued before the loading list was corrected are saved for what left', async () => {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await setAirplaneMode(device, true);
  await toggleLine('Oil lamp');
  await toggleLine('Tea glass');
  await saveReturn();
  await correctLoadingList(sale);

  await setAirplaneMode(device, false);

  await waitUntilTextDisappears('Pending');
  expect(await fetchReturnLines(server, sale.id)).toEqual({
    'Tea glass': expect.objectContaining({ condition: 'ok', returnedQty: 8 }),
  });
});

test('damage to an item that was taken off the loading list stays as a draft', async () => {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await markLine('Oil lamp', 'Damaged', 'Dented');
  await correctLoadingList(sale);

  await pressButton('Save');
  await pressAlertButton(device, 'OK');
  await screen.findByText('Left behind');
  await pressLine('Oil lamp');

  expect(await screen.findByText('Dented')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Loading list$/ }),
  ).toBeOnTheScreen();
});
