import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createNodeServices } from '../../dev/node/createNodeServices';

/** Local noon on Sunday 10 January 2027. */
export const TEST_NOW = new Date(2027, 0, 10, 12);

const openDatabases = [];
const dataDirectories = [];

afterAll(async () => {
  await Promise.all(openDatabases.map(database => database.close()));
  dataDirectories.forEach(directory => fs.rmSync(directory, { recursive: true, force: true }));
});

/** Returns an empty directory that is deleted after the test file. */
export function createDataDirectory() {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'vanbook-test-'));
  dataDirectories.push(dataDirectory);
  return dataDirectory;
}

/** Returns Node services with a closed database and the clock at TEST_NOW. */
export function createUnopenedTestServices(dataDirectory = createDataDirectory()) {
  const services = createNodeServices({ dataDirectory });
  services.clock.setNow(TEST_NOW);
  openDatabases.push(services.database);
  return services;
}

/** Returns Node services with an open database. Reuse a `dataDirectory` to simulate a restart. */
export async function createTestServices(dataDirectory) {
  const services = createUnopenedTestServices(dataDirectory);
  await services.database.open();
  return services;
}
