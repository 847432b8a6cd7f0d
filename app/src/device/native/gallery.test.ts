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
    assets: [{ uri: 'file:///b.jpg' }, { uri: 'file:///a.png' }],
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

test('a photo without a URI rejects instead of being dropped', async () => {
  await expect(
    pickPhotos({ assets: [{ uri: 'file:///a.jpg' }, {}] }),
  ).rejects.toThrow('no uri at index 1');
});
