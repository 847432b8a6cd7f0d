import type { Layout } from './layout';
import type { PdfDocument } from './PdfDocument';

const A4_WIDTH = 595.28;
const A4_HEIGHT = 841.89;
const PAGE_MARGIN = 42;
const CONTENT_BOTTOM = A4_HEIGHT - 54;
const FOOTER_TOP = A4_HEIGHT - 40;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;

export function fitsOnPage(height: number, repeatedHeader?: Layout): boolean {
  return height + (repeatedHeader?.height ?? 0) <= CONTENT_BOTTOM - PAGE_MARGIN;
}

/** Draws layouts below one another and adds pages as they fill. */
export class PageWriter {
  private readonly pdf: PdfDocument;
  private cursorY = PAGE_MARGIN;

  constructor(pdf: PdfDocument) {
    this.pdf = pdf;
  }

  /**
   * Splits layout only when it is taller than a page, and not within its last tailHeight points.
   * repeatedHeader starts each page that is added for it.
   */
  writeLayout(layout: Layout, repeatedHeader?: Layout, tailHeight = 0): void {
    if (!fitsOnPage(layout.height, repeatedHeader)) {
      this.writeAcrossPages(layout, repeatedHeader, tailHeight);
      return;
    }
    if (this.cursorY + layout.height > CONTENT_BOTTOM) {
      this.addPage(repeatedHeader);
    }
    this.drawLayout(layout, this.cursorY);
    this.cursorY += layout.height;
  }

  writeFooter(pageIndex: number, footer: Layout): void {
    this.pdf.switchToPage(pageIndex);
    this.drawLayout(footer, FOOTER_TOP);
  }

  writeAcrossPages(
    layout: Layout,
    repeatedHeader?: Layout,
    tailHeight = 0,
  ): void {
    let originY = this.cursorY;
    for (const item of layout.items.toSorted(
      (left, right) => left.y - right.y,
    )) {
      const isInTail =
        item.y + item.height > layout.height - tailHeight &&
        fitsOnPage(layout.height - item.y, repeatedHeader);
      const bottomY = isInTail ? layout.height : item.y + item.height;
      if (originY + bottomY > CONTENT_BOTTOM) {
        this.addPage(repeatedHeader);
        originY = this.cursorY - item.y;
      }
      item.draw(PAGE_MARGIN + item.x, originY + item.y);
    }
    this.cursorY = originY + layout.height;
  }

  private addPage(repeatedHeader?: Layout): void {
    this.pdf.addPage();
    this.cursorY = PAGE_MARGIN;
    if (repeatedHeader) {
      this.writeLayout(repeatedHeader);
    }
  }

  private drawLayout({ items }: Layout, originY: number): void {
    for (const item of items) {
      item.draw(PAGE_MARGIN + item.x, originY + item.y);
    }
  }
}
