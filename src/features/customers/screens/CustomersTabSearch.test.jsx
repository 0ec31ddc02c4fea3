import { act, screen } from '@testing-library/react-native';
import { buildCustomer, buildNote } from '../../../../tests/support/records';
import { fillField, press, renderAppWithRecords } from '../../../../tests/support/renderApp';
import { PAGE_SIZE } from '../../../database/statements';
import { sleep } from '../../../utils/async';
import { addCalendarDays } from '../../../utils/dates';

const dana = buildCustomer();
const anodeRecords = { customers: [dana], notes: [buildNote(dana, { body: 'Anode half gone.' })] };
const ANODE_ROW = { name: /Anode half gone/ };

const typeQuery = query => fillField('Search customers and jobs', query);

test('offers to add an unknown number and fills it in', async () => {
  await renderAppWithRecords({ customers: [dana] });

  await typeQuery('773 555 0199');
  await press('Add “773 555 0199”');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('773 555 0199');
});

test('offers to add an unknown name and fills it in', async () => {
  await renderAppWithRecords({ customers: [dana] });

  await typeQuery('sam carter');
  await press('Add “sam carter”');

  expect(await screen.findByLabelText('Last name')).toHaveDisplayValue('Carter');
});

test('finds a job by a word of its text and opens it', async () => {
  await renderAppWithRecords(anodeRecords);

  await typeQuery('anode');
  await press(ANODE_ROW.name);

  expect(await screen.findByRole('button', { name: 'Share report' })).toBeOnTheScreen();
});

test.each([
  ['keeps a job that matches', 'anode half', 1],
  ['drops a job that does not match', 'anodes', 0],
])('%s the new query before its search has run', async (_, query, expectedRowCount) => {
  await renderAppWithRecords(anodeRecords);
  await typeQuery('anode');
  await screen.findByRole('button', ANODE_ROW);

  await typeQuery(query);

  expect(screen.queryAllByRole('button', ANODE_ROW)).toHaveLength(expectedRowCount);
});

describe('with two pages of matching customers and of matching jobs', () => {
  const indexes = [...Array(PAGE_SIZE + 1).keys()];
  const records = {
    customers: [dana, ...indexes.map(index => buildCustomer({ firstName: `Oak ${index}` }))],
    notes: indexes.map(index =>
      buildNote(dana, { body: `Oak root ${index}`, date: addCalendarDays('2027-01-01', -index) }),
    ),
  };

  // Rows have no height in Jest, so the list is always at its end and asks for each next page.
  test('lists every customer, then every job', async () => {
    await renderAppWithRecords(records);

    await typeQuery('oak');

    await screen.findByRole('button', { name: new RegExp(`Oak root ${PAGE_SIZE}$`) });
    const rows = screen.getAllByRole('button', { name: /Oak/ });
    expect(rows.map(row => row.props.accessibilityLabel.includes('root'))).toEqual([
      ...indexes.map(() => false),
      ...indexes.map(() => true),
    ]);
  });

  test('does not request a failed page again until the user retries', async () => {
    const { database } = await renderAppWithRecords(records);
    const { getAll } = database;
    const readSecondPage = jest.fn().mockRejectedValue(new Error('disk I/O error'));
    database.getAll = (sql, parameters) =>
      parameters?.[0] === 'oak' && parameters.at(-1) === PAGE_SIZE
        ? readSecondPage()
        : getAll(sql, parameters);

    await typeQuery('oak');

    await screen.findByRole('button', { name: 'Try again' });
    await act(() => sleep(300));
    expect(readSecondPage).toHaveBeenCalledTimes(1);
  });
});
