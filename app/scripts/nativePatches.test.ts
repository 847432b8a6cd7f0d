import { readFileSync } from 'node:fs';
import path from 'node:path';

// Kotlin and Java cannot run in these tests, so they read the source that Gradle compiles.
const CRYPTO_MANAGER_PATH = path.join(
  __dirname,
  '../../node_modules/react-native-sensitive-info/android/src/main/java/com/sensitiveinfo/internal/crypto/CryptoManager.kt',
);
const PICKER_UTILS_PATH = path.join(
  __dirname,
  '../../node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
);

test("the session's Keystore key needs no screen lock", () => {
  const [generateKeySource] = readFileSync(CRYPTO_MANAGER_PATH, 'utf8').match(
    /private fun generateKey\([^]*?\n {2}}\n/,
  );

  expect(generateKeySource).toContain('keyGenerator.generateKey()');
  expect(generateKeySource).not.toContain('setUnlockedDeviceRequired');
});

test('the gallery makes no second copy of a photo', () => {
  const [getOriginalFilePathSource] = readFileSync(
    PICKER_UTILS_PATH,
    'utf8',
  ).match(/static String getOriginalFilePath\([^]*?\n {4}}\n/);

  expect(getOriginalFilePathSource).not.toContain('getAppSpecificStorageUri');
});

test('the gallery deletes a partial copy of a photo', () => {
  const [copyUriSource] = readFileSync(PICKER_UTILS_PATH, 'utf8').match(
    /static void copyUri\([^]*?\n {4}}\n/,
  );

  expect(copyUriSource).toMatch(
    /catch \(IOException e\) {[^}]*deleteFile\(toUri\);/,
  );
});
