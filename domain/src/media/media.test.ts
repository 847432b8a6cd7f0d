import { hasPdfSignature } from './media';

function buildFileBytes(header) {
  return Uint8Array.from(`${header}%PDF-1.7\n`, character =>
    character.charCodeAt(0),
  );
}

test.each([
  ['a MacBinary header', '\0\x0aFatura.pdf'.padEnd(128, '\0')],
  ['HTTP headers', 'HTTP/1.1 200 OK\r\n\r\n'],
  ['1,019 NUL bytes', '\0'.repeat(1019)],
])('a PDF signature after %s is accepted', (_description, header) => {
  expect(hasPdfSignature(buildFileBytes(header))).toBe(true);
});

test.each([
  ['a ZIP header', 'PK\x03\x04\x0a\0\0\0Fatura.pdf'],
  ['a tar header', `${'Fatura.pdf'.padEnd(257, '\0')}ustar`.padEnd(512, '\0')],
  ['the start of a JPEG comment', '\xff\xd8\xff\xfe\0\x20'],
  ['1,020 NUL bytes', '\0'.repeat(1020)],
])('a PDF signature after %s is rejected', (_description, header) => {
  expect(hasPdfSignature(buildFileBytes(header))).toBe(false);
});
