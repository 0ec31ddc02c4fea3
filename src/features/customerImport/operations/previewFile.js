import { sleep } from '../../../utils/async';
import { assertFileSize } from '../utils/importErrors';
import { parseCustomerCsv } from '../utils/parseCustomerCsv';
import { buildPreviewRows } from './buildPreviewRows';

/** Resolves with `{ rows, columnMapping, serviceDates }` for a CSV file. See buildPreviewRows. */
export async function previewFile(services, { uri, correctedMapping }, task) {
  const { files } = services;
  assertFileSize(files.getFileInfo(uri).byteSize);
  const bytes = await files.readBytes(uri);
  // Parsing is synchronous, so the progress view is drawn first.
  await sleep(0);
  const { customers, skippedRows, columnMapping } = parseCustomerCsv(bytes, correctedMapping);
  const rows = [
    ...(await buildPreviewRows(services, customers, task)),
    ...skippedRows.map(row => ({ ...row, key: `row ${row.rowNumber}`, status: 'skipped' })),
  ];
  const serviceDates = customers.flatMap(customer => customer.details.serviceDates);
  return { rows, columnMapping, serviceDates };
}
