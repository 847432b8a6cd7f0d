import { once } from 'node:events';
import { createServer, get, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createDisconnectSignal } from './disconnectSignal';

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

async function openRequest() {
  const { port } = server.address() as AddressInfo;
  const request = get({ host: '127.0.0.1', port, agent: false });
  request.on('error', () => {});
  const response: ServerResponse = (await once(server, 'request'))[1];
  return { request, response };
}

test('the signal aborts when the client disconnects', async () => {
  const { request, response } = await openRequest();
  const signal = createDisconnectSignal(response);

  request.destroy();
  await once(response, 'close');

  expect(signal.aborted).toBe(true);
});

test('a signal created after the disconnect is already aborted', async () => {
  const { request, response } = await openRequest();

  request.destroy();
  await once(response, 'close');

  expect(createDisconnectSignal(response).aborted).toBe(true);
});

test('the signal does not abort when the response completes', async () => {
  const { response } = await openRequest();
  const signal = createDisconnectSignal(response);

  await once(response.end(), 'close');

  expect(signal.aborted).toBe(false);
});
