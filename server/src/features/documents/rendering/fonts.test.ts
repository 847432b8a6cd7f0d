// fontkit is an ES module, which only Node's own loader can require.
const { openSync } = process
  .getBuiltinModule('node:module')
  .createRequire(__filename)('fontkit');

describe.each(['Roboto-Regular.ttf', 'Roboto-Medium.ttf'])('%s', fileName => {
  const font = openSync(
    require.resolve(`@kulis/server/assets/fonts/${fileName}`),
  );

  test('has a glyph for every Turkish letter and the lira sign', () => {
    const { glyphs } = font.layout('ıİğĞüÜşŞöÖçÇâîû₺');

    expect(glyphs.map(glyph => glyph.id)).not.toContain(0);
  });

  test('draws "fi" as two glyphs, so the i keeps its dot', () => {
    expect(font.layout('fi').glyphs).toHaveLength(2);
  });
});
