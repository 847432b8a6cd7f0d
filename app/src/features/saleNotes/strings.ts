const en = {
  title: 'Notes and photos',
  add: 'Add a note or photo',
  newNote: 'New note',
  text: 'Note',
  placeholder: 'Existing wear, a phone call…',
  photos: 'Photos',
  empty: 'No notes yet',
  emptyHint: 'Record existing wear, signed papers and phone calls here.',
  deleteNote: 'Delete note',
  deleteTitle: 'Delete this note?',
  deleteMessage: 'The history keeps its text, but not its photos.',
};

const tr: typeof en = {
  title: 'Notlar ve fotoğraflar',
  add: 'Not ya da fotoğraf ekle',
  newNote: 'Yeni not',
  text: 'Not',
  placeholder: 'Mevcut yıpranma, telefon görüşmesi…',
  photos: 'Fotoğraflar',
  empty: 'Henüz not yok',
  emptyHint:
    'Mevcut yıpranmaları, imzalı evrakı ve telefon görüşmelerini buraya kaydedin.',
  deleteNote: 'Notu sil',
  deleteTitle: 'Bu not silinsin mi?',
  deleteMessage: 'Metni geçmişte kalır, fotoğrafları kalmaz.',
};

export const saleNotesStrings = { en, tr };
