import { buildServiceType } from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { getProfile } from '../../../database/repositories/profileRepository';
import {
  listServiceTypes,
  upsertServiceTypes,
} from '../../../database/repositories/serviceTypeRepository';
import starterServiceTypes from '../utils/starterServiceTypes.json';
import { TRADE_KEYS } from '../utils/trades';
import { saveProfessionSetup } from './saveProfessionSetup';

const SETUP = { trade: 'plumbing', defaultIntervalDays: 90, reminderTime: '07:30' };

test('stores the trade and the scheduling preferences', async () => {
  const services = await createTestServices();

  await saveProfessionSetup(services, SETUP);

  expect(await getProfile(services.database)).toMatchObject(SETUP);
});

test.each(TRADE_KEYS)('seeds the starter types of %s', async trade => {
  const services = await createTestServices();

  await saveProfessionSetup(services, { ...SETUP, trade });

  expect(await listServiceTypes(services.database)).toMatchObject(starterServiceTypes[trade]);
});

test('leaves a renamed and archived starter type as it is when run again', async () => {
  const services = await createTestServices();
  await saveProfessionSetup(services, SETUP);
  const [firstType] = await listServiceTypes(services.database);
  await upsertServiceTypes(services.database, [{ ...firstType, name: 'Rodding', archived: true }]);
  const editedTypes = await listServiceTypes(services.database);

  await saveProfessionSetup(services, SETUP);

  expect(await listServiceTypes(services.database)).toEqual(editedTypes);
});

test('adds only the starter types whose name the user does not have', async () => {
  const services = await createTestServices();
  await upsertServiceTypes(services.database, [buildServiceType({ name: 'monthly SERVICE' })]);

  await saveProfessionSetup(services, { ...SETUP, trade: 'other' });

  const serviceTypes = await listServiceTypes(services.database);
  expect(serviceTypes.map(({ name }) => name)).toEqual([
    'monthly SERVICE',
    'Quarterly maintenance',
    'Annual inspection',
    'One-time job',
  ]);
});
