import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { typeText, waitUntilTextDisappears } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';

const server = setUpTestServer();

const PROJECT_NAMES = /^(Gün – Gece|Harbour|Night Train|Sezon 3)$/;

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function listProjectNames() {
  return screen
    .getAllByText(PROJECT_NAMES)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(text => text.props.children);
}

describe.each([
  ['online', false],
  ['offline', true],
])('%s', (_connection, isOffline) => {
  test.each([
    ['kule aş', ['Gün – Gece']],
    ['Gün - Gece', ['Gün – Gece']],
    ['#3', ['Night Train']],
    ['3', ['Night Train', 'Sezon 3']],
  ])('the search %j lists %j', async (search, expectedNames) => {
    await createTestSale(server, {
      newFirmName: 'Kule A.Ş.',
      projectName: 'Gün – Gece',
    });
    await createTestSale(server, { projectName: 'Harbour' });
    await createTestSale(server, {
      projectName: 'Night Train',
      status: 'Approved',
    });
    await createTestSale(server, { projectName: 'Sezon 3' });
    const device = await launchSignedIn(server);
    await screen.findByText('Harbour');
    await setAirplaneMode(device, isOffline);

    await typeText('Firm, project or item', search);

    await waitUntilTextDisappears('Harbour');
    expect(listProjectNames()).toEqual(expectedNames);
  });
});
