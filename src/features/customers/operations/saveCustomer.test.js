import { buildCustomer, buildNote, insertRecords } from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { getCustomer } from '../../../database/repositories/customerRepository';
import { getNote } from '../../../database/repositories/noteRepository';
import { saveCustomer } from './saveCustomer';

const customer = buildCustomer({ squareCustomerId: 'SQ1' });
const note = buildNote(customer);

async function saveEdit(changes) {
  const services = await createTestServices();
  await insertRecords(services, { customers: [customer], notes: [note] });
  await saveCustomer(services, { id: customer.id, firstName: 'Dana', ...changes });
  return services.database;
}

test('stores the phone as typed', async () => {
  const database = await saveEdit({ phone: '312.555.0104 x2' });

  expect(await getCustomer(database, customer.id)).toMatchObject({ phone: '312.555.0104 x2' });
});

test('stores a blank field as null', async () => {
  const database = await saveEdit({ email: '  ' });

  expect(await getCustomer(database, customer.id)).toMatchObject({ email: null });
});

test('keeps the Square link and createdAt on an edit', async () => {
  const database = await saveEdit({ lastName: 'Lee' });

  expect(await getCustomer(database, customer.id)).toMatchObject({
    squareCustomerId: 'SQ1',
    createdAt: customer.createdAt,
  });
});

test('keeps the notes on an edit', async () => {
  const database = await saveEdit({ lastName: 'Lee' });

  expect(await getNote(database, note.id)).toMatchObject({ id: note.id });
});
