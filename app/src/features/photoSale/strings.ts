const en = {
  title: 'Photo sale',
  hintTitle: 'One photo per item',
  hintMessage:
    'Name each photo here at once, or shoot them all and name them later.',
  namePlaceholder: 'Type a name',
  photoPosition: 'Photo {{position}} of {{count}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  backToCamera: 'Back to camera',
  hideKeyboard: 'Hide keyboard',
  discardPhoto: 'Discard photo',
  reviewPhotos: 'Move or discard the photos',
  movableLater_one:
    '{{count}} photo has no name. You can move it to a new draft once your changes are sent.',
  movableLater_other:
    '{{count}} photos have no name. You can move them to a new draft once your changes are sent.',
  discardTitle: 'Discard this photo?',
  editAddedLine: 'Added {{itemName}}, {{amounts}}. Edit',
};

const tr: typeof en = {
  title: 'Fotoğraflı satış',
  hintTitle: 'Her ürüne bir fotoğraf',
  hintMessage:
    'Her fotoğrafı burada hemen adlandırın ya da hepsini çekip sonra adlandırın.',
  namePlaceholder: 'Bir ad yazın',
  photoPosition: 'Fotoğraf {{position}} / {{count}}',
  previousPhoto: 'Önceki fotoğraf',
  nextPhoto: 'Sonraki fotoğraf',
  backToCamera: 'Kameraya dön',
  hideKeyboard: 'Klavyeyi kapat',
  discardPhoto: 'Fotoğrafı sil',
  reviewPhotos: 'Fotoğrafları taşı ya da sil',
  movableLater_one:
    '{{count}} fotoğrafın adı yok. Değişiklikleriniz gönderilince yeni bir taslağa taşıyabilirsiniz.',
  movableLater_other:
    '{{count}} fotoğrafın adı yok. Değişiklikleriniz gönderilince yeni bir taslağa taşıyabilirsiniz.',
  discardTitle: 'Bu fotoğraf silinsin mi?',
  editAddedLine: '{{itemName}} eklendi, {{amounts}}. Düzenle',
};

export const photoSaleStrings = { en, tr };
