const en = {
  author: {
    camera: 'Taken by {{name}}',
    gallery: 'Added from the gallery by {{name}}',
    unknown: 'Added by {{name}}',
  },
  previous: 'Previous photo',
  next: 'Next photo',
  notCached:
    'This photo is not on this phone yet. Connect to the internet to see it.',
  failed: 'The photo could not be loaded. Close it and try again.',
  thumbnailOnly: 'Showing a small copy. The full photo could not be loaded.',
};

const tr: typeof en = {
  author: {
    camera: 'Çeken: {{name}}',
    gallery: 'Galeriden ekleyen: {{name}}',
    unknown: 'Ekleyen: {{name}}',
  },
  previous: 'Önceki fotoğraf',
  next: 'Sonraki fotoğraf',
  notCached:
    'Bu fotoğraf henüz bu telefonda yok. Görmek için internete bağlanın.',
  failed: 'Fotoğraf yüklenemedi. Kapatıp tekrar deneyin.',
  thumbnailOnly: 'Küçük kopya gösteriliyor. Fotoğrafın aslı yüklenemedi.',
};

export const photoViewerStrings = { en, tr };
