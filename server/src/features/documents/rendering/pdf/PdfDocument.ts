import PDFKitDocument from 'pdfkit';

import { readThumbnail } from '../imageFiles';

type Thumbnail = PDFKit.Mixins.ImageSrc | null;

/** Caches the opened thumbnails and each page's fill colour. */
export class PdfDocument extends PDFKitDocument {
  private readonly thumbnailsByPath = new Map<string, Thumbnail>();
  private readonly fillColorsByPage = new Map<PDFKit.PDFPage, string>();

  /** A photo of several lines is read and embedded once. Returns null when the file is unreadable. */
  openThumbnail(thumbnailPath: string): Thumbnail {
    let thumbnail = this.thumbnailsByPath.get(thumbnailPath);
    if (thumbnail === undefined) {
      const content = readThumbnail(thumbnailPath);
      thumbnail = content && this.openImage(content);
      this.thumbnailsByPath.set(thumbnailPath, thumbnail);
    }
    return thumbnail;
  }

  /** Skips a color that the page already has. Do not call it between save and restore: restore does not update the cache. */
  override fillColor(color: string): this {
    if (this.fillColorsByPage.get(this.page) !== color) {
      this.fillColorsByPage.set(this.page, color);
      super.fillColor(color);
    }
    return this;
  }
}
