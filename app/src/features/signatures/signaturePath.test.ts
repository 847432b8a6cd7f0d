import { signaturePathSchema } from '@kulis/domain';

import { extendStroke, startStroke, toCanvasPoint } from './signaturePath';

test('a point is scaled from the pad to the canvas', () => {
  expect(toCanvasPoint({ x: 150, y: 30.2 }, 300)).toEqual({ x: 450, y: 91 });
});

test('a point outside the pad moves to its edge', () => {
  expect(toCanvasPoint({ x: -20, y: 700 }, 300)).toEqual({ x: 0, y: 540 });
});

test('a resting finger adds no point', () => {
  expect(extendStroke('M10 10L10 10', { x: 11, y: 12 })).toBe('M10 10L10 10');
});

test('endless drawing leaves a path that the server accepts', () => {
  let path = '';

  for (let index = 0; index < 5000; index++) {
    const point = { x: 100 + (index % 2) * 700, y: 500 };
    path = index % 7 ? extendStroke(path, point) : startStroke(path, point);
  }

  expect(signaturePathSchema.safeParse(path).success).toBe(true);
});
