import { createItemSale } from '@kulis/dev/testing/items/itemRequests';
import { advanceSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
  uploadEmbeddedPhoto,
} from '@kulis/dev/testing/suggestions/suggestionFactories';
import {
  fetchReturnMatch,
  fetchSuggestedNames,
} from '@kulis/dev/testing/suggestions/suggestionQueries';

import { runTransaction } from '../../db/transaction';
import {
  lockItems,
  MAX_LOOKUP_CHANGE_COUNT,
  refreshItems,
} from '../items/refresh';

const server = setUpTestServer({ createSuggestionService });

/** Leaves the changes of the dispatch in item_changes. The first line is a red "Velvet cape". */
async function dispatchLargeSale() {
  const typedNames = Array.from(
    { length: MAX_LOOKUP_CHANGE_COUNT },
    (_, index) => `Chair ${index}`,
  );
  const sale = await createItemSale(
    server,
    [await createPhotoLine(server, 'Velvet cape', 'red'), ...typedNames],
    { status: 'Approved' },
  );
  await refreshItems(server.context.pool);
  await advanceSale(server, sale, 'OnRent');
  return sale;
}

function runDuringRefresh(sendRequest) {
  return runTransaction(server.context.pool, async client => {
    await lockItems(client);
    return sendRequest();
  });
}

test('a name suggestion does not wait for the item refresh of a large sale', async () => {
  await dispatchLargeSale();
  const photoKey = await uploadEmbeddedPhoto(server, 'red');

  const names = await runDuringRefresh(() =>
    fetchSuggestedNames(server, photoKey),
  );

  expect(names).toEqual(['Velvet cape']);
});

test('a return match does not wait for the item refresh of a large sale', async () => {
  const sale = await dispatchLargeSale();
  const photoKey = await uploadEmbeddedPhoto(server, 'red');

  const match = await runDuringRefresh(() =>
    fetchReturnMatch(server, photoKey, sale.id),
  );

  expect(match.saleLineId).toBe(sale.lines[0].id);
});

test('a new name is suggested before the item refresh of a large sale', async () => {
  await dispatchLargeSale();
  await createItemSale(server, [
    await createPhotoLine(server, 'Oil lamp', 'blue'),
  ]);
  const photoKey = await uploadEmbeddedPhoto(server, 'blue');

  expect(await fetchSuggestedNames(server, photoKey)).toEqual(['Oil lamp']);
});
