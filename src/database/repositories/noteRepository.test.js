import {
  buildCustomer,
  buildNote,
  createPhoto,
  insertRecords,
} from '../../../tests/support/records';
import { createTestServices } from '../../../tests/support/testServices';
import { addCalendarDays } from '../../utils/dates';
import { PAGE_SIZE } from '../statements';
import { listHistoryPage } from './noteRepository';

const customer = buildCustomer();

test('listHistoryPage pages one customer’s notes, newest first', async () => {
  const services = await createTestServices();
  const otherCustomer = buildCustomer();
  const notes = Array.from({ length: PAGE_SIZE + 5 }, (_, index) =>
    buildNote(customer, { date: addCalendarDays('2026-01-01', index) }),
  );
  await insertRecords(services, {
    customers: [customer, otherCustomer],
    notes: [...notes, buildNote(otherCustomer)],
  });

  const firstPage = await listHistoryPage(services.database, customer.id, 0);
  const secondPage = await listHistoryPage(services.database, customer.id, 1);

  expect(firstPage).toHaveLength(PAGE_SIZE);
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(
    notes.map(({ id }) => id).reverse(),
  );
});

test('listHistoryPage takes the thumbnail from the lowest position', async () => {
  const services = await createTestServices();
  const note = buildNote(customer);
  const photos = [
    await createPhoto(services, note, { position: 2 }),
    await createPhoto(services, note, { position: 1 }),
  ];
  await insertRecords(services, { customers: [customer], notes: [note], photos });

  const [row] = await listHistoryPage(services.database, customer.id, 0);

  expect(row).toMatchObject({ photoCount: 2, thumbnailFileName: photos[1].fileName });
});
