import {
  type CatalogItem,
  COSTUMES,
  HOUSEHOLD_PROPS,
  OFFICE_PROPS,
  STAGE_PROPS,
  TRUCK_ITEMS,
} from './catalog';

export type SaleStep =
  | 'send'
  | 'approve'
  | 'dispatch'
  | 'returnAll'
  | 'returnHalf'
  | 'returnDamaged'
  | 'invoice'
  | 'prepay'
  | 'cancel';

export interface SalePlan {
  projectName: string;
  /** Days from today. */
  deliveryDay: number;
  returnDueDay: number;
  steps: SaleStep[];
  items: CatalogItem[];
}

type SaleRow = [
  projectName: string,
  deliveryDay: number,
  returnDueDay: number,
  steps: SaleStep[],
  items: CatalogItem[],
];

const DRAFT: SaleStep[] = [];
const QUOTE_SENT: SaleStep[] = ['send'];
const CANCELLED: SaleStep[] = ['send', 'cancel'];
const APPROVED: SaleStep[] = ['send', 'approve'];
const PREPAID: SaleStep[] = [...APPROVED, 'prepay', 'dispatch'];
const ON_RENT: SaleStep[] = [...APPROVED, 'dispatch'];
const PARTLY_RETURNED: SaleStep[] = [...ON_RENT, 'returnHalf'];
const DAMAGED: SaleStep[] = [...ON_RENT, 'returnDamaged'];
const RETURNED: SaleStep[] = [...ON_RENT, 'returnAll'];
const INVOICED: SaleStep[] = [...RETURNED, 'invoice'];

export const SERIES_NAME = 'Boğazın İki Yakası';

const PAST_PROJECT_NAMES = ['Kapalıçarşı', 'Son Vapur', 'Han Odaları'];

/** Two sales a month fill the year before RECENT_ROWS. */
const PAST_ROWS = Array.from({ length: 20 }, (_, index): SaleRow => {
  const deliveryDay = -385 + index * 15;
  const firstItemIndex = (index * 13) % 40;
  const itemCount = 12 + ((index * 5) % 9);
  return [
    PAST_PROJECT_NAMES[index % PAST_PROJECT_NAMES.length],
    deliveryDay,
    deliveryDay + 9,
    INVOICED,
    TRUCK_ITEMS.slice(firstItemIndex, firstItemIndex + itemCount),
  ];
});

const SERIES_ROWS: SaleRow[] = [
  [SERIES_NAME, -35, -22, RETURNED, HOUSEHOLD_PROPS.slice(9, 15)],
  [SERIES_NAME, -28, -15, RETURNED, COSTUMES.slice(11, 17)],
  [SERIES_NAME, -21, -8, PARTLY_RETURNED, OFFICE_PROPS.slice(9)],
  [SERIES_NAME, -14, -1, PARTLY_RETURNED, STAGE_PROPS.slice(5)],
  [SERIES_NAME, -7, 6, PARTLY_RETURNED, HOUSEHOLD_PROPS.slice(10)],
  [SERIES_NAME, 0, 13, APPROVED, COSTUMES.slice(12)],
];

const RECENT_ROWS: SaleRow[] = [
  ['Konakta Son Yaz', -88, -80, INVOICED, HOUSEHOLD_PROPS.slice(1, 12)],
  ['Rıhtımda Sabah', -84, -78, INVOICED, COSTUMES.slice(0, 8)],
  ['Caz Kulübü klibi', -79, -76, INVOICED, STAGE_PROPS.slice(0, 7)],
  ['Kayıp Telgraf', -75, -68, INVOICED, OFFICE_PROPS.slice(0, 9)],
  ['Bayram sofrası reklamı', -70, -67, INVOICED, HOUSEHOLD_PROPS.slice(2, 6)],
  ['Sınır Karakolu', -66, -58, CANCELLED, COSTUMES.slice(10)],
  ['Maskeli Balo', -62, -55, INVOICED, COSTUMES.slice(1, 13)],
  ['Eczacının Defteri', -57, -50, INVOICED, OFFICE_PROPS.slice(4)],
  ['Kale Kuşatması', -52, -45, INVOICED, STAGE_PROPS.slice(5, 10)],
  ['Konakta Son Yaz', -47, -40, INVOICED, HOUSEHOLD_PROPS.slice(3)],
  ['Radyo Günleri belgeseli', -42, -38, INVOICED, OFFICE_PROPS.slice(1, 6)],
  ['Kış koleksiyonu çekimi', -37, -34, INVOICED, COSTUMES.slice(3, 12)],
  ['Yazlık Sinema', -33, -27, INVOICED, STAGE_PROPS.slice(4)],
  ['Kayıp Telgraf', -29, -22, INVOICED, OFFICE_PROPS.slice(3, 13)],
  ['Çay saati reklamı', -25, -21, RETURNED, HOUSEHOLD_PROPS.slice(2, 7)],
  ['Rıhtımda Sabah', -22, -15, INVOICED, COSTUMES.slice(4, 16)],
  ['Gazino Geceleri', -19, -12, RETURNED, STAGE_PROPS.slice(1, 8)],
  ['Otel lobisi tanıtımı', -17, -14, CANCELLED, HOUSEHOLD_PROPS.slice(8, 11)],
  ['Büyük Ziyafet', -15, -6, DAMAGED, HOUSEHOLD_PROPS.slice(0, 7)],
  ['Saraydan Mektuplar', -13, -4, ON_RENT, COSTUMES.slice(2, 9)],
  ['Gece Treni', -10, 2, PARTLY_RETURNED, OFFICE_PROPS.slice(0, 8)],
  ['Ada Vapuru', -8, -3, RETURNED, COSTUMES.slice(9, 14)],
  ['Banka reklamı', -6, -3, INVOICED, OFFICE_PROPS.slice(2, 7)],
  ['Pera 1923', -5, 16, ON_RENT, TRUCK_ITEMS],
  ['Sokak Çalgıcıları', -4, 6, PREPAID, STAGE_PROPS.slice(0, 5)],
  ['Terzinin Kızı', -3, 0, ON_RENT, COSTUMES.slice(0, 6)],
  ['Konakta Son Yaz', -2, 9, ON_RENT, HOUSEHOLD_PROPS.slice(1, 10)],
  ['Rasathane', -1, 5, ON_RENT, OFFICE_PROPS.slice(8, 14)],
  ['Gazino Geceleri', 1, 8, APPROVED, STAGE_PROPS.slice(2, 8)],
  ['Kahve reklamı', 2, 4, APPROVED, HOUSEHOLD_PROPS.slice(3, 7)],
  ['Maskeli Balo', 4, 12, APPROVED, COSTUMES.slice(0, 10)],
  ['Taşra Doktoru', 5, 15, QUOTE_SENT, OFFICE_PROPS.slice(10)],
  ['Pera 1923', 6, 20, APPROVED, COSTUMES.slice(5, 13)],
  ['Fener Alayı', 7, 10, QUOTE_SENT, HOUSEHOLD_PROPS.slice(11)],
  ['Bando', 9, 13, QUOTE_SENT, STAGE_PROPS.slice(2, 6)],
  ['Saraydan Mektuplar', 11, 21, QUOTE_SENT, COSTUMES.slice(1, 12)],
  ['Antikacı', 13, 19, DRAFT, HOUSEHOLD_PROPS.slice(5, 11)],
  ['Gece Treni', 15, 24, DRAFT, OFFICE_PROPS.slice(5, 9)],
  ['Bahar kataloğu', 18, 20, DRAFT, []],
  ['Son Perde', 21, 28, DRAFT, STAGE_PROPS.slice(0, 3)],
];

export const SALE_PLANS: SalePlan[] = [
  ...PAST_ROWS,
  ...SERIES_ROWS,
  ...RECENT_ROWS,
]
  .map(([projectName, deliveryDay, returnDueDay, steps, items]) => ({
    projectName,
    deliveryDay,
    returnDueDay,
    steps,
    items,
  }))
  .sort((first, second) => first.deliveryDay - second.deliveryDay);
