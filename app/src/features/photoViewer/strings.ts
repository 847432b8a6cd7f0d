const en = {
  notCached:
    'This photo is not on this phone yet. Connect to the internet to see it.',
  failed: 'The photo could not be loaded.',
  thumbnailOnly: 'Showing a small copy. The full photo could not be loaded.',
};

const tr: typeof en = {
  notCached:
    'Bu fotoğraf henüz bu telefonda yok. Görmek için internete bağlanın.',
  failed: 'Fotoğraf yüklenemedi.',
  thumbnailOnly: 'Küçük kopya gösteriliyor. Fotoğrafın aslı yüklenemedi.',
};

export const photoViewerStrings = { en, tr };
