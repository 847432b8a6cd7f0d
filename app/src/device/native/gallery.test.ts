import { launchImageLibrary } from 'react-native-image-picker';

import { gallery } from './gallery';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

function pickPhotos(response, allowsMultiple = true) {
  launchImageLibrary.mockResolvedValue(response);
  return gallery.pickPhotos({ allowsMultiple });
}

test('picked photos resolve to their URIs in order', async () => {
  const uris = await pickPhotos({
    assets: [
      { uri: 'file:///b.jpg', fileSize: 10 },
      { uri: 'file:///a.png', fileSize: 10 },
    ],
  });

  expect(uris).toEqual(['file:///b.jpg', 'file:///a.png']);
});

test.each([
  [true, 0],
  [false, 1],
])(
  'allowsMultiple %s sets selectionLimit %d',
  async (allowsMultiple, expectedLimit) => {
    await pickPhotos({ assets: [] }, allowsMultiple);

    expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(
      expectedLimit,
    );
  },
);

test('a cancellation resolves to no URIs', async () => {
  expect(await pickPhotos({ didCancel: true })).toEqual([]);
});

test.each(['permission', 'others'])('errorCode %s rejects', async errorCode => {
  await expect(pickPhotos({ errorCode })).rejects.toThrow(
    `errorCode ${errorCode}`,
  );
});

test.each([
  ['iOS wrote no file', { uri: 'file:///a.jpg', width: 0, height: 0 }],
  [
    'Android left an empty file',
    { uri: 'file:///a.jpg', fileSize: 0, width: -1, height: -1 },
  ],
])('a photo for which %s resolves to null', async (_description, asset) => {
  const uris = await pickPhotos({
    assets: [asset, { uri: 'file:///b.jpg', fileSize: 10 }],
  });

  expect(uris).toEqual([null, 'file:///b.jpg']);
});

test('photos are requested in their current format', async () => {
  await pickPhotos({ assets: [] });

  expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe(
    'current',
  );
});
