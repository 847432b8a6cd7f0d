import { computeColorHistogram } from './colorHistogram';
import { getCosineSimilarity } from './vectors';

function compareColors(leftRgb, rightRgb) {
  const [left, right] = [leftRgb, rightRgb].map(rgb =>
    computeColorHistogram(Buffer.alloc(224 * 224 * 3, Buffer.from(rgb))),
  );
  return getCosineSimilarity(left, right);
}

test('one colour in slightly different light has the same histogram', () => {
  expect(compareColors([200, 40, 30], [230, 55, 40])).toBe(1);
});

test.each([
  ['hue', [30, 40, 200]],
  ['saturation', [200, 170, 165]],
  ['value', [60, 12, 9]],
])('a colour of another %s shares no bin', (_component, rgb) => {
  expect(compareColors([200, 40, 30], rgb)).toBe(0);
});
