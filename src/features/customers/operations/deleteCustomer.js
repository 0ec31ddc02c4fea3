import { deleteCustomerRow } from '../../../database/repositories/customerRepository';
import { listCustomerFileNames } from '../../../database/repositories/photoRepository';
import { commitAndDeletePhotoFiles } from '../../photos/operations/deletePhotoFiles';

/** Deletes a customer with their notes, drafts and photos. */
export function deleteCustomer(services, customerId) {
  return commitAndDeletePhotoFiles(services, async transaction => {
    const fileNames = await listCustomerFileNames(transaction, customerId);
    await deleteCustomerRow(transaction, customerId);
    return fileNames;
  });
}
