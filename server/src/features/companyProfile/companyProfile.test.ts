import {
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function patchProfile(changes) {
  return server.managerClient.patch('/company-profile').send(changes);
}

test('every field is stored', async () => {
  const profile = {
    legalName: 'Kulis Kostüm Ltd. Şti.',
    logoKey: await uploadTestPhoto(server),
    address: 'Sanayi Caddesi 1\nİstanbul',
    phone: '+90 212 000 00 00',
    taxOffice: 'Şişli',
    taxNo: '0123456789',
    iban: 'TR330006100519786457841326',
    quoteValidityDays: 14,
    terms: 'Peşin ödeme',
    vatRate: '20.00',
    paymentTermDays: 30,
  };

  await patchProfile(profile).expect(200, profile);

  await server.managerClient.get('/company-profile').expect(200, profile);
});

test('a PATCH changes only the fields that it names', async () => {
  await patchProfile({ legalName: 'Kulis', vatRate: '20' });

  const response = await patchProfile({ vatRate: null });

  expect(response.body).toMatchObject({ legalName: 'Kulis', vatRate: null });
});

test('an IBAN is stored in upper case without spaces', async () => {
  const response = await patchProfile({
    iban: 'tr33 0006 1005 1978 6457 8413 26',
  });

  expect(response.body.iban).toBe('TR330006100519786457841326');
});

test('an IBAN pasted with direction marks is accepted', async () => {
  const response = await patchProfile({
    iban: '\u202aTR33 0006 1005 1978 6457 8413 26\u202c',
  });

  expect(response.body.iban).toBe('TR330006100519786457841326');
});

test.each([
  ['iban', 'TR330006100519786457841327', 'invalid_iban'],
  ['vatRate', '100.01', 'invalid_vat_rate'],
  ['vatRate', 'twenty', 'invalid_amount'],
  ['quoteValidityDays', 0, 'invalid_validity_days'],
  ['quoteValidityDays', 366, 'invalid_validity_days'],
  ['paymentTermDays', -1, 'invalid_payment_term'],
  ['paymentTermDays', 366, 'invalid_payment_term'],
])('%s %j is rejected as %s', async (field, value, code) => {
  const response = await patchProfile({ [field]: value });

  expect(response.body.fieldErrors).toEqual({ [field]: code });
});

test('a PDF cannot be the logo', async () => {
  const response = await patchProfile({ logoKey: await uploadTestPdf(server) });

  expect(response.body.fieldErrors).toEqual({ logoKey: 'unknown_reference' });
});

test('staff read the VAT rate from the reference data', async () => {
  await patchProfile({ vatRate: '20' });

  await server.staffClient.get('/reference-data').expect({
    firms: [],
    warehouses: [],
    archivedFirms: [],
    archivedWarehouses: [],
    mergedFirms: [],
    terms: null,
    vatRate: '20.00',
    businessTimeZone: 'Europe/Istanbul',
  });
});
