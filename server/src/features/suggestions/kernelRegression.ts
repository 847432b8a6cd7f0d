import { Matrix, solve } from 'ml-matrix';

import type { PhotoEmbedding } from './embeddings/repository';
import { getDotProduct } from './embeddings/vectors';

const DESCRIPTOR_WEIGHTS = [
  ['vector', 1],
  ['textureVector', 1],
  ['colorHistogram', 0.3],
] as const;
const RIDGE_PENALTY = 0.3;
/** Rounding gives equal photos equal weights, so that the caller's order breaks their tie. */
const WEIGHT_DECIMAL_COUNT = 6;

/**
 * Expresses photo as a weighted sum of neighbors by kernel ridge regression, and returns their weights.
 * What many neighbors have in common, such as a backdrop, adds little to the weight of any one.
 * The cost is cubic in neighbors.length.
 */
export function calculateRegressionWeights(
  photo: PhotoEmbedding,
  neighbors: PhotoEmbedding[],
): number[] {
  const count = neighbors.length;
  if (count === 0) {
    return [];
  }
  const kernel = buildKernel([photo, ...neighbors]);
  const neighborKernel = kernel
    .subMatrix(1, count, 1, count)
    .add(Matrix.eye(count, count, RIDGE_PENALTY));
  return solve(neighborKernel, kernel.subMatrix(1, count, 0, 0))
    .to1DArray()
    .map(weight => Number(weight.toFixed(WEIGHT_DECIMAL_COUNT)));
}

/** Returns the weighted mean of the similarities of the descriptors that every photo has. */
function buildKernel(photos: PhotoEmbedding[]): Matrix {
  const kernel = Matrix.zeros(photos.length, photos.length);
  let weightSum = 0;
  for (const [name, weight] of DESCRIPTOR_WEIGHTS) {
    const descriptors = photos.map(photo => photo[name]);
    if (descriptors.every(descriptor => descriptor !== null)) {
      kernel.add(centerCosines(buildCosineMatrix(descriptors)).mul(weight));
      weightSum += weight;
    }
  }
  return kernel.div(weightSum);
}

function buildCosineMatrix(descriptors: Uint8Array[]): Matrix {
  const products = Matrix.zeros(descriptors.length, descriptors.length);
  for (let row = 0; row < descriptors.length; row++) {
    for (let column = 0; column <= row; column++) {
      const product = getDotProduct(descriptors[row], descriptors[column]);
      products.set(row, column, product).set(column, row, product);
    }
  }
  return convertToCosines(products);
}

/**
 * Returns the cosines after the neighbors' mean is subtracted from every unit vector. Row 0, the query,
 * counts as a zero vector in that mean, so that a single neighbor is not centred to zero.
 */
function centerCosines(cosines: Matrix): Matrix {
  const size = cosines.rows;
  const meanWeights = Matrix.ones(size, 1).div(size).set(0, 0, 0);
  const productsWithMean = cosines.mmul(meanWeights);
  return convertToCosines(
    cosines
      .subColumnVector(productsWithMean)
      .subRowVector(productsWithMean)
      .add(productsWithMean.dot(meanWeights)),
  );
}

function convertToCosines(dotProducts: Matrix): Matrix {
  const norms = dotProducts.diag().map(Math.sqrt);
  return dotProducts.divRowVector(norms).divColumnVector(norms);
}
