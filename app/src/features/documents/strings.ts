const en = {
  quoteFiles: 'Quote files',
  revision: 'Revision {{revision}}',
  format: {
    pdf: 'PDF',
    xlsx: 'Excel',
  },
  language: {
    en: 'English',
    tr: 'Turkish',
  },
  chooseLanguage: {
    en: 'In English…',
    tr: 'In Turkish…',
  },
  downloadFailed: {
    title: 'The quote is ready, but was not downloaded',
    message:
      '{{reason}}\n\nThe quote is kept in this sale’s “Earlier quote files”.',
    retry: 'Download again',
    later: 'Later',
  },
  noFiles: 'No quote exported yet',
  noFilesHint:
    'Every quote that you export is kept here, so you can share it again.',
};

const tr: typeof en = {
  quoteFiles: 'Teklif dosyaları',
  revision: 'Revizyon {{revision}}',
  format: {
    pdf: 'PDF',
    xlsx: 'Excel',
  },
  language: {
    en: 'İngilizce',
    tr: 'Türkçe',
  },
  chooseLanguage: {
    en: 'İngilizce olarak…',
    tr: 'Türkçe olarak…',
  },
  downloadFailed: {
    title: 'Teklif hazır, ancak indirilemedi',
    message:
      '{{reason}}\n\nTeklif, bu satışın “Önceki teklif dosyaları” bölümünde saklanıyor.',
    retry: 'Yeniden indir',
    later: 'Daha sonra',
  },
  noFiles: 'Henüz teklif paylaşılmadı',
  noFilesHint:
    'Paylaştığınız her teklif burada saklanır; dilediğinizde yeniden paylaşabilirsiniz.',
};

export const documentsStrings = { en, tr };
