import fc from 'fast-check';

import {
  prepareExampleRequest,
  sendExampleRequest,
} from '@kulis/dev/testing/api/exampleRequests';
import { listRegisteredRoutes } from '@kulis/dev/testing/api/registeredRoutes';
import { ROUTE_EXAMPLES } from '@kulis/dev/testing/api/routeExamples';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const SEED = 20270201;

// Values that a field can accept come last, because an accepted write can put the record in a state that rejects the rest.
const MALFORMED_VALUES = [
  'a\u0000b',
  '\ud800',
  'x'.repeat(2001),
  2 ** 31,
  1e308,
  -1,
  0.5,
  [[null]],
  { nested: {} },
  '0000-01-01',
  '2027-02-30',
  '2027-13',
  '0000-01-01T00:00:00.000Z',
  '9'.repeat(30),
  'NaN',
  "'%_\\",
  '00000000-0000-0000-0000-000000000000',
  '',
  true,
  null,
  ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
    seed: SEED,
    numRuns: 8,
  }),
];

const server = setUpTestServer();

/** Returns copies of value in which one part, at any depth, is replaced. */
function replaceEachPart(value, replacement) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, part]) =>
    [replacement, ...replaceEachPart(part, replacement)].map(newPart =>
      Object.assign(structuredClone(value), { [key]: newPart }),
    ),
  );
}

/** Returns the content of the list's first cursor, or undefined for a route that is not a list. */
async function fetchSortKey(request) {
  if (request.query?.cursor === undefined) {
    return undefined;
  }
  const { body } = await sendExampleRequest(server.managerClient, request);
  return JSON.parse(Buffer.from(body.nextCursor, 'base64url').toString());
}

/** Puts value in each path parameter, query parameter, cursor field and body field in turn. */
function listMalformedRequests(request, sortKey, value) {
  const pathSegment = encodeURIComponent(String(value).toWellFormed());
  const pathParameters = Object.keys(request.placeholders).filter(name =>
    request.route.includes(`{${name}}`),
  );
  const cursors = replaceEachPart(sortKey, value).map(key =>
    Buffer.from(JSON.stringify(key)).toString('base64url'),
  );
  const changes = [
    ...pathParameters.map(name => ({
      placeholders: { ...request.placeholders, [name]: pathSegment },
    })),
    ...replaceEachPart(request.query, value).map(query => ({ query })),
    ...cursors.map(cursor => ({ query: { cursor } })),
    ...replaceEachPart(request.body, value).map(body => ({ body })),
    { body: value, file: undefined },
  ];
  return changes.map(change => ({ ...request, ...change }));
}

test('there is an example for exactly the registered routes', () => {
  expect(Object.keys(ROUTE_EXAMPLES).sort()).toEqual(
    listRegisteredRoutes(server.context),
  );
});

test.each(Object.keys(ROUTE_EXAMPLES))(
  '%s answers malformed values without a 5xx',
  async route => {
    const validRequest = await prepareExampleRequest(server, route);
    const sortKey = await fetchSortKey(validRequest);

    for (const value of MALFORMED_VALUES) {
      const requests = listMalformedRequests(validRequest, sortKey, value);

      const responses = await Promise.all(
        requests.map(request =>
          sendExampleRequest(server.managerClient, request),
        ),
      );

      expect(
        requests.filter((_request, index) => responses[index].status >= 500),
      ).toEqual([]);
    }
  },
);

test('a path with invalid percent-encoding is malformed', async () => {
  await server.staffClient.get('/sales/%E0%A4%A').expect(400);
});
