import { randomUUID } from 'node:crypto';

import {
  createPdfBytes,
  createPhotoBytes,
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const KEY = randomUUID();

const server = setUpTestServer();

function uploadFile(content, fileName, client = server.staffClient) {
  return client
    .post('/media')
    .set('Idempotency-Key', KEY)
    .attach('file', content, fileName);
}

test('a photo is downloaded byte for byte', async () => {
  const content = await createPhotoBytes();
  const key = await uploadTestPhoto(server, content);

  const response = await server.managerClient.get(`/media/${key}`);

  expect(response.type).toBe('image/jpeg');
  expect(response.body).toEqual(content);
});

test('a download is kept out of the HTTP cache of a shared phone', async () => {
  const key = await uploadTestPdf(server);

  await server.staffClient
    .get(`/media/${key}`)
    .expect('Cache-Control', 'no-store');
});

test('concurrent repeats all return the idempotency key as the media key', async () => {
  const responses = await Promise.all(
    [1, 2, 3].map(() => uploadFile(createPdfBytes(), 'invoice.pdf')),
  );

  expect(responses.map(response => response.body.key)).toEqual([KEY, KEY, KEY]);
});

test.each([
  ['the same user', 'idempotency_key_reused', 'staffClient'],
  ['another user', 'duplicate_id', 'managerClient'],
])(
  'other bytes from %s get %s and overwrite nothing',
  async (_title, code, clientName) => {
    await uploadFile(createPdfBytes(64), 'invoice.pdf');

    const response = await uploadFile(
      createPdfBytes(65),
      'invoice.pdf',
      server[clientName],
    );

    expect(response.body.code).toBe(code);
    await server.staffClient
      .get(`/media/${KEY}`)
      .expect('Content-Length', '64');
  },
);

test.each(['Şubat Faturası.PDF', 'Aşk/Ceza #2 "son".pdf', 'tarama'])(
  'a PDF named %j is accepted',
  async fileName => {
    await uploadFile(createPdfBytes(), fileName).expect(201);

    await server.staffClient
      .get(`/media/${KEY}`)
      .expect('Content-Type', 'application/pdf');
  },
);

test('a PDF with a byte order mark before its signature is accepted', async () => {
  const content = Buffer.concat([Buffer.from('\ufeff\r\n'), createPdfBytes()]);

  await uploadFile(content, 'invoice.pdf').expect(201);
});

test('a PDF of exactly 10 MB is stored whole', async () => {
  await uploadFile(createPdfBytes(TEN_MEGABYTES), 'invoice.pdf').expect(201);

  await server.staffClient
    .get(`/media/${KEY}`)
    .expect('Content-Length', '10485760');
});

test('a PDF of one byte more is rejected with the limit named', async () => {
  await uploadFile(createPdfBytes(TEN_MEGABYTES + 1), 'invoice.pdf').expect(
    413,
    { code: 'file_too_large', message: 'file exceeds 10485760 bytes (10 MB)' },
  );
});

test('a photo renamed .pdf is rejected', async () => {
  const response = await uploadFile(
    await createPhotoBytes(),
    'Şubat Faturası.PDF',
  );

  expect(response.body.code).toBe('not_a_pdf');
});

test('a ZIP archive that holds a PDF is rejected', async () => {
  const zipHeader = Buffer.from('PK\x03\x04\x0a\x00\x00\x00invoice.pdf');

  const response = await uploadFile(
    Buffer.concat([zipHeader, createPdfBytes()]),
    'invoice.pdf',
  );

  expect(response.body.code).toBe('not_a_pdf');
});

test('an empty file is rejected', async () => {
  const response = await uploadFile(Buffer.alloc(0), 'invoice.pdf');

  expect(response.body.code).toBe('empty_file');
});

test('a request without a file names the field', async () => {
  const response = await server.staffClient
    .post('/media')
    .field('note', 'none');

  expect(response.body.fieldErrors).toEqual({ file: 'required' });
});

test('a text field beside the file is ignored', async () => {
  await uploadFile(createPdfBytes(), 'invoice.pdf')
    .field('note', 'none')
    .expect(201);
});

test('text fields with nested names are malformed', async () => {
  await uploadFile(createPdfBytes(), 'invoice.pdf')
    .field({ 'a[4294967294]': '1', 'a[b]': '1' })
    .expect(400);
});

test('a file in another field is malformed', async () => {
  await server.staffClient
    .post('/media')
    .attach('photo', createPdfBytes(), 'invoice.pdf')
    .expect(400);
});

test('a multipart body that ends early is malformed', async () => {
  await server.staffClient
    .post('/media')
    .type('multipart/form-data; boundary=part')
    .send(
      '--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7',
    )
    .expect(400);
});

test('a PDF has no thumbnail', async () => {
  const key = await uploadTestPdf(server);

  await server.staffClient.get(`/media/${key}?size=thumbnail`).expect(404);
});

test('an unknown key is not found', async () => {
  await server.staffClient.get(`/media/${KEY}`).expect(404);
});
