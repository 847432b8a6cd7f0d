export interface CatalogItem {
  name: string;
  drawingName: string;
  unitPrice: number;
  quantity: number;
  /** Drawn faded, as a second item that looks much like the first. */
  isAged?: boolean;
}

type CatalogRow = [
  name: string,
  drawingName: string,
  unitPrice: number,
  quantity: number,
];

function createItems(rows: CatalogRow[]): CatalogItem[] {
  return rows.map(([name, drawingName, unitPrice, quantity]) => ({
    name,
    drawingName,
    unitPrice,
    quantity,
  }));
}

export const COSTUMES = createItems([
  ['Silindir şapka', 'top-hat', 450, 4],
  ['İpek elbise', 'dress', 2400, 2],
  ['Sahne tacı', 'crown', 1250, 1],
  ['Yün palto', 'coat', 1600, 4],
  ['Hasır şapka', 'womans-hat', 375, 3],
  ['İşlemeli kimono', 'kimono', 2750, 1],
  ['Gömlek ve kravat', 'necktie', 425, 8],
  ['Örgü atkı', 'scarf', 149.9, 5],
  ['Kışlık eldiven', 'gloves', 180, 4],
  ['Topuklu ayakkabı', 'high-heeled-shoe', 550, 2],
  ['Deri çizme', 'womans-boot', 700, 3],
  ['Kösele ayakkabı', 'mans-shoe', 525, 6],
  ['El çantası', 'handbag', 480, 2],
  ['Kemik çerçeveli gözlük', 'glasses', 220, 2],
  ['Asker miğferi', 'military-helmet', 390, 12],
  ['Doktor önlüğü', 'lab-coat', 340, 6],
  ['İpek yelpaze', 'folding-hand-fan', 195, 4],
  ['Madalya', 'military-medal', 125, 6],
]);

export const HOUSEHOLD_PROPS = createItems([
  ['Kristal kadeh', 'wine-glass', 87.5, 10],
  ['Konsol saati', 'mantelpiece-clock', 1350, 1],
  ['Porselen demlik', 'teapot', 320, 2],
  ['Kanepe ve lambader', 'couch-and-lamp', 6500, 1],
  ['Ceviz sandalye', 'chair', 650, 8],
  ['Pirinç şamdan', 'candle', 275, 6],
  ['Toprak amfora', 'amphora', 900, 2],
  ['Çift kişilik karyola', 'bed', 5200, 1],
  ['Varaklı ayna', 'mirror', 1850, 1],
  ['Yağlı boya tablo', 'framed-picture', 1400, 3],
  ['Kurmalı çalar saat', 'alarm-clock', 240, 1],
  ['Hasır sepet', 'basket', 160, 5],
  ['Kâğıt fener', 'red-paper-lantern', 110, 12],
  ['Saksı çiçeği', 'potted-plant', 210, 4],
  ['Oyuncak ayı', 'teddy-bear', 190, 1],
  ['Yemek takımı', 'fork-and-knife-with-plate', 135, 12],
]);

export const OFFICE_PROPS = createItems([
  ['Masa telefonu', 'telephone', 600, 3],
  ['Transistörlü radyo', 'radio', 950, 1],
  ['Tüplü televizyon', 'television', 1750, 1],
  ['Evrak çantası', 'briefcase', 420, 2],
  ['Ciltli kitap takımı', 'books', 300, 6],
  ['Fotoğraf makinesi', 'camera', 850, 2],
  ['Deri bavul', 'luggage', 575, 4],
  ['Konak anahtarı', 'old-key', 75, 3],
  ['Gemici pusulası', 'compass', 360, 1],
  ['Ayaklı teleskop', 'telescope', 2100, 1],
  ['Eczacı terazisi', 'balance-scale', 780, 1],
  ['Duvar haritası', 'world-map', 450, 1],
  ['Mikroskop', 'microscope', 1100, 2],
  ['Kum saati', 'hourglass-done', 230, 1],
  ['Baston şemsiye', 'closed-umbrella', 140, 8],
]);

export const STAGE_PROPS = createItems([
  ['Keman', 'violin', 1900, 2],
  ['Akordeon', 'accordion', 2300, 1],
  ['Trompet', 'trumpet', 1450, 2],
  ['Saksafon', 'saxophone', 2600, 1],
  ['Gitar', 'guitar', 1200, 2],
  ['Trampet', 'drum', 800, 3],
  ['Stüdyo mikrofonu', 'studio-microphone', 990, 2],
  ['Film makinesi', 'film-projector', 3200, 1],
  ['Sahne kılıcı (çift)', 'crossed-swords', 680, 6],
  ['Kalkan', 'shield', 520, 6],
  ['Şehir bisikleti', 'bicycle', 1500, 2],
]);

const ALL_ITEMS = [
  ...HOUSEHOLD_PROPS,
  ...COSTUMES,
  ...OFFICE_PROPS,
  ...STAGE_PROPS,
];

export const TRUCK_ITEMS: CatalogItem[] = [
  ...ALL_ITEMS,
  ...ALL_ITEMS.map(item => ({
    ...item,
    name: `${item.name}, eskitilmiş`,
    isAged: true,
  })),
].slice(0, 100);
