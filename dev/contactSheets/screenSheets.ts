import type { InitialState } from '@react-navigation/routers';
import type { Browser } from 'playwright-core';

import { LANGUAGES } from '@kulis/domain';

import { signIn } from '../preview/driver/appPage';
import { TEST_PASSWORD } from '../testing/accounts/testUsers';
import { Phone, type PhoneOptions } from './Phone';
import type { SeedRecords } from './records';
import {
  MODAL_EXAMPLES,
  type ScreenExample,
  TAB_STACK_EXAMPLES,
} from './screenExamples';
import type { Tile } from './sheet';

export interface ScreenEnvironment {
  browser: Browser;
  seededPreviewUrl: string;
  emptyPreviewUrl: string;
  records: SeedRecords;
}

const PHONE_HEIGHT = 600;
const TALL_HEIGHT = 1400;
const SESSION_SHEET_NAME = 'Session';

const EXAMPLES: Record<string, ScreenExample<object | undefined>> = {
  ...TAB_STACK_EXAMPLES,
  ...MODAL_EXAMPLES,
};

const TAB_NAMES: Record<string, string> = {
  SaleList: 'SalesTab',
  InvoiceList: 'InvoicesTab',
  PurchaseList: 'PurchasesTab',
  Summary: 'SummaryTab',
  Settings: 'SettingsTab',
};

/** Has neither queries nor animations, so a waiting phone uses no CPU. */
const IDLE_STATE = { routes: [{ name: 'PendingChanges' }] };

export const SCREEN_SHEET_NAMES = [
  ...Object.keys(EXAMPLES),
  SESSION_SHEET_NAME,
];

function buildNavigationState(name: string, params?: object): InitialState {
  if (name in MODAL_EXAMPLES) {
    return { routes: [{ name, params }] };
  }
  // A route below the screen gives it a back button, and Settings is cheap to render.
  const routes =
    name in TAB_NAMES ? [{ name }] : [{ name: 'Settings' }, { name, params }];
  const tab = { name: TAB_NAMES[name] ?? 'SalesTab', state: { routes } };
  return { routes: [{ name: 'Tabs', state: { routes: [tab] } }] };
}

/** Opens a phone for each state and language, and returns the function that captures a sheet's rows on them. */
export async function createScreenCapturer({
  browser,
  seededPreviewUrl,
  emptyPreviewUrl,
  records,
}: ScreenEnvironment): Promise<(sheetName: string) => Promise<Tile[][]>> {
  function openPhones(options: Partial<PhoneOptions> = {}): Promise<Phone[]> {
    return Promise.all(
      LANGUAGES.map(language =>
        Phone.open(browser, language, {
          previewUrl: seededPreviewUrl,
          apiFault: 'none',
          ...options,
        }),
      ),
    );
  }

  async function openSignedInPhones(
    username: string,
    options?: Partial<PhoneOptions>,
  ): Promise<Phone[]> {
    const phones = await openPhones(options);
    await Promise.all(phones.map(phone => phone.signIn(username)));
    await Promise.all(phones.map(phone => phone.resetNavigation(IDLE_STATE)));
    return phones;
  }

  async function captureSignIn(
    label: string,
    username: string,
    options?: Partial<PhoneOptions>,
  ): Promise<Tile[]> {
    const phones = await openPhones(options);
    const row = await captureRow(phones, label, PHONE_HEIGHT, ({ page }) =>
      signIn(page, username, TEST_PASSWORD),
    );
    await closePhones(phones);
    return row;
  }

  const managerPhones = await openSignedInPhones('manager');
  const staffPhones = await openSignedInPhones('staff');
  const phonesByState = {
    empty: await openSignedInPhones('manager', { previewUrl: emptyPreviewUrl }),
    loading: await openSignedInPhones('manager', { apiFault: 'no_response' }),
    failed: await openSignedInPhones('manager', { apiFault: 'internal_error' }),
  };

  return async name => {
    if (name === SESSION_SHEET_NAME) {
      return [
        await captureSignIn('empty', ''),
        await captureSignIn('failed', 'disabled'),
        await captureSignIn('new password', 'newcomer'),
        await captureSignIn('outdated', 'staff', { apiFault: 'app_outdated' }),
      ];
    }
    const {
      params,
      isFixedHeight,
      hasStaffRow,
      interactions = {},
    } = EXAMPLES[name];
    const height = isFixedHeight ? PHONE_HEIGHT : TALL_HEIGHT;
    const examples = Object.entries(params).map(([label, getParams]) => ({
      label,
      state: buildNavigationState(name, getParams(records)),
    }));
    const firstState = examples[0].state;

    async function captureFullRows(): Promise<Tile[][]> {
      const rows: Tile[][] = [];
      for (const { label, state } of examples) {
        rows.push(await captureRoute(managerPhones, label, height, state));
      }
      if (hasStaffRow) {
        rows.push(await captureRoute(staffPhones, 'staff', height, firstState));
      }
      for (const [label, interact] of Object.entries(interactions)) {
        const phones = await openSignedInPhones('manager');
        rows.push(
          await captureRow(phones, label, height, async phone => {
            await phone.resetNavigation(firstState);
            await phone.waitUntilIdle();
            await interact(phone.page);
          }),
        );
        await closePhones(phones);
      }
      return rows;
    }

    const [fullRows, ...otherRows] = await Promise.all([
      captureFullRows(),
      ...Object.entries(phonesByState).map(([label, phones]) =>
        captureRoute(phones, label, PHONE_HEIGHT, firstState),
      ),
    ]);
    return [...otherRows, ...fullRows];
  };
}

async function captureRow(
  phones: Phone[],
  label: string,
  height: number,
  showScreen: (phone: Phone) => Promise<void>,
): Promise<Tile[]> {
  const tilesByPhone = await Promise.all(
    phones.map(async phone => {
      await showScreen(phone);
      return phone.captureTiles(label, height);
    }),
  );
  return tilesByPhone.flat();
}

async function captureRoute(
  phones: Phone[],
  label: string,
  height: number,
  state: InitialState,
): Promise<Tile[]> {
  const row = await captureRow(phones, label, height, phone =>
    phone.resetNavigation(state),
  );
  await Promise.all(phones.map(phone => phone.resetNavigation(IDLE_STATE)));
  return row;
}

async function closePhones(phones: Phone[]): Promise<void> {
  await Promise.all(phones.map(({ page }) => page.close()));
}
