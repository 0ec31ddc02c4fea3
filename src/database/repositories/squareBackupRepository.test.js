import { createTestServices } from '../../../tests/support/testServices';
import { listSquareBackupRecords, replaceSquareBackupRecords } from './squareBackupRepository';

test('replaces the previous skips and aliases', async () => {
  const { database } = await createTestServices();
  const buildRecords = id => ({
    squareSkips: [{ squareCustomerId: id }],
    squareAliases: [{ previousSquareCustomerId: `previous-${id}`, squareCustomerId: id }],
  });

  await replaceSquareBackupRecords(database, buildRecords('A'));
  await replaceSquareBackupRecords(database, buildRecords('B'));

  expect(await listSquareBackupRecords(database)).toEqual(buildRecords('B'));
});
