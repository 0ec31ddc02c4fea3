import { deleteCustomerRow } from '../../../database/repositories/customerRepository';

export async function deleteCustomer({ database }, customerId) {
  await deleteCustomerRow(database, customerId);
}
