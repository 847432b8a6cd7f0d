import { buffer } from 'node:stream/consumers';

import type { Font } from 'fontkit';
import PDFDocument from 'pdfkit';

import type { IsoDate, Language } from '@kulis/domain';

import { FONTS } from '../fonts';
import { LABELS } from '../labels';
import { type Block, buildRow, buildStack } from './layout';
import { CONTENT_WIDTH, PageWriter } from './PageWriter';
import { buildText, TEXT_STYLES } from './text';

declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** PDFKit also accepts a parsed font; @types/pdfkit lacks this overload. */
      registerFont(name: string, font: Font): this;
    }
  }
}

/** Pages break between blocks. */
export interface Section {
  blocks: Block[];
  /** Drawn above the first block and again on every further page of the section. */
  header?: Block;
}

interface PdfFile {
  title: string;
  language: Language;
  issueDate: IsoDate;
  sections: Section[];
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

function writeSection(
  pdf: PDFKit.PDFDocument,
  writer: PageWriter,
  { blocks, header }: Section,
): void {
  const headerLayout = header?.(pdf, CONTENT_WIDTH);
  for (const [index, block] of blocks.entries()) {
    if (header && index === 0) {
      writer.writeLayout(buildStack([header, block])(pdf, CONTENT_WIDTH));
    } else {
      writer.writeLayout(block(pdf, CONTENT_WIDTH), headerLayout);
    }
  }
}

export function writePdf(file: PdfFile): Promise<Buffer> {
  const pdf = new PDFDocument({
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
  for (const section of file.sections) {
    writeSection(pdf, writer, section);
  }
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const footer = buildFooter(file, pageIndex + 1, pageCount);
    writer.writeFooter(pageIndex, footer(pdf, CONTENT_WIDTH));
  }
  pdf.end();
  return buffer(pdf);
}
