import { setTimeout } from 'node:timers/promises';

import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { injectFaults, type NetworkFault } from '../support/networkFaults';
import { killPhones, TestPhone } from '../support/TestPhone';
import type { SharedSales } from './actionContext';
import { installEffectLog, readEffectLog } from './effectLog';
import { SaveModel } from './SaveModel';
import type { Step } from './schedule';
import { USER_ACTIONS } from './userActions';
import { findViolations } from './violations';

interface Participant {
  username: string;
  phone: TestPhone;
  pendingFaults: NetworkFault[];
}

interface Simulation {
  server: TestServer;
  model: SaveModel;
  sales: SharedSales;
}

/** Runs the steps on two phones, removes every fault, and returns the broken guarantees. */
export async function runSchedule(
  server: TestServer,
  steps: Step[],
  preparePhone?: (phone: TestPhone) => void,
) {
  await installEffectLog(server.context.pool);
  const model = new SaveModel();
  const sales = {
    draft: await createTestSale(server),
    approved: await createLoadedSale(server),
    onRent: await createTestSale(server, { status: 'OnRent' }),
    returned: await createTestSale(server, { status: 'Returned' }),
  };
  const participants = ['manager', 'staff'].map(username => {
    const phone = new TestPhone(server, { requestTimeoutMs: 30 });
    const pendingFaults = [];
    injectFaults(phone.device, pendingFaults);
    preparePhone?.(phone);
    return { username, phone, pendingFaults };
  });
  try {
    for (const step of steps) {
      await runStep(
        { server, model, sales },
        participants[step.phoneIndex],
        step,
      );
    }
    await Promise.all(participants.map(drainQueue));
    return findViolations(
      model,
      await readEffectLog(server.context.pool),
      await readMediaKeys(server),
    );
  } finally {
    killPhones();
  }
}

/** The first line's stored count is above any marker's, and the second line lets that count be 0. */
async function createLoadedSale(server: TestServer) {
  const line = { itemName: 'Chair', quantity: 200, unitPrice: '1.00' };
  const sale = await createTestSale(server, {
    status: 'Approved',
    lines: [line, line],
  });
  await server.staffClient
    .put(`/sales/${sale.id}/dispatched-quantities`)
    .send({
      lines: [{ saleLineId: sale.lines[0].id, dispatchedQuantity: 199 }],
    })
    .expect(200);
  return fetchSale(server, sale.id);
}

async function readMediaKeys(server: TestServer): Promise<string[]> {
  const { rows } = await server.context.pool.query('SELECT key FROM media');
  return rows.map(row => row.key);
}

async function runStep(
  { server, model, sales }: Simulation,
  participant: Participant,
  step: Step,
) {
  const { phone, pendingFaults, username } = participant;
  const isReady = await openApp(participant);
  switch (step.type) {
    case 'userAction': {
      const { actionName, targetIndex } = step;
      const marker = model.createMarker();
      if (isReady) {
        await USER_ACTIONS[actionName]({
          phone,
          model,
          sales,
          targetIndex,
          marker,
        });
      }
      break;
    }
    case 'failNextRequest':
      pendingFaults.push(step);
      break;
    case 'killApp':
      phone.app.process.killAfterSteps(step.afterStepCount);
      break;
    case 'fillStorage':
      phone.device[step.service].isFull = true;
      break;
    case 'goOffline':
      phone.setOnline(false);
      break;
    case 'recoverPhone':
      recoverPhone(phone);
      break;
    case 'expireTokens':
      server.clock.advanceMinutes(16);
      break;
    case 'endSession':
      await server.context.pool.query(
        'DELETE FROM sessions WHERE user_id = $1',
        [server[username].id],
      );
      break;
    case 'wait':
      await setTimeout(step.durationMs);
  }
}

/** Launches a killed app and signs in where that is needed and possible. Returns whether the user can work. */
async function openApp({ phone, username }: Participant) {
  if (!phone.app || phone.app.process.isKilled) {
    await Promise.race([phone.restartApp(), phone.app.process.exit]);
  }
  const { app, device } = phone;
  if (!app.process.isKilled && !app.isSignedIn() && device.connectivity.value) {
    await Promise.race([app.signIn(username), app.process.exit]);
  }
  return !app.process.isKilled && app.isSignedIn();
}

function recoverPhone(phone: TestPhone) {
  phone.device.keyValueStorage.isFull = false;
  phone.device.fileStore.isFull = false;
  phone.setOnline(true);
}

/** The last kill proves that the failed writes and the drafts are in storage. */
async function drainQueue(participant: Participant) {
  const { phone } = participant;
  const isDrained = async () =>
    (await openApp(participant)) && phone.isQueueDrained();
  recoverPhone(phone);
  await waitUntil(isDrained);
  phone.app.process.kill();
  await waitUntil(isDrained);
  phone.app.process.kill();
}
