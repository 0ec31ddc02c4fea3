import { getCustomerName, resolveImportedName } from '../../../utils/customerName';
import { getEmailMatchKey, isEmailAddress } from '../../../utils/email';
import {
  MAX_ADDRESS_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHONE_LENGTH,
} from '../../../utils/limits';
import { getPhoneMatchKey } from '../../../utils/phone';
import { joinPresent, normalizeSearchText, trimToNull } from '../../../utils/text';

const limitLength = (text, maxLength) => trimToNull(text?.slice(0, maxLength));

function formatAddress(address) {
  return joinPresent(
    [
      address.address_line_1,
      address.address_line_2,
      address.address_line_3,
      address.sublocality,
      address.locality,
      joinPresent([address.administrative_district_level_1, address.postal_code], ' '),
    ],
    ', ',
  );
}

/**
 * Returns the squareCustomer row for Square's Customer `profile`, within the limits of the customer
 * form. Returns null for a profile with no name, phone or email.
 */
export function buildSquareCustomerRow(profile, regionCode) {
  const phone = limitLength(profile.phone_number, MAX_PHONE_LENGTH);
  const email = limitLength(profile.email_address, MAX_EMAIL_LENGTH);
  const company = trimToNull(profile.company_name);
  const name = resolveImportedName({
    firstName: profile.given_name,
    lastName: profile.family_name,
    company,
    email,
    phone,
  });
  if (!name) {
    return null;
  }
  const validEmail = email && isEmailAddress(email) ? email : null;
  const familyName = trimToNull(profile.family_name);
  // Values that have no field of their own are kept in the notes.
  const noteLines = [
    company && company !== name.firstName && `Company: ${company}`,
    company === name.firstName && familyName && !name.lastName && `Last name: ${familyName}`,
    email && !validEmail && `Email: ${email}`,
    profile.note,
  ];
  return {
    id: profile.id,
    ...name,
    phone,
    email: validEmail,
    address: limitLength(formatAddress(profile.address ?? {}), MAX_ADDRESS_LENGTH),
    notes: limitLength(joinPresent(noteLines, '\n'), MAX_LONG_TEXT_LENGTH),
    updatedAt: profile.updated_at,
    sortName: normalizeSearchText(getCustomerName(name)),
    phoneKey: getPhoneMatchKey(phone, regionCode),
    emailKey: getEmailMatchKey(validEmail),
  };
}

/** Returns the squarePayment row for Square's Payment, or null when it has no amount. */
export function buildSquarePaymentRow(payment) {
  const { amount_money: baseMoney, total_money: totalMoney } = payment;
  const currency = (totalMoney ?? baseMoney)?.currency;
  if (!currency) {
    return null;
  }
  const tipMinor = payment.tip_money?.amount ?? 0;
  return {
    id: payment.id,
    squareCustomerId: payment.customer_id,
    amountMinor: totalMoney?.amount ?? (baseMoney?.amount ?? 0) + tipMinor,
    tipMinor,
    refundedMinor: payment.refunded_money?.amount ?? 0,
    currency,
    status: payment.status ?? 'UNKNOWN',
    // RFC 3339 allows offsets, which would not sort as text.
    createdAt: new Date(payment.created_at).toISOString(),
  };
}
