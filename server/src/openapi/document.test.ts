import {
  prepareExampleRequest,
  sendExampleRequest,
} from '@kulis/dev/testing/api/exampleRequests';
import { listRegisteredRoutes } from '@kulis/dev/testing/api/registeredRoutes';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import committedDocument from '../../../docs/openapi.json';
import { buildOpenApiDocument } from './document';
import { OPERATIONS_BY_TAG } from './operations';

const operationsByRoute = Object.fromEntries(
  Object.values(OPERATIONS_BY_TAG)
    .flat()
    .map(operation => [
      `${operation.method.toUpperCase()} ${operation.path}`,
      operation,
    ]),
);

const server = setUpTestServer();

async function listRejectedRoutes(client, errorCode) {
  const routes = Object.keys(operationsByRoute);
  const responses = await Promise.all(
    routes.map(route =>
      sendExampleRequest(client, { route, placeholders: {} }),
    ),
  );
  return routes.filter(
    (_route, index) => responses[index].body.code === errorCode,
  );
}

function listDocumentedRoutes(predicate) {
  return Object.keys(operationsByRoute).filter(route =>
    predicate(operationsByRoute[route]),
  );
}

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});

test('the document covers exactly the registered routes', () => {
  expect(Object.keys(operationsByRoute).sort()).toEqual(
    listRegisteredRoutes(server.context),
  );
});

test('the routes documented for managers are those that reject staff', async () => {
  expect(
    await listRejectedRoutes(server.staffClient, 'manager_required'),
  ).toEqual(listDocumentedRoutes(({ access }) => access === 'manager'));
});

test('the routes documented with a token are those that reject anonymous callers', async () => {
  expect(
    await listRejectedRoutes(server.anonymousClient, 'unauthenticated'),
  ).toEqual(listDocumentedRoutes(({ access }) => access !== 'public'));
});

test.each(Object.entries(operationsByRoute))(
  '%s responds as documented',
  async (route, operation) => {
    const request = await prepareExampleRequest(server, route);

    const response = await sendExampleRequest(
      server.managerClient,
      request,
    ).expect(operation.status);

    if (operation.response) {
      // parse drops undocumented fields, so equality shows that there are none.
      expect(operation.response.parse(response.body)).toEqual(response.body);
    }
    if (operation.fileTypes) {
      expect(operation.fileTypes).toContain(response.type);
    }
  },
);
