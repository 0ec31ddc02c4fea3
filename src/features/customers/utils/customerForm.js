import { object } from 'yup';
import { isPhoneLike } from '../../../utils/customerSearch';
import { isEmailAddress } from '../../../utils/email';
import {
  MAX_ADDRESS_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from '../../../utils/limits';
import { splitWords } from '../../../utils/text';
import { buildTextSchema } from '../../../utils/validation';

export const customerSchema = object({
  firstName: buildTextSchema(MAX_NAME_LENGTH).required('Enter a first name or a business name.'),
  lastName: buildTextSchema(MAX_NAME_LENGTH),
  phone: buildTextSchema(MAX_PHONE_LENGTH),
  email: buildTextSchema(MAX_EMAIL_LENGTH).test(
    'email',
    'Enter an email like name@example.com.',
    email => !email || isEmailAddress(email),
  ),
  address: buildTextSchema(MAX_ADDRESS_LENGTH),
  notes: buildTextSchema(MAX_LONG_TEXT_LENGTH),
});

/** Returns a string for every form field from a whole or partial `customer`. */
export function getCustomerFormValues(customer) {
  return Object.fromEntries(
    Object.keys(customerSchema.fields).map(name => [name, customer[name] ?? '']),
  );
}

const capitalizeWord = word => word.charAt(0).toUpperCase() + word.slice(1);

/** Returns the customer fields that the search text `query` most likely holds. */
export function getFieldsFromQuery(query) {
  if (isPhoneLike(query)) {
    return { phone: query };
  }
  if (isEmailAddress(query)) {
    return { email: query };
  }
  const words = splitWords(query).map(capitalizeWord);
  if (/^\d/.test(query)) {
    return { address: words.join(' ') };
  }
  return { firstName: words[0], lastName: words.slice(1).join(' ') };
}
