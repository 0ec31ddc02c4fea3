import { buildCustomer, buildNote, insertRecords } from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { PAGE_SIZE } from '../../../database/statements';
import { listCustomers } from './listCustomers';

const dana = buildCustomer({ phone: '(312) 555-0104', address: '27 Juniper Ln' });
const jose = buildCustomer({ firstName: 'José', lastName: 'Ortega', address: '12-14 Erie St' });
const maeve = buildCustomer({ firstName: 'maeve', lastName: 'O’Brien', phone: '+44 20 7946 0958' });
const emile = buildCustomer({ firstName: 'Émile', lastName: '"100%" Pipe_Works' });

let services;

beforeAll(async () => {
  services = await createTestServices();
  await insertRecords(services, {
    customers: [dana, jose, maeve, emile],
    notes: [
      buildNote(dana, { date: '2026-07-02', nextDueDate: '2027-06-01' }),
      buildNote(jose, { date: '2027-01-06', nextDueDate: null }),
      buildNote(maeve, { date: '2026-01-01', nextDueDate: '2026-12-01' }),
    ],
  });
});

async function listFirstNames({ query = '', sortKey = 'name' }) {
  const customers = await listCustomers(services, { query, sortKey }, 0);
  return customers.map(customer => customer.firstName);
}

test.each([
  ['jose', ['José']],
  ['obrien', ['maeve']],
  ["O'BRIEN", ['maeve']],
  ['dana juniper', ['Dana']],
  ['dana erie', []],
  ['+13125550104', ['Dana']],
  ['0104', ['Dana']],
  ['(312) 55', ['Dana']],
  ['312-555-0104', ['Dana']],
  ['020 7946', ['maeve']],
  ['011 44 20 7946 0958', ['maeve']],
  ['12-14 erie', ['José']],
  ['%', ['Émile']],
  ['_', ['Émile']],
  ['"', ['Émile']],
  ['d_na', []],
  ["'; DROP TABLE customer", []],
])('query %j finds %j', async (query, expected) => {
  expect(await listFirstNames({ query })).toEqual(expected);
});

test.each([
  ['name', ['Dana', 'Émile', 'José', 'maeve']],
  ['lastJob', ['José', 'Dana', 'maeve', 'Émile']],
  ['nextDue', ['maeve', 'Dana', 'Émile', 'José']],
])('sorts by %s', async (sortKey, expected) => {
  expect(await listFirstNames({ sortKey })).toEqual(expected);
});

test('lists each customer once across pages when all names are equal', async () => {
  const pagedServices = await createTestServices();
  const customers = Array.from({ length: PAGE_SIZE + 5 }, () => buildCustomer());
  await insertRecords(pagedServices, { customers });

  const pages = await Promise.all(
    [0, 1].map(pageIndex =>
      listCustomers(pagedServices, { query: '', sortKey: 'name' }, pageIndex),
    ),
  );

  expect(pages.flat().map(({ id }) => id)).toEqual(customers.map(({ id }) => id).sort());
});
