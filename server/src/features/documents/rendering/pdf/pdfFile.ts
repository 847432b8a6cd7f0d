import { toBytes } from 'pdfkit/output';

import type { IsoDate, Language } from '@kulis/domain';

import { FONTS } from '../fonts';
import { LABELS } from '../labels';
import { type Block, buildRow, buildSpacer, buildStack } from './layout';
import { CONTENT_WIDTH, fitsOnPage, PageWriter } from './PageWriter';
import { PdfDocument } from './PdfDocument';
import { buildText, TEXT_STYLES } from './text';

const CLOSING_GAP = 14;
/** How much of a block that is split across pages stays with the closing: about two lines of text. */
const MIN_TAIL_HEIGHT = 30;

/** Pages break between blocks. */
export interface Section {
  blocks: Block[];
  /** Drawn above the first block and again on every further page of the section. */
  header?: Block;
  /** For a document of several signed parts. */
  closing?: Closing;
}

/** Ends a document, in this order, on the page of the last section's last block. */
export interface Closing {
  summary?: Block;
  /** Printed above the last section instead when the closing would not fit on one page with it. */
  terms?: Block;
  signatures?: Block;
}

interface PdfFile {
  title: string;
  language: Language;
  issueDate: IsoDate;
  sections: Section[];
  closing: Closing;
  footerText: string;
}

function buildFooter(
  { footerText, language }: PdfFile,
  pageNumber: number,
  pageCount: number,
): Block {
  const pageText = `${LABELS[language].page} ${pageNumber} / ${pageCount}`;
  return buildRow([
    { block: buildText(footerText, TEXT_STYLES.footer) },
    {
      block: buildText(pageText, { ...TEXT_STYLES.footer, alignment: 'right' }),
      width: 80,
    },
  ]);
}

function buildClosing({ summary, terms, signatures }: Closing): Block {
  return buildStack(
    [summary, terms, signatures].flatMap(block =>
      block ? [buildSpacer(CLOSING_GAP), block] : [],
    ),
  );
}

/** closingBlock stays on the page where the last block ends. */
function writeSection(
  pdf: PdfDocument,
  writer: PageWriter,
  { blocks, header }: Section,
  closingBlock = buildSpacer(0),
): void {
  const headerLayout = header?.(pdf, CONTENT_WIDTH);
  const closingLayout = closingBlock(pdf, CONTENT_WIDTH);
  for (const [index, block] of blocks.entries()) {
    const isLast = index === blocks.length - 1;
    const body = isLast ? buildStack([block, () => closingLayout]) : block;
    const tailHeight = isLast ? closingLayout.height + MIN_TAIL_HEIGHT : 0;
    if (header && index === 0) {
      const layout = buildStack([header, body])(pdf, CONTENT_WIDTH);
      writer.writeLayout(layout, undefined, tailHeight);
    } else {
      writer.writeLayout(body(pdf, CONTENT_WIDTH), headerLayout, tailHeight);
    }
  }
}

function writeClosedSection(
  pdf: PdfDocument,
  writer: PageWriter,
  section: Section,
  closing: Closing,
): void {
  const { blocks, header = buildSpacer(0) } = section;
  const { terms, ...otherParts } = closing;
  const lastPage = buildStack([
    header,
    ...blocks.slice(-1),
    buildClosing(closing),
  ]);
  if (!terms || fitsOnPage(lastPage(pdf, CONTENT_WIDTH).height)) {
    writeSection(pdf, writer, section, buildClosing(closing));
    return;
  }
  writer.writeAcrossPages(
    buildStack([terms, buildSpacer(CLOSING_GAP)])(pdf, CONTENT_WIDTH),
  );
  writeSection(pdf, writer, section, buildClosing(otherParts));
}

export function writePdf(file: PdfFile): Promise<Uint8Array> {
  const pdf = new PdfDocument({
    size: 'A4',
    lang: file.language,
    // Without the time of day, an unchanged document has the same bytes and its file is reused.
    info: {
      Title: file.title,
      Creator: 'Kulis',
      CreationDate: new Date(file.issueDate),
    },
    // An empty name skips loading the default font, Helvetica.
    font: '',
    // The footers need the page count.
    bufferPages: true,
  });
  for (const [name, font] of Object.entries(FONTS)) {
    pdf.registerFont(name, font);
  }
  const writer = new PageWriter(pdf);
  const sections = file.sections.filter(({ blocks }) => blocks.length > 0);
  for (const section of sections) {
    const defaultClosing = section === sections.at(-1) ? file.closing : {};
    writeClosedSection(pdf, writer, section, section.closing ?? defaultClosing);
  }
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const footer = buildFooter(file, pageIndex + 1, pageCount);
    writer.writeFooter(pageIndex, footer(pdf, CONTENT_WIDTH));
  }
  const content = toBytes(pdf);
  pdf.end();
  return content;
}
