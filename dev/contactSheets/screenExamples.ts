import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';

import { planCreation } from '@kulis/domain';
import type {
  ModalParams,
  SaleParams,
} from '@kulis/app/src/navigation/modalRoutes';
import type { TabStackParams } from '@kulis/app/src/navigation/tabStackRoutes';

import { pressButton } from '../preview/driver/actions';
import { setAirplaneMode } from '../preview/driver/appPage';
import type { SeedRecords } from './records';

export interface ScreenExample<Params> {
  /** One row of the sheet for each label. The first params also serve the empty, loading and failed rows. */
  params: Record<string, (records: SeedRecords) => Params>;
  /** Captured at a phone's height instead of a tall one, because the layout depends on it. */
  isFixedHeight?: boolean;
  /** Adds a row with the first params for the staff role. */
  hasStaffRow?: boolean;
  /** Further rows, each reached from the first params on a fresh installation. */
  interactions?: Record<string, (page: Page) => Promise<void>>;
}

type ScreenExamples<ParamsByRoute> = {
  [Name in keyof ParamsByRoute]: ScreenExample<ParamsByRoute[Name]>;
};

const WITHOUT_PARAMS = { params: { full: () => undefined } };

function showSales(
  ...saleNames: (keyof SeedRecords['sales'])[]
): ScreenExample<SaleParams> {
  return {
    params: Object.fromEntries(
      saleNames.map(name => [
        `${name} sale`,
        ({ sales }: SeedRecords) => ({ saleId: sales[name].id }),
      ]),
    ),
  };
}

function takePhoto(page: Page): Promise<void> {
  return pressButton(page, /^(Take photo|Fotoğraf çek)$/);
}

function pressSave(page: Page): Promise<void> {
  return pressButton(page, /^(Save|Kaydet)$/);
}

async function saveWarehouseOffline(page: Page): Promise<void> {
  await setAirplaneMode(page, true);
  await page.evaluate(() =>
    window.previewControls.resetNavigation({
      routes: [
        { name: 'PendingChanges' },
        { name: 'WarehouseForm', params: {} },
      ],
    }),
  );
  await page.getByRole('textbox').fill('Hadımköy Dekor Deposu');
  await pressSave(page);
  await page.getByRole('textbox').waitFor({ state: 'hidden' });
}

async function saveRejectedWarehouse(page: Page): Promise<void> {
  await saveWarehouseOffline(page);
  await page.evaluate(() =>
    window.previewControls.updateSettings({
      isAirplaneModeOn: false,
      apiFault: 'manager_required',
    }),
  );
}

async function takeNotePhoto(page: Page): Promise<void> {
  await pressButton(page, /^(Camera|Kamera)$/);
  await takePhoto(page);
}

const CAMERA = { isFixedHeight: true, interactions: { photo: takePhoto } };

export const TAB_STACK_EXAMPLES: ScreenExamples<TabStackParams> = {
  SaleList: { ...WITHOUT_PARAMS, hasStaffRow: true },
  SaleDetail: {
    ...showSales('signed', 'quote', 'series', 'empty'),
    hasStaffRow: true,
    interactions: {
      menu: page => pressButton(page, /^(More actions|Diğer işlemler)$/),
    },
  },
  SaleLines: showSales('quote', 'empty'),
  SaleHistory: showSales('signed'),
  SaleNotes: showSales('signed', 'empty'),
  QuoteFiles: showSales('quote', 'empty'),
  ReturnList: showSales('damaged'),
  Project: showSales('series', 'empty'),
  ItemList: WITHOUT_PARAMS,
  ItemDetail: {
    params: {
      full: ({ item }) => ({ itemId: item.id, itemName: item.itemName }),
    },
  },
  InvoiceList: {
    ...WITHOUT_PARAMS,
    hasStaffRow: true,
    interactions: {
      invoiced: page =>
        page
          .getByText(/^(Invoiced|Faturalan)/)
          .first()
          .click(),
    },
  },
  InvoiceDetail: {
    params: { full: ({ sales }) => ({ invoiceId: sales.series.invoice!.id }) },
  },
  PurchaseList: WITHOUT_PARAMS,
  Summary: {
    ...WITHOUT_PARAMS,
    interactions: {
      'previous month': page =>
        pressButton(page, /^(Previous month|Önceki ay)$/),
    },
  },
  ExpenseList: { params: { full: ({ month }) => ({ month }) } },
  Settings: { ...WITHOUT_PARAMS, hasStaffRow: true },
  WarehouseList: WITHOUT_PARAMS,
  FirmList: WITHOUT_PARAMS,
  FirmDetail: {
    params: { full: ({ sales }) => ({ firmId: sales.series.firmId }) },
  },
};

export const MODAL_EXAMPLES: ScreenExamples<ModalParams> = {
  SaleForm: { params: { new: () => ({}), ...showSales('quote').params } },
  SaleLineForm: {
    params: {
      full: ({ sales: { quote } }) => ({
        saleId: quote.id,
        saleLineId: quote.lines[1].id,
      }),
      new: ({ sales }) => ({ saleId: sales.empty.id }),
    },
  },
  ItemPicker: showSales('quote'),
  ItemForm: { params: { full: ({ item }) => ({ itemId: item.id }) } },
  PricingForm: showSales('quote'),
  PaymentForm: TAB_STACK_EXAMPLES.InvoiceDetail,
  SaleNoteForm: {
    ...showSales('signed'),
    isFixedHeight: true,
    interactions: { camera: takeNotePhoto },
  },
  Handover: {
    ...showSales('approved', 'signed'),
    interactions: { signing: page => pressButton(page, /^(Sign|İmzala)$/) },
  },
  ApprovalForm: showSales('quote'),
  LoadingList: showSales('signed'),
  AddItems: {
    isFixedHeight: true,
    params: {
      full: ({ sales: { signed } }) => ({
        parentSaleId: signed.id,
        creation: planCreation(randomUUID(), signed, {
          followUp: { parentSaleId: signed.id, kind: 'AddItems' },
        }),
      }),
    },
  },
  ExtensionForm: showSales('series'),
  PostponementForm: showSales('signed'),
  InvoiceForm: showSales('damaged', 'series'),
  ReturnCheck: {
    isFixedHeight: true,
    params: {
      project: ({ sales }) => ({
        saleId: sales.series.id,
        isProjectWide: true,
      }),
      ...showSales('signed').params,
    },
  },
  ReturnLineForm: {
    params: {
      full: ({ sales: { damaged } }) => ({
        saleId: damaged.id,
        saleLineId: damaged.lines[0].id,
      }),
    },
  },
  ReturnCamera: { ...showSales('signed'), ...CAMERA },
  ProjectForm: showSales('series'),
  PurchaseForm: {
    params: { full: ({ purchaseId }) => ({ purchaseId }), new: () => ({}) },
    interactions: {
      picker: page => pressButton(page, /^Proje/),
    },
  },
  ExpenseCopy: TAB_STACK_EXAMPLES.ExpenseList,
  ExpenseForm: {
    params: { new: ({ month }) => ({ month }) },
    interactions: { errors: pressSave },
  },
  WarehouseForm: {
    params: {
      full: ({ sales }) => ({ warehouseId: sales.series.warehouseId }),
    },
  },
  FirmForm: TAB_STACK_EXAMPLES.FirmDetail,
  CompanyProfileForm: WITHOUT_PARAMS,
  PasswordForm: WITHOUT_PARAMS,
  PendingChanges: {
    ...WITHOUT_PARAMS,
    isFixedHeight: true,
    interactions: {
      offline: saveWarehouseOffline,
      rejected: saveRejectedWarehouse,
    },
  },
  PhotoSale: { ...showSales('quote'), ...CAMERA },
  PhotoSearch: { ...WITHOUT_PARAMS, ...CAMERA },
  PhotoViewer: {
    isFixedHeight: true,
    params: {
      full: ({ sales }) => {
        const [{ photoKey, itemName }] = sales.quote.lines;
        return { photoKey: photoKey!, caption: itemName };
      },
    },
  },
};
