import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  createRental,
  launchReturnCheck,
  toggleLine,
} from '../support/returns';

const server = setUpTestServer();

async function launchLongReturnCheck() {
  const lines = Array.from({ length: 400 }, (_, index) => ({
    itemName: `Item ${index}`,
    quantity: 1,
    unitPrice: '10.00',
  }));
  await createRental(server, { lines });
  await launchReturnCheck(server);
  await screen.findByText('Item 8');
}

/** Returns the props of each mounted item name by its text. Every render of a row replaces that object. */
function getRowProps() {
  return new Map(
    screen
      .getAllByText(/^Item \d+$/)
      .map(({ props }) => [props.children, props]),
  );
}

test('a check of 400 lines mounts only the rows near the viewport', async () => {
  await launchLongReturnCheck();

  expect(screen.getByText('0 of 400 back')).toBeOnTheScreen();
  expect(getRowProps().size).toBeLessThan(20);
});

test('a tap renders only its own row', async () => {
  await launchLongReturnCheck();
  const propsBefore = getRowProps();

  await toggleLine('Item 3');

  const propsAfter = getRowProps();
  const renderedNames = [...propsBefore.keys()].filter(
    name => propsAfter.get(name) !== propsBefore.get(name),
  );
  expect(renderedNames).toEqual(['Item 3']);
});
