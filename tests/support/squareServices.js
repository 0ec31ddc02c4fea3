import { connectSquare } from '../../src/features/square/operations/connection';
import { syncSquare } from '../../src/features/square/operations/syncSquare';
import { insertRecords } from './records';
import { createTestServices } from './testServices';

/** Returns onboarded services signed in to the fake. `account` overrides the fake's records. */
export async function createConnectedServices({ customers, account } = {}) {
  const services = await createTestServices();
  await insertRecords(services, { profile: { trade: 'plumbing' }, customers });
  Object.assign(services.square.account, account);
  await connectSquare(services);
  return services;
}

export function syncEverything(services) {
  return syncSquare(services, { includesCustomers: true, isForced: true });
}

/** Returns connected services with a fresh cache and an empty request log. */
export async function createSyncedServices(options) {
  const services = await createConnectedServices(options);
  await syncEverything(services);
  services.square.requests.length = 0;
  return services;
}

export function advanceClock({ clock }, minuteCount) {
  clock.setNow(new Date(clock.getNow().getTime() + minuteCount * 60_000));
}
