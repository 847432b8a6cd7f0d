const en = {
  title: 'Pending changes',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
  changes_one: '{{count}} change',
  changes_other: '{{count}} changes',
  photosAndChanges: '{{photos}} and {{changes}}',
  allSent: 'Everything has been sent',
};

const tr: typeof en = {
  title: 'Bekleyen değişiklikler',
  photos_one: '{{count}} fotoğraf',
  photos_other: '{{count}} fotoğraf',
  changes_one: '{{count}} değişiklik',
  changes_other: '{{count}} değişiklik',
  photosAndChanges: '{{photos}} ve {{changes}}',
  allSent: 'Her şey gönderildi',
};

export const syncStatusStrings = { en, tr };
