const en = {
  tagline: 'Props and costume rentals',
  username: 'Username',
  password: 'Password',
  signIn: 'Sign in',
  accountHint: 'Your company issues accounts and resets passwords.',
  newPasswordTitle: 'Choose a new password',
  newPasswordMessage: 'Your password is temporary. Use at least 8 characters.',
  newPassword: 'New password',
  saveAndContinue: 'Save and continue',
};

const tr: typeof en = {
  tagline: 'Aksesuar ve kostüm kiralama',
  username: 'Kullanıcı adı',
  password: 'Şifre',
  signIn: 'Giriş yap',
  accountHint: 'Hesapları şirketiniz açar, şifreleri şirketiniz sıfırlar.',
  newPasswordTitle: 'Yeni bir şifre seçin',
  newPasswordMessage: 'Şifreniz geçici. En az 8 karakter kullanın.',
  newPassword: 'Yeni şifre',
  saveAndContinue: 'Kaydet ve devam et',
};

export const sessionStrings = { en, tr };
