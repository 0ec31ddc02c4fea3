import { screen } from '@testing-library/react-native';
import { buildCustomer } from '../../../../tests/support/records';
import {
  createOnboardedServices,
  openTab,
  press,
  renderApp,
} from '../../../../tests/support/renderApp';
import { advanceClock, createSyncedServices } from '../../../../tests/support/squareServices';
import { getCustomer } from '../../../database/repositories/customerRepository';
import { insertSquareSkip } from '../../../database/repositories/squareLinkRepository';
import { getSquareListCounts } from '../../../database/repositories/squareMatchRepository';

const dana = buildCustomer({ phone: '(312) 555-0104' });
const maeve = buildCustomer({ firstName: 'Maeve', lastName: null, phone: '(708) 555-0163' });
const priya = buildCustomer({
  firstName: 'Priya',
  lastName: null,
  email: 'priya.nair@example.com',
});

const createServices = () => createSyncedServices({ customers: [dana, maeve, priya] });
const findChip = name => screen.findByRole('radio', { name });

async function openSquare(services, rowName = /^Square/) {
  await renderApp(services);
  await openTab('Settings');
  await press(rowName);
  return services;
}

test('a build without the settings says that Square is not set up', async () => {
  await openSquare({ ...(await createOnboardedServices()), square: null }, 'Square, Not set up');

  expect(await screen.findByText('Square is not set up')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /^Sign-in was canceled/],
  ['denied', /^Square access wasn’t allowed/],
  ['offline', /^Can’t reach Square/],
])('explains a sign-in in mode %s', async (mode, expectedText) => {
  const services = await openSquare(await createOnboardedServices());
  services.square.mode = mode;

  await press('Connect Square');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Settings counts the matches without a request', async () => {
  const services = await createServices();
  advanceClock(services, 60);
  await renderApp(services);

  await openTab('Settings');

  expect(await screen.findByText('Connected · 2 matches to review')).toBeOnTheScreen();
  expect(services.square.requests).toEqual([]);
});

test('the user chooses when several customers fit', async () => {
  const { database } = await openSquare(await createServices());

  await press('Choose M. O’Brien');
  await press('Maeve, Same phone');

  await findChip('Linked 1');
  expect((await getCustomer(database, maeve.id)).squareCustomerId).toBe('SQ_MAEVE');
});

test('Confirm all leaves the ambiguous match', async () => {
  await openSquare(await createServices());

  await press('Confirm all 1');
  await press('Link customers');

  expect(await findChip('Linked 1')).toBeOnTheScreen();
  expect(await screen.findByText('Several customers fit')).toBeOnTheScreen();
});

test('Import all links everyone who is only in Square', async () => {
  await openSquare(await createServices());

  await press('Only in Square 7', 'radio');
  await press('Import all 7');
  await press('Import customers');

  expect(await findChip('Linked 7')).toBeOnTheScreen();
});

test.each([
  ['Skip', 'Skipped 1'],
  ['Import', 'Linked 1'],
])('%s moves a match to %s', async (label, expectedChip) => {
  await openSquare(await createServices());

  await press(`${label} Dana Whitfield`);

  expect(await findChip(expectedChip)).toBeOnTheScreen();
});

test('the second tap of a double tap does not act on the next row', async () => {
  const { database } = await openSquare(await createServices());
  await screen.findByText('Same phone');
  const getTimeSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now());

  await press('Skip Dana Whitfield');
  await press('Skip M. O’Brien');
  getTimeSpy.mockRestore();

  expect((await getSquareListCounts(database)).skipped).toBe(1);
  await findChip('Skipped 1');
});

test('a skip can be undone from the Skipped list', async () => {
  const services = await createServices();
  await insertSquareSkip(services.database, 'SQ_DANA');
  await openSquare(services);

  await press('Skipped 1', 'radio');
  await press('Undo skip Dana Whitfield');

  expect(await findChip('Matches 2')).toBeOnTheScreen();
});

test('Unlink returns the pair to the matches', async () => {
  await openSquare(
    await createSyncedServices({ customers: [{ ...dana, squareCustomerId: 'SQ_DANA' }] }),
  );

  await press('Linked 1', 'radio');
  await press('Unlink Dana Whitfield');

  expect(await findChip('Matches 1')).toBeOnTheScreen();
});

test('a refused refresh asks to reconnect, and reconnecting resumes', async () => {
  const services = await openSquare(await createServices());
  services.square.mode = 'revoked';

  await press('Update now');
  await press('Reconnect Square');

  expect(await findChip('Matches 2')).toBeOnTheScreen();
});

test('Disconnect returns to the sign-in', async () => {
  await openSquare(await createServices());

  await press('Disconnect');
  await press('Disconnect Square');

  expect(await screen.findByRole('button', { name: 'Connect Square' })).toBeOnTheScreen();
});
