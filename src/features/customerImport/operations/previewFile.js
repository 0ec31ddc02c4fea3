import { sleep } from '../../../utils/async';
import { createSubtask } from '../../../utils/tasks';
import { assertFileSize } from '../utils/importErrors';
import { parseCustomerCsv } from '../utils/parseCustomerCsv';
import { buildPreviewRows } from './buildPreviewRows';

/** Resolves with `{ rows, columnMapping, serviceDates }` for a CSV file. See buildPreviewRows. */
export async function previewFile(services, { uri, correctedMapping }, task) {
  const { files, regionCode } = services;
  assertFileSize(files.getFileInfo(uri).byteSize);
  const bytes = await files.readBytes(uri);
  // Splitting the text into cells is synchronous, so the progress view is drawn first.
  await sleep(0);
  const { customers, skippedRows, columnMapping } = await parseCustomerCsv(bytes, {
    correctedMapping,
    regionCode,
    task: createSubtask(task, 0, 0.6),
  });
  const rows = [
    ...(await buildPreviewRows(services, customers, createSubtask(task, 0.6, 1))),
    ...skippedRows.map(row => ({ ...row, key: `row ${row.rowNumber}`, status: 'skipped' })),
  ];
  const serviceDates = customers.flatMap(customer => customer.details.serviceDates);
  return { rows, columnMapping, serviceDates };
}
