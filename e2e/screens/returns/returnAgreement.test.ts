import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import {
  exportSaleDocument,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { typeText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { ReturnModel, STEP_ARBITRARY } from '../support/ReturnModel';
import { createRental } from '../support/returns';
import { openSaleAction } from '../support/sales';

const server = setUpTestServer();

const SEQUENCE_COUNT = Number(process.env.RETURN_SEQUENCE_COUNT ?? 10);
const SEEDS = Array.from(
  { length: SEQUENCE_COUNT },
  (_value, index) => index + 1,
);
/** Every sequence has a return check and a charge. */
const FIRST_STEPS = [
  {
    type: 'count',
    lineIndex: 1,
    unitStates: ['absent'],
    isRemainderMissing: true,
  },
  { type: 'charge' },
];

function sumMatches(texts: string[], pattern: RegExp) {
  return [...texts.join('\n').matchAll(pattern)].reduce(
    (sum, match) => sum + Number(match[1]),
    0,
  );
}

function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}

function readReturnList() {
  return {
    groupTotals: listTexts(/^\d+ pieces?$/).map(text => parseInt(text, 10)),
    rowTotal: sumMatches(listTexts(/^\d+ of \d+$/), /(\d+) of/g),
    unchargedQty: sumMatches(listTexts(/not charged yet$/), /(\d+) piece/g),
    excessQty: sumMatches(listTexts(/more than the return check/), /(\d+) ×/g),
  };
}

function waitForAgreement(model: ReturnModel) {
  const { damaged, missing, outstanding, ok } = model.countUnits();
  return waitFor(() =>
    expect(readReturnList()).toEqual({
      groupTotals: [damaged, missing, outstanding, ok].filter(Boolean),
      rowTotal: 13,
      ...model.compareCharges(),
    }),
  );
}

test.each(SEEDS)(
  'the return list, the report and the charges agree after the steps of seed %d',
  async seed => {
    const [steps] = fc.sample(
      fc.array(STEP_ARBITRARY, { minLength: 8, maxLength: 30 }),
      { seed, numRuns: 1, unbiased: true },
    );
    const rental = await createRental(server);
    const model = new ReturnModel(server, rental);
    for (const step of [...FIRST_STEPS, ...steps]) {
      await model.runStep(step);
    }
    const { damaged, missing, outstanding, ok } = model.countUnits();

    await launchSignedIn(server);
    await typeText('Firm, project or item', 'Winter');
    await openSaleAction('Winter Tale', 'Return list');

    await waitForAgreement(model);
    expect(
      await readPdfText(
        await exportSaleDocument(server, rental.id, 'return-report'),
      ),
    ).toContain(
      `OK ${ok} Damaged ${damaged} Missing ${missing} Still out ${outstanding}`,
    );

    await removeOvercharges();

    await waitFor(async () =>
      expect(await model.fetchChargedQty()).toBe(
        model.getChargedQtyAfterRemoval(),
      ),
    );
  },
);

async function removeOvercharges() {
  const name = /Remove from the charge/;
  while (screen.queryAllByRole('button', { name }).length > 0) {
    const buttons = await screen.findAllByRole('button', {
      name,
      disabled: false,
    });
    await fireEvent.press(buttons[0]);
    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name }).length).toBeLessThan(
        buttons.length,
      ),
    );
  }
}
