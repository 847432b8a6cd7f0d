import createBidi from 'bidi-js';

import { splitGraphemes } from '../textWrap';

export type TextDirection = 'ltr' | 'rtl';

/** Matches consecutive words of script with their vowel marks, joiners and tatweels, but no digits. */
function buildPhrasePattern(script: string): string {
  const word = String.raw`(?:(?=\p{L})\p{sc=${script}}[\p{M}\p{Join_Control}\u0640]*)+`;
  return `${word}(?: ${word})*`;
}

const RIGHT_TO_LEFT_PHRASE = new RegExp(
  `(${buildPhrasePattern('Arabic')}|${buildPhrasePattern('Hebrew')})`,
  'u',
);

const bidi = createBidi();

/** The script of the first letter decides. */
export function getTextDirection(paragraph: string): TextDirection {
  const isRightToLeft =
    hasRightToLeftLetters(paragraph) &&
    bidi.getEmbeddingLevels(paragraph).paragraphs[0].level === 1;
  return isRightToLeft ? 'rtl' : 'ltr';
}

export function hasRightToLeftLetters(text: string): boolean {
  return RIGHT_TO_LEFT_PHRASE.test(text);
}

/**
 * Splits line into graphemes, ordered from left to right by the Unicode Bidirectional Algorithm.
 * A right-to-left phrase stays whole and in logical order, because fontkit joins and reverses its letters.
 */
export function listVisualClusters(
  line: string,
  direction: TextDirection,
): string[] {
  if (direction === 'ltr' && !hasRightToLeftLetters(line)) {
    return splitGraphemes(line);
  }
  const clusters = line
    .split(RIGHT_TO_LEFT_PHRASE)
    .flatMap(part =>
      hasRightToLeftLetters(part) ? part : splitGraphemes(part),
    );
  const embeddingLevels = bidi.getEmbeddingLevels(line, direction);
  const mirroredCharacters = bidi.getMirroredCharactersMap(
    line,
    embeddingLevels.levels,
  );
  const clustersByOffset = new Map<number, string>();
  let offset = 0;
  for (const cluster of clusters) {
    clustersByOffset.set(offset, mirroredCharacters.get(offset) ?? cluster);
    offset += cluster.length;
  }
  return bidi
    .getReorderedIndices(line, embeddingLevels)
    .flatMap(index => clustersByOffset.get(index) ?? []);
}
