import type { PdfDocument } from './PdfDocument';

/** One drawing operation, positioned from the top left corner of its layout. All lengths are in points. */
interface LayoutItem {
  x: number;
  y: number;
  height: number;
  draw(pageX: number, pageY: number): void;
}

export interface Layout {
  height: number;
  /** In reading order. */
  items: LayoutItem[];
}

/** A part of a document. It is measured for a width before anything is drawn. */
export type Block = (pdf: PdfDocument, width: number) => Layout;

export interface Column {
  block: Block;
  /** Columns without a width share the remaining space equally. */
  width?: number;
}

export type Alignment = 'left' | 'center' | 'right';

export function getAlignmentOffset(
  alignment: Alignment,
  freeWidth: number,
): number {
  return { left: 0, center: freeWidth / 2, right: freeWidth }[alignment];
}

export function translateItems(
  { items }: Layout,
  x: number,
  y: number,
): LayoutItem[] {
  return items.map(item => ({
    x: item.x + x,
    y: item.y + y,
    height: item.height,
    draw: item.draw,
  }));
}

export function buildSpacer(height: number): Block {
  return () => ({ height, items: [] });
}

/** An empty block takes no gap. */
export function buildStack(blocks: Block[], gap = 0): Block {
  return (pdf, width) => {
    const items: LayoutItem[] = [];
    let height = 0;
    for (const block of blocks) {
      const layout = block(pdf, width);
      const y = height > 0 && layout.height > 0 ? height + gap : height;
      items.push(...translateItems(layout, 0, y));
      height = y + layout.height;
    }
    return { height, items };
  };
}

function calculateColumnWidths(
  columns: Column[],
  totalWidth: number,
): number[] {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const flexibleCount = columns.filter(
    ({ width }) => width === undefined,
  ).length;
  return columns.map(
    ({ width }) => width ?? (totalWidth - fixedWidth) / flexibleCount,
  );
}

export function buildRow(
  columns: Column[],
  gap = 0,
  verticalAlignment: 'top' | 'middle' = 'top',
): Block {
  return (pdf, width) => {
    const widths = calculateColumnWidths(
      columns,
      width - gap * (columns.length - 1),
    );
    const layouts = columns.map(({ block }, index) =>
      block(pdf, widths[index]),
    );
    const height = Math.max(0, ...layouts.map(layout => layout.height));
    const items: LayoutItem[] = [];
    let x = 0;
    for (const [index, layout] of layouts.entries()) {
      const y = verticalAlignment === 'top' ? 0 : (height - layout.height) / 2;
      items.push(...translateItems(layout, x, y));
      x += widths[index] + gap;
    }
    return { height, items };
  };
}
