import { readFileSync } from 'node:fs';
import path from 'node:path';

// Kotlin cannot run in these tests, so they read the source that Gradle compiles.
const CRYPTO_MANAGER_PATH = path.join(
  __dirname,
  '../../node_modules/react-native-sensitive-info/android/src/main/java/com/sensitiveinfo/internal/crypto/CryptoManager.kt',
);

test("the session's Keystore key needs no screen lock", () => {
  const [generateKeySource] = readFileSync(CRYPTO_MANAGER_PATH, 'utf8').match(
    /private fun generateKey\([^]*?\n {2}}\n/,
  );

  expect(generateKeySource).toContain('keyGenerator.generateKey()');
  expect(generateKeySource).not.toContain('setUnlockedDeviceRequired');
});
