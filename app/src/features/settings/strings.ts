const en = {
  role: { manager: 'Manager', staff: 'Staff' },
  company: 'Company',
  warehouses: 'Warehouses',
  firms: 'Firms',
  companyProfile: 'Company profile',
  thisPhone: 'This phone',
  language: 'Language',
  systemLanguage: 'Phone’s language',
  languageHint: 'Quotes and other documents are written in this language too.',
  diagnosticsHint:
    'Diagnostics list recent errors, without passwords or anything you typed.',
  account: 'Account',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  passwordHint:
    'Use at least 8 characters. You will be signed out on other phones.',
  passwordNeedsConnection: 'Changing your password needs a connection.',
  passwordChanged: 'Your password has been changed',
  version: 'Kulis {{version}}',
};

const tr: typeof en = {
  role: { manager: 'Yönetici', staff: 'Personel' },
  company: 'Şirket',
  warehouses: 'Depolar',
  firms: 'Firmalar',
  companyProfile: 'Şirket bilgileri',
  thisPhone: 'Bu telefon',
  language: 'Dil',
  systemLanguage: 'Telefonun dili',
  languageHint: 'Teklifler ve diğer belgeler de bu dilde hazırlanır.',
  diagnosticsHint: 'Hata kayıtlarında şifreniz ve yazdıklarınız yer almaz.',
  account: 'Hesap',
  changePassword: 'Şifreyi değiştir',
  currentPassword: 'Mevcut şifre',
  passwordHint:
    'En az 8 karakter kullanın. Diğer telefonlardaki oturumlarınız kapanır.',
  passwordNeedsConnection: 'Şifrenizi değiştirmek için bağlantı gerekiyor.',
  passwordChanged: 'Şifreniz değiştirildi',
  version: 'Kulis {{version}}',
};

export const settingsStrings = { en, tr };
