import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressAlertButton,
  pressButtonWithoutWaiting,
  typeText,
} from '../support/actions';
import { launchSignedIn } from '../support/app';
import { pickPdf } from '../support/invoices';
import { chooseMenuAction } from '../support/menus';
import { toggleLine } from '../support/returns';

const SUGGESTED_NAMES = ['Top hat', 'Brass candlestick', 'Leather suitcase'];
const ITEM_NAMES = [...SUGGESTED_NAMES, 'Velvet cape', 'Oil lamp'];
const FLOW_TIMEOUT_MS = 240_000;

const server = setUpTestServer();

/** Excludes keystrokes, and taps in the system's share sheet and file picker. */
let tapCount = 0;

beforeEach(() => {
  tapCount = 0;
});

test.each([
  { method: 'line by line', checkIn: tickEachLine, expectedCount: 47 },
  { method: 'all at once', checkIn: markRestAsBack, expectedCount: 44 },
])(
  'a five-item rental that is checked in $method takes $expectedCount taps from new sale to invoice',
  async ({ checkIn, expectedCount }) => {
    await createTestWarehouse(server);
    const device = await launchSignedIn(server, 'manager');

    await createDraft();
    await photographItems();
    await sendAndApproveQuote();
    await tapButton('Mark on rent');
    await countTap(pressAlertButton(device, 'Mark on rent'));
    await tapButton('Start return');
    await checkIn(device);
    await tapButton('Save');
    await tapBack(await screen.findByLabelText('Share return report'));
    await enterInvoice(device);

    await waitFor(async () => {
      const response = await server.managerClient.get('/sales');
      expect(response.body.items).toMatchObject([
        { status: 'Invoiced', lineCount: 5, quoteTotal: '500.00' },
      ]);
    });
    expect(tapCount).toBe(expectedCount);
  },
  FLOW_TIMEOUT_MS,
);

async function createDraft() {
  await tapButton('New sale');
  await tapButton('Firm');
  await typeInFocusedField('Search or type a new firm', 'Işık Film');
  await tapButton('Add “Işık Film” as a new firm');
  await countTap(typeText('Project name', 'Winter Tale'));
  await tapButton('Save');
}

async function photographItems() {
  await tapButton('Photo sale');
  for (const itemName of ITEM_NAMES) {
    await tapButton('Take photo');
    if (SUGGESTED_NAMES.includes(itemName)) {
      await tapButton(new RegExp(itemName));
    } else {
      await countTap(typeText('Item name', itemName));
    }
    await countTap(typeText('Unit price', '100'));
    await tapButton('Add line');
    await screen.findByLabelText(new RegExp(`^Added ${itemName}`));
  }
  await tapButton('Done');
  await tapBack(await screen.findByTestId('runningTotal'));
}

async function sendAndApproveQuote() {
  await tapButton('Export quote');
  await countTap(chooseMenuAction('Quote as PDF'));
  await tapButton('Record approval');
  await typeInFocusedField('Approved amount', '500');
  await tapButton('Save');
}

async function tickEachLine() {
  for (const itemName of ITEM_NAMES) {
    await countTap(toggleLine(itemName));
  }
}

async function markRestAsBack(device) {
  await tapButton('Mark the rest as back');
  await countTap(pressAlertButton(device, 'Mark as back'));
}

async function enterInvoice(device) {
  await tapButton('Mark invoiced');
  await countTap(typeText('Invoice number', 'KLS-15'));
  await countTap(pickPdf(device, 'invoice.pdf'));
  await screen.findByText('invoice.pdf');
  await tapButton('Save');
  await countTap(pressAlertButton(device, 'Save invoice'));
}

async function countTap(action: Promise<unknown>) {
  await action;
  tapCount += 1;
}

function tapButton(name: string | RegExp) {
  return countTap(pressButtonWithoutWaiting(name));
}

/** The back button is native, so this sends its event to the screen that contains `element`. */
function tapBack(element) {
  return countTap(
    fireEvent(element, 'dismissed', { nativeEvent: { dismissCount: 1 } }),
  );
}

async function typeInFocusedField(label: string, text: string) {
  expect(await screen.findByLabelText(label)).toHaveProp('autoFocus', true);
  await typeText(label, text);
}
