import { buildProfile } from '../../../../dev/square/fakeRecords';
import { buildCustomer } from '../../../../tests/support/records';
import { createSyncedServices } from '../../../../tests/support/squareServices';
import {
  countCustomers,
  listAllCustomers,
} from '../../../database/repositories/customerRepository';
import { insertSquareSkip } from '../../../database/repositories/squareLinkRepository';
import { importAllProfiles, importProfile } from './importProfiles';

test('imports a profile as a linked customer', async () => {
  const services = await createSyncedServices();

  await importProfile(services, 'SQ_HANK');

  expect(await listAllCustomers(services.database)).toMatchObject([
    {
      firstName: 'Hank',
      lastName: 'Morales',
      phone: '+1-630-555-0148',
      email: 'hank@example.com',
      address: '12 Prairie Ave, Elmhurst, IL 60126',
      notes: 'Prefers mornings.',
      squareCustomerId: 'SQ_HANK',
    },
  ]);
});

test.each([
  [{ company_name: 'Acme', email_address: 'a@example.com' }, [{ firstName: 'Acme', notes: null }]],
  [{ company_name: 'Acme', family_name: 'Lee' }, [{ firstName: 'Acme', notes: 'Last name: Lee' }]],
  [{ family_name: 'Stein', email_address: 'a@example.com' }, [{ firstName: 'Stein' }]],
  [{ email_address: 'a@example.com', phone_number: '555' }, [{ firstName: 'a@example.com' }]],
  [{ phone_number: '+1-312-555-0104' }, [{ firstName: '+1-312-555-0104' }]],
  [{ given_name: 'Al', company_name: 'Acme' }, [{ firstName: 'Al', notes: 'Company: Acme' }]],
  [{ given_name: 'Al', email_address: 'al@home' }, [{ email: null, notes: 'Email: al@home' }]],
  [{ given_name: null, address: null }, []],
])('imports %j as %j', async (fields, expectedCustomers) => {
  const services = await createSyncedServices({
    account: { customers: [buildProfile('A', fields)] },
  });

  await importAllProfiles(services);

  expect(await listAllCustomers(services.database)).toMatchObject(expectedCustomers);
});

test('concurrent and repeated imports make no duplicate', async () => {
  const services = await createSyncedServices();

  await Promise.all([importAllProfiles(services), importProfile(services, 'SQ_HANK')]);
  await importAllProfiles(services);

  expect(await countCustomers(services.database)).toBe(services.square.account.customers.length);
});

test('importAllProfiles leaves out matches and skips', async () => {
  const services = await createSyncedServices({
    customers: [buildCustomer({ phone: '3125550104' })],
  });
  await insertSquareSkip(services.database, 'SQ_HANK');

  expect(await importAllProfiles(services)).toBe(services.square.account.customers.length - 2);
});

test('an aborted import adds no customer', async () => {
  const services = await createSyncedServices();
  const abortController = new AbortController();

  const pendingImport = importAllProfiles(services, { signal: abortController.signal });
  abortController.abort();

  await expect(pendingImport).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(await countCustomers(services.database)).toBe(0);
});
