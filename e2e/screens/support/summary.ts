import { fireEvent, screen } from '@testing-library/react-native';

import { createTestExpense } from '@kulis/dev/testing/expenses/expenseFactories';
import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressButton, pressText } from './actions';

/** Jumps to a month such as "March 2026", whatever today's date is. */
async function chooseMonth(monthTitle: string) {
  await pressButton(/^[A-Z][a-z]+ \d{4}$/);
  const shownYear = Number((await screen.findByText(/^\d{4}$/)).props.children);
  const yearOffset = Number(monthTitle.slice(-4)) - shownYear;
  for (let step = 0; step < Math.abs(yearOffset); step++) {
    await pressButton(yearOffset < 0 ? 'Previous year' : 'Next year');
  }
  await fireEvent.press(screen.getByRole('radio', { name: monthTitle }));
}

export async function openSummary(monthTitle: string) {
  await openTab('Summary');
  await chooseMonth(monthTitle);
  await screen.findByText(/^Top firms/);
}

export async function openExpenses(monthTitle: string) {
  await openSummary(monthTitle);
  await pressText('Manage expenses');
}

/** Creates two warehouses with approved sales and expenses in March 2026. */
export async function createSummaryRecords(server: TestServer) {
  const { id: northId } = await createTestWarehouse(server, 'North');
  const { id: southId } = await createTestWarehouse(server, 'South');
  for (const [newFirmName, warehouseId, approvedAmount] of [
    ['Ada Yapım', northId, '400.00'],
    ['Işık Film', northId, '1000.10'],
    ['Zeytin Reklam', southId, '500.20'],
  ]) {
    await createTestSale(server, {
      status: 'Approved',
      deliveryDate: '2026-03-10',
      newFirmName,
      warehouseId,
      approvedAmount,
    });
  }
  for (const [warehouseId, amount] of [
    [northId, '250.00'],
    [southId, '600.05'],
  ]) {
    await createTestExpense(server, {
      date: '2026-03-05',
      warehouseId,
      amount,
    });
  }
}
