import fs from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { createOnboardedServices, press, renderApp } from '../../tests/support/renderApp';
import { createDataDirectory, createUnopenedTestServices } from '../../tests/support/testServices';

async function renderWithDamagedDatabase() {
  const dataDirectory = createDataDirectory();
  const databasePath = path.join(dataDirectory, 'vanbook.db');
  fs.writeFileSync(databasePath, 'not a database '.repeat(100));
  await renderApp(createUnopenedTestServices(dataDirectory));
  return databasePath;
}

test('shows the recovery screen for a database that cannot be opened', async () => {
  await renderWithDamagedDatabase();

  expect(screen.getByRole('heading', { name: 'Couldn’t open your records' })).toBeOnTheScreen();
});

test('continues when a retry opens the database', async () => {
  fs.rmSync(await renderWithDamagedDatabase());

  await press('Try again');

  expect(await screen.findByText('What’s your trade?')).toBeOnTheScreen();
});

test('asks for an app update when the database is from a newer version', async () => {
  const services = await createOnboardedServices();
  await services.database.execute('PRAGMA user_version = 99');
  await services.database.close();

  await renderApp(services);

  expect(screen.getByText(/saved by a newer Vanbook/)).toBeOnTheScreen();
});
