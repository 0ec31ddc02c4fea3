const UPDATED_AT = '2026-12-01T09:00:00Z';

/** Returns a Square Customer. `fields` use Square's names. */
export function buildProfile(id, fields) {
  return { id, created_at: '2023-01-05T09:00:00Z', updated_at: UPDATED_AT, ...fields };
}

/** Returns a Square Payment made on `date` (YYYY-MM-DD). Amounts are in the smallest unit. */
export function buildPayment(id, customerId, date, amount, options = {}) {
  const { tip = 0, refunded = 0, currency = 'USD', ...fields } = options;
  return {
    id,
    customer_id: customerId,
    location_id: 'LOCATION_MAIN',
    status: 'COMPLETED',
    created_at: `${date}T17:00:00Z`,
    updated_at: `${date}T17:00:00Z`,
    amount_money: { amount, currency },
    total_money: { amount: amount + tip, currency },
    ...(tip > 0 && { tip_money: { amount: tip, currency } }),
    ...(refunded > 0 && { refunded_money: { amount: refunded, currency } }),
    ...fields,
  };
}

// Each row is [id, given_name, family_name, phone_number, email_address, other fields].
const PROFILE_ROWS = [
  // These pair with the preview's sample customers.
  ['SQ_DANA', 'Dana', 'Whitfield', '+1-312-555-0104'],
  ['SQ_JOSE', 'Jose', 'Ortega', '+1-773-555-0119', 'jose.ortega@example.com'],
  ['SQ_AMIR', 'Amir', 'Rahimi', undefined, 'Amir.Rahimi@example.com'],
  [
    'SQ_BLUEBIRD',
    undefined,
    undefined,
    undefined,
    'hello@bluebird.example',
    { company_name: 'Bluebird Cafe LLC' },
  ],
  // Ambiguous: the phone is Maeve O’Brien's, and the email is Priya Nair's.
  ['SQ_MAEVE', 'M.', 'O’Brien', '+1-708-555-0163', 'priya.nair@example.com'],
  // These exist only in Square.
  [
    'SQ_HANK',
    'Hank',
    'Morales',
    '+1-630-555-0148',
    'hank@example.com',
    {
      address: {
        address_line_1: '12 Prairie Ave',
        locality: 'Elmhurst',
        administrative_district_level_1: 'IL',
        postal_code: '60126',
      },
      note: 'Prefers mornings.',
    },
  ],
  ['SQ_GLORIA', 'Gloria', 'Stein', '+1-224-555-0172'],
  [
    'SQ_DENTAL',
    undefined,
    undefined,
    '+1-224-555-0110',
    undefined,
    { company_name: 'Northside Dental' },
  ],
  ['SQ_EMAIL_ONLY', undefined, undefined, undefined, 'r.castillo@example.com'],
];

// Each row holds the arguments of buildPayment after the id.
const PAYMENT_ROWS = [
  ['SQ_DANA', '2026-07-02', 18500, { tip: 2000 }],
  ['SQ_DANA', '2026-03-09', 24000, { refunded: 4000, location_id: 'LOCATION_VAN' }],
  ['SQ_DANA', '2025-11-21', 12500],
  ['SQ_DANA', '2025-11-20', 12500, { status: 'FAILED' }],
  ['SQ_DANA', '2025-06-29', 17500],
  ['SQ_DANA', '2025-03-05', 22000, { refunded: 22000 }],
  ['SQ_DANA_BEFORE_MERGE', '2023-10-08', 16000],
  ['SQ_JOSE', '2027-01-06', 26000, { status: 'PENDING' }],
  ['SQ_BLUEBIRD', '2026-07-18', 42000],
  ['SQ_BLUEBIRD', '2026-01-15', 39500, { location_id: 'LOCATION_VAN' }],
  ['SQ_HANK', '2026-09-14', 9500],
  [undefined, '2026-10-03', 6000],
];

/** Returns the fake account's records. `mergedIds` maps an id from before a merge to the new id. */
export function buildFakeAccount() {
  return {
    merchantId: 'MERCHANT_FAKE',
    pageSize: 5,
    locations: [{ id: 'LOCATION_MAIN' }, { id: 'LOCATION_VAN' }],
    customers: PROFILE_ROWS.map(([id, givenName, familyName, phone, email, fields]) =>
      buildProfile(id, {
        given_name: givenName,
        family_name: familyName,
        phone_number: phone,
        email_address: email,
        ...fields,
      }),
    ),
    mergedIds: { SQ_DANA_BEFORE_MERGE: 'SQ_DANA' },
    payments: PAYMENT_ROWS.map((row, index) => buildPayment(`PAYMENT_${index + 1}`, ...row)),
  };
}
