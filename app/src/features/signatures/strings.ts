const en = {
  title: 'Handover',
  getSignature: 'Get a signature',
  sign: 'Sign',
  signature: 'Signature',
  signerName: 'Full name',
  signHere: 'Sign with your finger',
  full: 'The box is full. Save, or clear it and sign again.',
  receivedBy: 'Received by',
  instruction: 'Hand the phone to the person who takes the items.',
  statement:
    'I have received the listed items ({{counts}}) in the quantities stated.',
  termsStatement: 'I accept the terms.',
  terms: 'Terms',
  deposit: 'Deposit',
  rentalDays: 'Rental period',
  replacementValue: 'Replacement value: {{amount}} each',
  onlyUnsigned: 'Only what has not been signed for is listed.',
  incomplete:
    'Some added items are not on this phone, so this signature does not cover them.',
  nothingToSign: 'Nothing is left to sign for',
  signedBy: 'Signed by {{name}}',
  unsigned: 'Not signed for: {{counts}}',
  corrected_one: '{{count}} line was corrected after signing.',
  corrected_other: '{{count}} lines were corrected after signing.',
};

const tr: typeof en = {
  title: 'Teslim',
  getSignature: 'İmza al',
  sign: 'İmzala',
  signature: 'İmza',
  signerName: 'Adı soyadı',
  signHere: 'Parmağınızla imzalayın',
  full: 'Kutu doldu. Kaydedin ya da temizleyip yeniden imzalayın.',
  receivedBy: 'Teslim alan',
  instruction: 'Telefonu, ürünleri teslim alan kişiye verin.',
  statement:
    'Listelenen ürünleri ({{counts}}) belirtilen adetlerde teslim aldım.',
  termsStatement: 'Koşulları kabul ediyorum.',
  terms: 'Koşullar',
  deposit: 'Depozito',
  rentalDays: 'Kira süresi',
  replacementValue: 'Kayıp bedeli: adet başına {{amount}}',
  onlyUnsigned: 'Yalnızca imzası alınmayanlar listeleniyor.',
  incomplete:
    'Bazı ek ürünler bu telefonda yok, bu yüzden bu imza onları kapsamaz.',
  nothingToSign: 'İmzalanacak ürün kalmadı',
  signedBy: 'İmzalayan: {{name}}',
  unsigned: 'İmzası alınmayan: {{counts}}',
  corrected_one: '{{count}} kalem imzadan sonra düzeltildi.',
  corrected_other: '{{count}} kalem imzadan sonra düzeltildi.',
};

export const signaturesStrings = { en, tr };
