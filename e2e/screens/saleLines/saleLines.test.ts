import { fireEvent, screen } from '@testing-library/react-native';

import * as photoRowModule from '@kulis/app/src/components/PhotoRow';
import { advanceSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { chooseMenuAction } from '../support/menus';
import { addLine, launchEditLines } from '../support/photoSale';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();
const photoRowSpy = jest.spyOn(photoRowModule, 'PhotoRow');

function createLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => ({
    itemName: `Chair ${index + 1}`,
    quantity: 1,
    unitPrice: '10.00',
  }));
}

async function runAccessibilityAction(label: string, actionName: string) {
  await fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function listRenderedTitles() {
  return [...new Set(photoRowSpy.mock.calls.map(([props]) => props.title))];
}

test('editing one row renders only that row', async () => {
  const { device } = await launchEditLines(server, { lines: createLines(4) });
  await setAirplaneMode(device, true);
  await addLine('Pending chair', '1', '10');
  await screen.findByText('Pending chair');
  photoRowSpy.mockClear();

  await pressText('Chair 2');
  await typeText('Quantity', '3');
  await saveForm();

  expect(listRenderedTitles()).toEqual(['Chair 2']);
});

test('sending an edit and refetching the sale render only the edited row', async () => {
  await launchEditLines(server, { lines: createLines(4) });
  await screen.findByText('Chair 4');
  photoRowSpy.mockClear();

  await pressText('Chair 2');
  await typeText('Quantity', '3');
  await saveForm();
  await waitUntilTextDisappears('Pending');

  expect(listRenderedTitles()).toEqual(['Chair 2']);
});

test('a sale of 400 lines mounts no more than 20 rows', async () => {
  await launchEditLines(server, { lines: createLines(400) });

  const rows = await screen.findAllByText(/^Chair \d+$/);

  expect(rows.length).toBeLessThanOrEqual(20);
});

test('Reorder shows a long sale 100 lines at a time', async () => {
  await launchEditLines(server, { lines: createLines(102) });
  await pressButton('Reorder');

  await pressButton('101–102');

  expect(await screen.findAllByTestId('dragHandle')).toHaveLength(2);
});

test('a screen reader moves a row of Reorder', async () => {
  const { sale } = await launchEditLines(server, { lines: createLines(3) });
  await pressButton('Reorder');

  await runAccessibilityAction('Chair 3', 'moveToTop');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Chair 3' },
    { itemName: 'Chair 1' },
    { itemName: 'Chair 2' },
  ]);
});

test('an accessibility action moves a line', async () => {
  const { sale } = await launchEditLines(server);

  await runAccessibilityAction('Actions for Velvet cape', 'moveDown');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Oil lamp' },
    { itemName: 'Velvet cape' },
  ]);
});

test('deleting a line lowers the running total', async () => {
  const { sale, device } = await launchEditLines(server);

  await pressButton('Actions for Velvet cape');
  await chooseMenuAction('Delete line');
  await pressAlertButton(device, 'Delete');

  await expectSavedLines(server, sale.id, [{ itemName: 'Oil lamp' }]);
  expect(screen.getByTestId('runningTotal')).toHaveTextContent('₺99.99');
});

test('a sent quote warns that an edit moves it back to Draft', async () => {
  await launchEditLines(server, { status: 'QuoteSent' });

  expect(
    screen.getByText('Changing the lines moves this sent quote back to Draft.'),
  ).toBeOnTheScreen();
});

test('the lines of a sale that is cancelled meanwhile become read-only', async () => {
  const { sale } = await launchEditLines(server);
  await advanceSale(server, sale, 'Cancelled');

  await runAccessibilityAction('Actions for Oil lamp', 'moveUp');

  await screen.findByText(/its lines are locked/);
  expect(screen.queryByLabelText(/^(Add line|Reorder|Actions for)/)).toBeNull();
});

test('line 2,001 is rejected at once', async () => {
  const { device } = await launchEditLines(server, {
    lines: createLines(2000),
  });
  await setAirplaneMode(device, true);

  await pressButton('Add line');

  expect((await findAlert(device)).message).toBe(
    'A sale can have at most 2,000 lines.',
  );
});
