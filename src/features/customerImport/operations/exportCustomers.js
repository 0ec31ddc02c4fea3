import { listCustomersForExport } from '../../../database/repositories/customerImportRepository';
import { formatIsoDate } from '../../../utils/dates';
import { AppError } from '../../../utils/errors';
import { createShareDirectory } from '../../../utils/sharedFiles';
import { buildCustomerCsv } from '../utils/buildCustomerCsv';

/** Writes every customer to a CSV file and opens the share sheet. */
export async function exportCustomers({ clock, database, files, shareSheet }) {
  const customers = await listCustomersForExport(database);
  if (customers.length === 0) {
    throw new AppError('The customer table is empty', {
      code: 'NO_CUSTOMERS',
      userMessage: 'There are no customers to export yet. Add or import some first.',
    });
  }
  const fileName = `vanbook-customers-${formatIsoDate(clock.getNow())}.csv`;
  const uri = files.joinPath(createShareDirectory(files, 'customers'), fileName);
  files.writeFile(uri, buildCustomerCsv(customers));
  await shareSheet.shareFile(uri, { mimeType: 'text/csv', title: 'Export customers' });
}
