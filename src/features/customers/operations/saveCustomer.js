import {
  buildCustomerRow,
  upsertCustomerRow,
} from '../../../database/repositories/customerRepository';
import { trimToNull } from '../../../utils/text';

/** Creates or updates the customer with `id` from values that passed customerSchema. */
export async function saveCustomer({ database, clock, regionCode }, values) {
  const timestamp = clock.getNow().toISOString();
  const customer = {
    id: values.id,
    firstName: values.firstName.trim(),
    lastName: trimToNull(values.lastName),
    phone: trimToNull(values.phone),
    email: trimToNull(values.email),
    address: trimToNull(values.address),
    notes: trimToNull(values.notes),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await upsertCustomerRow(database, buildCustomerRow(customer, regionCode));
}
