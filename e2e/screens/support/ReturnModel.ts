import fc from 'fast-check';

import { buildChargeLines, type SaleDetail } from '@kulis/domain';
import { upsertById } from '@kulis/app/src/utils/collections';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { saveRemoteReturn } from './returns';

const CHARGE_EDITS = [
  'rename',
  'increment',
  'decrement',
  'repeat',
  'approve',
  'cancel',
];

export const STEP_ARBITRARY = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('count'),
      lineIndex: fc.nat(2),
      unitStates: fc.array(fc.constantFrom('ok', 'damaged', 'absent'), {
        minLength: 10,
        maxLength: 10,
      }),
      isRemainderMissing: fc.boolean(),
    }),
  },
  { weight: 1, arbitrary: fc.constant({ type: 'charge' }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom(...CHARGE_EDITS),
      chargeIndex: fc.nat(9),
    }),
  },
);

function sum(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

function getLossKey(line) {
  return `${line.chargedSaleLineId}/${line.chargedCondition}`;
}

/** Sends returns, corrections and charges to the server, and tracks the state of every unit without the domain's rules. */
export class ReturnModel {
  private readonly unitStatesByLine: string[][];
  /** The uncancelled ones. */
  private charges = [];

  constructor(
    private readonly server: TestServer,
    private readonly rental: SaleDetail,
  ) {
    this.unitStatesByLine = rental.lines.map(line =>
      Array(line.quantity).fill('outstanding'),
    );
  }

  async runStep(step) {
    if (step.type === 'count') {
      await this.saveCount(step);
    } else if (step.type === 'charge') {
      await this.chargeLosses();
    } else if (this.charges.length > 0) {
      await this.editCharge(
        step.type,
        this.charges[step.chargeIndex % this.charges.length],
      );
    }
  }

  countUnits() {
    const counts = { ok: 0, damaged: 0, missing: 0, outstanding: 0 };
    this.unitStatesByLine.flat().forEach(state => counts[state]++);
    return counts;
  }

  compareCharges() {
    const differences = this.listLosses().map(
      loss => loss.lostQty - loss.chargedQty,
    );
    return {
      unchargedQty: sum(differences.map(value => Math.max(value, 0))),
      excessQty: sum(differences.map(value => Math.max(-value, 0))),
    };
  }

  /** Only approved charges may still exceed a loss. */
  getChargedQtyAfterRemoval() {
    return sum(
      this.listLosses().map(({ lostQty, chargedQty, approvedQty }) =>
        Math.max(Math.min(lostQty, chargedQty), approvedQty),
      ),
    );
  }

  async fetchChargedQty() {
    const charges = await Promise.all(
      this.charges.map(({ id }) => fetchSale(this.server, id)),
    );
    return sum(
      charges.flatMap(({ lines }) => lines.map(line => line.quantity)),
    );
  }

  private listLosses() {
    const countCharged = (charges, key) =>
      sum(
        charges
          .flatMap(charge => charge.lines)
          .filter(line => getLossKey(line) === key)
          .map(line => line.quantity),
      );
    const approvedCharges = this.charges.filter(charge => charge.isApproved);
    return this.rental.lines.flatMap(({ id }, index) =>
      ['damaged', 'missing'].map(condition => {
        const key = `${id}/${condition}`;
        return {
          key,
          lostQty: this.unitStatesByLine[index].filter(
            state => state === condition,
          ).length,
          chargedQty: countCharged(this.charges, key),
          approvedQty: countCharged(approvedCharges, key),
        };
      }),
    );
  }

  private async saveCount({ lineIndex, unitStates, isRemainderMissing }) {
    const { id, itemName, quantity } = this.rental.lines[lineIndex];
    const absentState = isRemainderMissing ? 'missing' : 'outstanding';
    const states = unitStates
      .slice(0, quantity)
      .map(state => (state === 'absent' ? absentState : state));
    const returnedQty = states.filter(state => state !== absentState).length;
    const condition = ['outstanding', 'damaged', 'ok', 'missing'].find(state =>
      states.includes(state),
    );
    const { returnCheck } = await fetchSale(this.server, this.rental.id);
    await saveRemoteReturn(this.server, this.rental, {
      [itemName]: {
        returnedQty,
        damagedQty: states.filter(state => state === 'damaged').length,
        condition: condition === 'outstanding' ? null : condition,
        note: 'Checked',
        expectedVersion: returnCheck?.lines.find(line => line.saleLineId === id)
          ?.version,
      },
    });
    this.unitStatesByLine[lineIndex] = states;
  }

  private async chargeLosses() {
    const rental = await fetchSale(this.server, this.rental.id);
    const lines = buildChargeLines(
      rental,
      'en',
      this.charges.flatMap(charge => charge.lines),
    );
    expect(sum(lines.map(line => line.quantity))).toBe(
      this.compareCharges().unchargedQty,
    );
    if (lines.length > 0) {
      this.charges.push(
        await createTestSale(this.server, {
          projectName: 'Losses',
          followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
          lines,
        }),
      );
    }
  }

  private async editCharge(type, charge) {
    if (type === 'cancel') {
      await this.cancelCharge(charge);
    } else if (charge.isApproved) {
      return;
    } else if (type === 'approve') {
      await advanceSale(this.server, charge, 'QuoteSent');
      await advanceSale(this.server, charge, 'Approved');
      charge.isApproved = true;
    } else {
      await this.editFirstLine(type, charge);
    }
  }

  /** Keeps the last charge, because a return list without one does not count the uncharged units. */
  private async cancelCharge(charge) {
    if (this.charges.length > 1) {
      await advanceSale(this.server, charge, 'Cancelled');
      this.charges = this.charges.filter(other => other !== charge);
    }
  }

  private async editFirstLine(type, charge) {
    const [line] = charge.lines;
    const { lostQty, chargedQty } = this.listLosses().find(
      loss => loss.key === getLossKey(line),
    );
    const linesPath = `/sales/${charge.id}/lines`;
    const changes = {
      rename: { itemName: 'Replacement' },
      increment: { quantity: line.quantity + 1 },
      decrement: { quantity: Math.max(line.quantity - 1, 1) },
    }[type];
    const response = await (type === 'repeat'
      ? this.server.staffClient
          .post(linesPath)
          .send({ ...line, id: undefined, quantity: 1 })
      : this.server.staffClient.patch(`${linesPath}/${line.id}`).send(changes));

    const isExcess =
      ['increment', 'repeat'].includes(type) && chargedQty >= lostQty;
    expect(response.body.code).toBe(
      isExcess ? 'charge_exceeds_loss' : undefined,
    );
    if (!isExcess) {
      charge.lines = upsertById(charge.lines, response.body.line);
    }
  }
}
