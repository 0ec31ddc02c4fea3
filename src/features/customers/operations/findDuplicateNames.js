import {
  findOtherCustomerByEmailKey,
  findOtherCustomerByPhoneKey,
} from '../../../database/repositories/customerRepository';
import { getCustomerName } from '../../../utils/customerName';
import { getEmailMatchKey } from '../../../utils/email';
import { getPhoneMatchKey } from '../../../utils/phone';

/** Returns the name of another customer with the same phone, and of one with the same email. */
export async function findDuplicateNames({ database, regionCode }, { id, phone, email }) {
  const phoneOwner = await findOtherCustomerByPhoneKey(
    database,
    id,
    getPhoneMatchKey(phone, regionCode),
  );
  const emailOwner = await findOtherCustomerByEmailKey(database, id, getEmailMatchKey(email));
  return {
    samePhoneName: phoneOwner && getCustomerName(phoneOwner),
    sameEmailName: emailOwner && getCustomerName(emailOwner),
  };
}
