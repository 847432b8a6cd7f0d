import { calculateRegressionWeights } from './kernelRegression';

function createPhoto(vector, textureVector = vector) {
  return { vector, textureVector, colorHistogram: vector };
}

test('a single neighbor that equals the photo weighs 1 / (1 + the ridge penalty)', () => {
  const photo = createPhoto([3, 4]);

  expect(calculateRegressionWeights(photo, [photo])).toEqual([0.769231]);
});

test('equal neighbors get equal weights', () => {
  const photo = createPhoto([3, 4]);

  expect(calculateRegressionWeights(photo, [photo, photo])).toEqual([
    0.434783, 0.434783,
  ]);
});

test('the texture vector separates neighbors with equal vectors', () => {
  const photo = createPhoto([3, 4], [1, 0]);

  const [otherWeight, equalWeight] = calculateRegressionWeights(photo, [
    createPhoto([3, 4], [0, 1]),
    photo,
  ]);

  expect(equalWeight - otherWeight).toBeGreaterThan(0.5);
});

test('texture vectors are ignored while one neighbor lacks its own', () => {
  const photo = createPhoto([3, 4], [1, 0]);

  expect(
    calculateRegressionWeights(photo, [createPhoto([3, 4], null), photo]),
  ).toEqual([0.434783, 0.434783]);
});
