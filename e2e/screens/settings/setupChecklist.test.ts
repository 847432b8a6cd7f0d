import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressText, typeText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';

const server = setUpTestServer();

test("an empty company's manager sees what to set first, beside the empty state", async () => {
  await launchSignedIn(server, 'manager');

  expect(await screen.findByText('Set these first')).toBeOnTheScreen();
  expect(
    screen.getByText('No sales yet – add your first rental'),
  ).toBeOnTheScreen();
});

test('the checklist disappears once its steps are done, offline too', async () => {
  const device = await launchSignedIn(server, 'manager');
  await screen.findByText('Set these first');
  await setAirplaneMode(device, true);

  for (const [step, label, text] of [
    ['Warehouse', 'Warehouse name', 'Kadıköy'],
    ['Letterhead', 'Legal name', 'Kulis Dekor Ltd.'],
    ['VAT rate', 'VAT rate (%)', '20'],
  ]) {
    await pressText(step);
    await typeText(label, text);
    await saveForm();
  }

  await screen.findByText('No sales yet – add your first rental');
  expect(screen.queryByText('Set these first')).not.toBeOnTheScreen();
});
