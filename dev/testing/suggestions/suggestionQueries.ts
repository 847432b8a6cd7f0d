import type { Pool } from 'pg';

import type { TestClients } from '../accounts/testUsers';
import { waitUntil } from '../waitUntil';

export function waitForEmbedding(pool: Pool, photoKey: string): Promise<void> {
  return waitUntil(async () => {
    const { rows } = await pool.query(
      'SELECT FROM photo_embeddings WHERE photo_key = $1',
      [photoKey],
    );
    return rows.length > 0;
  });
}

export async function fetchSuggestedNames(
  server: TestClients,
  photoKey: string,
): Promise<string[]> {
  const response = await server.staffClient
    .post('/suggest/item-name')
    .send({ photoKey })
    .expect(200);
  return response.body.suggestedNames;
}
