// What PDFKit 0.21 has and @types/pdfkit lacks.

declare module 'pdfkit/output' {
  export function toBytes(pdf: PDFKit.PDFDocument): Promise<Uint8Array>;
}

declare namespace PDFKit.Mixins {
  interface PDFFont {
    registerFont(name: string, font: import('fontkit').Font): this;
  }

  interface PDFImage {
    openImage(source: ImageSrc): ImageSrc;
  }
}
