import sharp from 'sharp';

import type { TestClients } from '../accounts/testUsers';

export function createPhotoBytes({
  color = 'firebrick',
  width = 160,
  height = 120,
} = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

export function createPdfBytes(byteCount = 64): Buffer {
  return Buffer.from('%PDF-1.7\n'.padEnd(byteCount - 6) + '%%EOF\n');
}

export async function uploadTestPhoto(
  server: TestClients,
  content?: Buffer,
): Promise<string> {
  return uploadTestFile(
    server,
    content ?? (await createPhotoBytes()),
    'photo.jpg',
  );
}

export function uploadTestPdf(server: TestClients): Promise<string> {
  return uploadTestFile(server, createPdfBytes(), 'invoice.pdf');
}

async function uploadTestFile(
  server: TestClients,
  content: Buffer,
  fileName: string,
): Promise<string> {
  const response = await server.staffClient
    .post('/media')
    .attach('file', content, fileName)
    .expect(201);
  return response.body.key;
}
