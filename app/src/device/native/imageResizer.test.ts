import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/Documents' } },
}));

const { createResizedImage } = NativeImageResizer;
const PHOTO = { directory: 'documents', fileName: 'a.jpg' };

beforeEach(() => {
  createResizedImage.mockResolvedValue({ uri: 'file:///Caches/b.jpg' });
});

test('compressPhoto resolves to the URI of the result', async () => {
  expect(await imageResizer.compressPhoto(PHOTO)).toBe('file:///Caches/b.jpg');
});

test('a photo becomes a JPEG of at most 1600 pixels at quality 70', async () => {
  await imageResizer.compressPhoto(PHOTO);

  expect(createResizedImage).toHaveBeenLastCalledWith(
    'file:///Documents/documents/a.jpg',
    1600,
    1600,
    'JPEG',
    70,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('an undecodable file rejects', async () => {
  createResizedImage.mockRejectedValue(
    new Error('Unable to load source image'),
  );

  await expect(imageResizer.compressPhoto(PHOTO)).rejects.toThrow(
    'Unable to load source image',
  );
});
