import type { Item } from '@kulis/domain';

import type { SeedApi } from './SeedApi';

/** The open costume quote needs a fifth crown. The other items suffice. */
const OWNED_QUANTITIES = {
  'Sahne tacı': 4,
  'Asker miğferi': 60,
  'Ceviz sandalye': 40,
  'Silindir şapka': 24,
};

export async function seedOwnedQuantities(api: SeedApi): Promise<void> {
  const client = await api.signInAt('manager', -1, '18:30');
  for (const [itemName, ownedQuantity] of Object.entries(OWNED_QUANTITIES)) {
    const { body } = await client.get('/items').query({ search: itemName });
    const { id } = body.items.find((item: Item) => item.itemName === itemName);
    await client.patch(`/items/${id}`).send({ ownedQuantity });
  }
}
