import type { Test } from 'supertest';

import type { Firm, FirmInput } from '@kulis/domain';

import type { TestClients } from '../accounts/testUsers';

export async function createTestFirm(
  server: TestClients,
  input: FirmInput,
): Promise<Firm> {
  const response = await server.managerClient
    .post('/firms')
    .send(input)
    .expect(201);
  return response.body;
}

export function postFirmMerge(
  server: TestClients,
  firmId: string,
  targetFirmId: string,
): Test {
  return server.managerClient
    .post(`/firms/${firmId}/merge`)
    .send({ targetFirmId });
}

/** Archives the firm or the warehouse at path. */
export function archiveRecord(server: TestClients, path: string): Test {
  return server.managerClient
    .patch(path)
    .send({ isArchived: true })
    .expect(200);
}
