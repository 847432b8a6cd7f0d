import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

const server = setUpTestServer();
let sale;
let renderDocument;
let resumeRendering;

beforeEach(async () => {
  sale = await createTestSale(server);
  const content = new Promise(resolve => {
    resumeRendering = () => resolve(Buffer.from('%PDF-'));
  });
  renderDocument = jest
    .spyOn(server.context.documentRenderer, 'render')
    .mockReturnValue(content);
});

function waitForQueueSize(expectedSize) {
  return waitUntil(() => server.context.queues.exports.size === expectedSize);
}

/** Resolves when two exports are rendering and the others wait. */
async function startExports(exportCount) {
  const requests = Array.from({ length: exportCount }, () =>
    server.staffClient.post(`/sales/${sale.id}/quote?format=pdf`),
  );
  for (const [index, request] of requests.entries()) {
    request.catch(() => undefined);
    await waitForQueueSize(index + 1);
  }
  await waitUntil(() => renderDocument.mock.calls.length === 2);
  return requests;
}

/** The waiting exports are aborted last, so their leaving shows that the server has seen every disconnect. */
async function abortExports(requests) {
  requests.forEach(request => request.abort());
  await waitForQueueSize(2);
}

function finishExports() {
  resumeRendering();
  return waitForQueueSize(0);
}

describe('a full queue', () => {
  beforeEach(() => startExports(18));
  afterEach(finishExports);

  test.each(['quote?format=xlsx', 'handover-note', 'return-report'])(
    'rejects %s as busy',
    async route => {
      const response = await server.staffClient
        .post(`/sales/${sale.id}/${route}`)
        .expect(503);

      expect(response.body.code).toBe('server_busy');
    },
  );

  test('rejects the workbook as busy', async () => {
    await server.managerClient
      .get('/summary/workbook?month=2027-02')
      .expect(503);
  });
});

test('an abandoned export that was waiting is never rendered', async () => {
  await abortExports(await startExports(8));

  await finishExports();

  expect(renderDocument).toHaveBeenCalledTimes(2);
});

test('abandoned exports leave their sale a Draft', async () => {
  await abortExports(await startExports(8));

  await finishExports();

  expect((await fetchSale(server, sale.id)).status).toBe('Draft');
});
