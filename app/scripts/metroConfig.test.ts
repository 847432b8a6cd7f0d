function loadMetroConfig(apiUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {
    ...process.env,
    KULIS_API_URL: apiUrl,
  });
  return require('../metro.config');
}

function getTransformOptions(apiUrl, bundleOptions) {
  return loadMetroConfig(apiUrl).transformer.getTransformOptions(
    ['index.js'],
    bundleOptions,
  );
}

test.each([
  undefined,
  'http://kulis.example.com',
  'kulis.example.com',
  'https://',
  'https://kulis.example.com ',
  'https://kulis.example.com:port',
  'https://kulis.example.com?a=1',
])('a release bundle fails with KULIS_API_URL %j', async apiUrl => {
  await expect(getTransformOptions(apiUrl, { dev: false })).rejects.toThrow(
    'requires KULIS_API_URL to be an HTTPS URL',
  );
});

test('a release bundle accepts an HTTPS URL', async () => {
  const options = await getTransformOptions(
    'https://kulis.example.com:8443/api',
    { dev: false },
  );

  expect(options.transform.inlineRequires).toBe(true);
});

test('a debug bundle needs no KULIS_API_URL', async () => {
  const options = await getTransformOptions(undefined, { dev: true });

  expect(options.transform.inlineRequires).toBe(true);
});

test('a changed KULIS_API_URL invalidates the transform cache', () => {
  const firstConfig = loadMetroConfig('https://a.example.com');

  const secondConfig = loadMetroConfig('https://b.example.com');

  expect(secondConfig.cacheVersion).not.toBe(firstConfig.cacheVersion);
});
