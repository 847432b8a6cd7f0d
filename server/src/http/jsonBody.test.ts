import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function patchProfile(contentType, body) {
  return server.managerClient
    .patch('/company-profile')
    .type(contentType)
    .send(body);
}

test('JSON with another Content-Type is still applied', async () => {
  const response = await patchProfile('text/plain', '{"legalName":"Kulis"}');

  expect(response.body.legalName).toBe('Kulis');
});

test.each([
  ['truncated JSON', 'json', '{"legalName":'],
  ['a form body', 'form', 'legalName=Kulis'],
])('%s is malformed', async (_title, contentType, body) => {
  const response = await patchProfile(contentType, body);

  expect(response.body.code).toBe('malformed_request');
});

test('a body over 1 MB is rejected with the limit named', async () => {
  await patchProfile('json', { terms: 'x'.repeat(1024 * 1024) }).expect(413, {
    code: 'request_too_large',
    message: 'The JSON body exceeds 1048576 bytes (1 MB)',
  });
});

test('a deeply nested unknown field is ignored', async () => {
  const body = `{"extra":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

  await patchProfile('json', body)
    .set('Idempotency-Key', randomUUID())
    .expect(200);
});
