type LinePredicate = (text: string) => boolean;

const graphemeSegmenter = new Intl.Segmenter();

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function fillLines(fragments: string[], fitsOnLine: LinePredicate): string[] {
  const lines = fragments.slice(0, 1);
  for (const fragment of fragments.slice(1)) {
    const extendedLine = lines[lines.length - 1] + fragment;
    if (fitsOnLine(extendedLine.trimEnd())) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(fragment);
    }
  }
  return lines;
}

/** Breaks at spaces. As in a spreadsheet, a word that is too wide starts a line and is broken inside. */
export function wrapParagraph(
  paragraph: string,
  fitsOnLine: LinePredicate,
): string[] {
  const fragments = paragraph
    .split(/(?<= )/)
    .flatMap(word =>
      fitsOnLine(word.trimEnd())
        ? [word]
        : fillLines(splitGraphemes(word), fitsOnLine),
    );
  return fillLines(fragments, fitsOnLine).map(line => line.trimEnd());
}
