import { splitHeadings } from '../imports/headings';

/** Prices exclude VAT, so a column that says so is preferred to the same heading with any other remark. */
const AMOUNT_SUFFIXES = [' KDV hariç', ' excl. VAT', '', ' TL', ' TRY', ' ₺'];

function splitAmountHeadings(text: string): string[] {
  return splitHeadings(text).flatMap(heading =>
    AMOUNT_SUFFIXES.map(suffix => heading + suffix),
  );
}

export const ITEM_HEADINGS = {
  itemName:
    splitHeadings(`Ürün Adı, Ürün İsmi, Malzeme Adı, Eşya Adı, Kostüm Adı, Aksesuar Adı, Stok Adı, Item name,
    Product name, Name, Adı, İsim, Ürün, Malzeme, Eşya, Item, Product, Ürünler, Malzemeler, Items, Products, Kostüm,
    Aksesuar, Prop, Costume, Malın Cinsi, Cinsi, Kalem, Ad, Ürün Açıklaması, Item description, Açıklama, Description`),
  listPrice:
    splitAmountHeadings(`Kira Fiyatı, Kiralama Fiyatı, Kira Bedeli, Kiralama Bedeli, Kira Ücreti, Rental price,
    Hire price, Rental rate, Birim Fiyat, Birim Fiyatı, B. Fiyat, Adet Fiyatı, Unit price, Liste Fiyatı, List price,
    Fiyat, Fiyatı, Price, Günlük Fiyat, Günlük Kira, Daily price, Daily rate, Kira, Ücret, Rent, Rate`),
  ownedQuantity:
    splitHeadings(`Toplam Adet, Owned quantity, Quantity owned, Owned, Stok Adedi, Stok Adeti, Stok Miktarı,
    Mevcut Adet, Eldeki Adet, Adet, Adedi, Miktar, Miktarı, Quantity, Qty, Stok, Mevcut, Stock, In stock, Count`),
  replacementValue:
    splitAmountHeadings(`Kayıp Bedeli, Zayi Bedeli, Yenileme Bedeli, Yerine Koyma Bedeli, Rayiç Bedel,
    Replacement value, Replacement cost, Replacement price, Ürün Değeri, Değer, Değeri, Value`),
};

export type ItemColumn = keyof typeof ITEM_HEADINGS;
