import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
  uploadEmbeddedPhoto,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

const server = setUpTestServer({ createSuggestionService });

async function rentCape(fields) {
  const line = await createPhotoLine(server, 'Velvet cape', 'red');
  await createTestSale(server, { lines: [{ ...line, ...fields }] });
}

async function fetchSuggestion() {
  const photoKey = await uploadEmbeddedPhoto(server, 'red');
  const response = await server.staffClient
    .post('/suggest/item-name')
    .send({ photoKey });
  return response.body.suggestions[0];
}

async function fetchKnownItem() {
  return (await server.staffClient.get('/known-items')).body.items[0];
}

describe.each([
  ['a suggestion', fetchSuggestion],
  ['a known item', fetchKnownItem],
])('%s', (_description, fetchItem) => {
  test('has the last replacement value that was entered', async () => {
    await rentCape({ replacementValue: '3000.00' });
    await rentCape({ replacementValue: '4000.00' });
    await rentCape({});

    expect((await fetchItem()).replacementValue).toBe('4000.00');
  });

  test.each([true, false])(
    'has isService %s like its last line',
    async isService => {
      await rentCape({ isService: !isService });
      await rentCape({ isService, unitPrice: '0' });

      expect((await fetchItem()).isService).toBe(isService);
    },
  );

  test('has a name without the group and the note', async () => {
    await rentCape({ groupName: 'Sultan', note: 'Size 38' });

    expect((await fetchItem()).itemName).toBe('Velvet cape');
  });
});
