import { splitHeadings } from '../imports/headings';

export const FIRM_HEADINGS = {
  name: splitHeadings(`Firma Adı, Firma İsmi, Firma Ünvanı, Firma Ünvan, Firm name, Company name, Şirket Adı,
    Şirket Ünvanı, Cari Adı, Cari İsmi, Cari İsim, Cari Ünvanı, Cari Ünvan, Cari Hesap Adı, Cari Hesap Ünvanı,
    Müşteri Ünvanı, Ticari Ünvan, Ticari Ünvanı, Ticaret Ünvanı, Firma, Firm, Company, Şirket, Yapım Şirketi,
    Production company, Kurum Adı, Kurum, Müşteri Adı, Müşteri İsmi, Customer name, Client name, Legal name,
    Business name, Account name, Müşteri, Customer, Client, Cari Hesap, Cari, Ünvan, Ünvanı, Fatura Ünvanı,
    Hesap Adı, Hesap İsmi, Hesap Ünvanı, C/H Ünvanı, Firmalar, Müşteriler, Cariler, Firms, Companies, Customers,
    Clients, Name, Adı, Ad, İsim, Adı Soyadı, Ad Soyad`),
  /** Accounting programs continue a long name in a second column. */
  secondNameLine: splitHeadings(
    'Ünvan 2, Ünvanı 2, Cari Ünvan 2, Cari Ünvanı 2',
  ),
  taxOffice: splitHeadings(
    `Vergi Dairesi, Vergi Dairesi Adı, Vergi Daire, Vergi D., V. Dairesi, V.D., Tax office, Vergi Dairesi ve No,
    Vergi Dairesi ve Nosu, Vergi Dairesi ve Numarası, Vergi Dairesi No, V.D. ve No`,
  ),
  taxNo:
    splitHeadings(`Vergi No, Vergi Nosu, Vergi Numarası, Vergi Kimlik No, Vergi Kimlik Numarası, V. No, V.D. No,
    VKN, VKN No, V.N., VKN/TCKN, TCKN/VKN, Vergi/TC No, TC/Vergi No, Tax no, Tax number, Tax ID, Tax ID number,
    VAT no, VAT number, VAT ID, TCKN, TC No, TC Kimlik, TC Kimlik No, TC Kimlik Numarası`),
  phone:
    splitHeadings(`Telefon, Telefonu, Telefon No, Telefon Numarası, Tel, Tel No, Tlf, Firma Telefonu, İş Telefonu,
    İş Tel, Sabit Telefon, Phone, Phone no, Phone number, Telephone, Cep, Cep Telefonu, Cep Tel, Cep No, GSM, GSM No,
    Mobil, Mobile, Mobile phone, İrtibat Tel, İrtibat Telefonu, İrtibat No`),
  email:
    splitHeadings(`E-posta, E-posta Adresi, Elektronik Posta, E-mail, E-mail Adresi, Email address, Mail,
    Mail Adresi`),
  billingAddress:
    splitHeadings(`Fatura Adresi, Billing address, Invoice address, Adres, Adresi, Açık Adres,
    Firma Adresi, Address, Address line`),
  secondAddressLine: splitHeadings('Adres 2, Address 2, Address line 2'),
  postcode: splitHeadings('Posta Kodu, Postcode, Postal code'),
  district: splitHeadings('İlçe, İlçesi, District'),
  city: splitHeadings('İl, İli, Şehir, City'),
};

export type FirmColumn = keyof typeof FIRM_HEADINGS;
