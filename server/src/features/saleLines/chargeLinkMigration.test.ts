import { readFileSync } from 'node:fs';
import path from 'node:path';

import { setUpUpgradedServer } from '@kulis/dev/testing/releases/releasedData';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const MIGRATION_PATH = path.join(
  __dirname,
  '../../../migrations/012_charge_links.sql',
);

/** Returns the name of each charge line with the index of its rental line and its condition. */
async function selectLinks({ context }) {
  const { rows } = await context.pool.query({
    rowMode: 'array',
    text: `SELECT line.item_name, rental_line.position, line.charged_condition
           FROM sale_lines AS line
           JOIN sales ON sales.id = line.sale_id AND follow_up_kind = 'DamageCharge'
           LEFT JOIN sale_lines AS rental_line ON rental_line.id = line.charged_sale_line_id
           ORDER BY line.position`,
  });
  return rows;
}

describe('the released database', () => {
  const server = setUpUpgradedServer();

  test('has its charge lines linked by name or photo', async () => {
    expect(await selectLinks(server)).toEqual([
      ['Çay bardağı (hasarlı)', 2, 'damaged'],
      ['Replacement lamp', 1, 'missing'],
      ['Çay bardağı (kayıp)', 2, 'missing'],
      ['Cleaning', null, null],
    ]);
  });
});

describe('a charge for two lines of missing chairs without photos', () => {
  const server = setUpTestServer();

  let rental;
  let charge;
  beforeEach(async () => {
    rental = await createTestSale(server, {
      status: 'OnRent',
      lines: [3, 1].map(quantity => ({
        itemName: 'Chair',
        quantity,
        unitPrice: '1.00',
      })),
    });
    await saveReturnLines(() => ({ condition: 'missing', returnedQty: 0 }));
    charge = await createTestSale(server, {
      followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
      lines: [1, 3].map(quantity => ({
        itemName: 'Chair (missing)',
        quantity,
        unitPrice: '1.00',
      })),
    });
  });

  function saveReturnLines(getFields) {
    return server.staffClient
      .patch(`/sales/${rental.id}/return-check`)
      .send({
        lines: rental.lines.map(line => ({
          saleLineId: line.id,
          ...getFields(line),
        })),
      })
      .expect(200);
  }

  function repeatMigration() {
    return server.context.pool.query(
      `ALTER TABLE sale_lines DROP charged_sale_line_id, DROP charged_condition;
       ${readFileSync(MIGRATION_PATH, 'utf8')}`,
    );
  }

  test('is linked by its quantities', async () => {
    await repeatMigration();

    expect(await selectLinks(server)).toEqual([
      ['Chair (missing)', 1, 'missing'],
      ['Chair (missing)', 0, 'missing'],
    ]);
  });

  test('is linked by its history after two renames', async () => {
    for (const itemName of ['Seat', 'New seat']) {
      await server.staffClient
        .patch(`/sales/${charge.id}/lines/${charge.lines[0].id}`)
        .send({ itemName });
    }

    await repeatMigration();

    expect((await selectLinks(server))[0]).toEqual(['New seat', 1, 'missing']);
  });

  test('is linked after the chairs came back', async () => {
    await saveReturnLines(line => ({
      condition: 'ok',
      returnedQty: line.quantity,
      expectedVersion: 1,
    }));

    await repeatMigration();

    expect((await selectLinks(server)).map(link => link[2])).toEqual([
      'missing',
      'missing',
    ]);
  });
});
