import { findObjectViews } from './objectViews';

/** The similarity of two photos is the cosine of the difference of their angles. */
function createPhoto(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { photoKey: degrees, vector: [Math.cos(radians), Math.sin(radians)] };
}

function createRental(saleId, ...angles) {
  return { saleId, photoKey: angles[0], views: angles.map(createPhoto) };
}

/** The line's own photo has the angle 0. */
function findViewAngles(rentals, otherLineAngles = []) {
  return findObjectViews(
    createPhoto(0),
    otherLineAngles.map(createPhoto),
    rentals,
  ).map(view => view.photoKey);
}

test('the only object of a name gets the views of its rental, however unlike they are', () => {
  expect(findViewAngles([createRental('a', 70, 80)])).toEqual([70, 80]);
});

test('rentals after the most similar one count only if they are close', () => {
  expect(
    findViewAngles([
      createRental('a', 70),
      createRental('b', 30),
      createRental('c', 20),
    ]),
  ).toEqual([20, 30]);
});

test('of two lines of one earlier sale, only the more similar counts', () => {
  expect(
    findViewAngles([createRental('a', 40), createRental('a', 10, 60)]),
  ).toEqual([10, 60]);
});

test('two about equally similar lines of one earlier sale give no view', () => {
  expect(
    findViewAngles([createRental('a', 20), createRental('a', -22)]),
  ).toEqual([]);
});

test('a rental that is nearer to another line of the item gives no view', () => {
  expect(findViewAngles([createRental('a', 30)], [40])).toEqual([]);
});

test("rentals that only repeat the line's photo displace no other", () => {
  const rentals = [...'abc'].map(saleId => createRental(saleId, 0));

  expect(findViewAngles([...rentals, createRental('d', 0, 60)])).toEqual([60]);
});

test('at most three rentals count', () => {
  const rentals = [10, 20, 30, 40].map(angle =>
    createRental(`sale-${angle}`, angle),
  );

  expect(findViewAngles(rentals)).toEqual([10, 20, 30]);
});
