/** Scales non-negative values to the range of a byte. Cosine similarity does not depend on the scale. */
export function quantizeVector(values: Float32Array): Uint8Array {
  const maximum = Math.max(...values);
  return Uint8Array.from(values, value => Math.round((255 * value) / maximum));
}

export function getCosineSimilarity(
  left: Uint8Array,
  right: Uint8Array,
): number {
  let dotProduct = 0;
  let leftSquareSum = 0;
  let rightSquareSum = 0;
  for (let index = 0; index < left.length; index++) {
    dotProduct += left[index] * right[index];
    leftSquareSum += left[index] * left[index];
    rightSquareSum += right[index] * right[index];
  }
  return dotProduct / Math.sqrt(leftSquareSum * rightSquareSum);
}

export function getDotProduct(left: Uint8Array, right: Uint8Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += left[index] * right[index];
  }
  return sum;
}
