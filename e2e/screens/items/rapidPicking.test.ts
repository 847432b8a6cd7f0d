import { fireEvent, screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton } from '../support/actions';
import { launchEditLines } from '../support/photoSale';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

test('every tap counts while earlier ones are being stored and sent', async () => {
  await createTestSale(server, { projectName: 'Night Train' });
  const { sale } = await launchEditLines(server, { lines: [] });
  await pressButton('Pick items');
  const tile = await screen.findByText('Oil lamp');

  for (let tapCount = 0; tapCount < 40; tapCount++) {
    await fireEvent.press(tile);
  }

  await expectSavedLines(server, sale.id, [{ quantity: 40 }]);
});
