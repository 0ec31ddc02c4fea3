const splitList = text => text.trim().split(/,\s*/);

const FIRST_NAMES = splitList(`
  Aaron, Aisha, Alice, Amir, André, Anna, Ben, Beth, Carla, Carlos, Chen, Chloé, Dana, David, Diego,
  Elena, Emma, Eric, Fatima, Felix, Frank, Grace, Hannah, Henry, Imani, Ivan, Jack, James, Jennifer,
  John, José, Karen, Kevin, Laura, Lena, Linda, Luis, Łukasz, Maeve, Marcus, Maria, Mary, Michael,
  Nadia, Noah, Olivia, Omar, Patricia, Paul, Priya, Quinn, Robert, Rosa, Ruth, Sam, Sarah, Søren,
  Susan, Tessa, Tom, Uma, Victor, Wendy, William, Yuki, Zoë`);

const LAST_NAMES = splitList(`
  Adeyemi, Ali, Anderson, Baker, Bell, Brooks, Brown, Campbell, Clark, Cohen, D’Angelo, Davis,
  Delgado, Dubois, Evans, Fischer, Flores, García, Green, Haddad, Hall, Harper, Hernández, Jackson,
  Jensen, Johnson, Jones, Kim, King, Kowalski, Lee, Lewis, Lindqvist, Lopez, Madsen, Martin,
  McCarthy, Miller, Moore, Müller, Murphy, Nair, Nelson, Nguyen, O’Brien, Okafor, Ortega, Park,
  Patel, Peña, Rahimi, Reed, Rivera, Robinson, Scott, Singh, Smith, Smith-Jones, Sullivan, Tanaka,
  Taylor, Thomas, Tran, van der Berg, Walker, White, Williams, Wilson, Wright, Young`);

const STREETS = splitList(`
  Alder Ct, Ashland Ave, Augusta Blvd, Belmont Ave, Birch St, Cedar Ln, Church St, Division St,
  Elmwood Ave, Erie St, Forest Ave, Grove Ave, Harrison St, Highland Dr, Juniper Ln, Lake St,
  Lakeview Rd, Linden Ave, Main St, Maple Ave, Mill Rd, Park Pl, Ridge Rd, River Rd, Willow Way`);

const TOWNS = splitList('Berwyn, Chicago, Cicero, Elmhurst, Evanston, Oak Park, Riverside, Skokie');
const AREA_CODES = ['312', '630', '708', '773', '847'];

const PHONE_FORMATS = [
  (area, exchange, line) => `(${area}) ${exchange}-${line}`,
  (area, exchange, line) => `${area}-${exchange}-${line}`,
  (area, exchange, line) => `${area}.${exchange}.${line}`,
  (area, exchange, line) => `${area}${exchange}${line}`,
  (area, exchange, line) => `+1 ${area} ${exchange} ${line}`,
];

const CUSTOMER_NOTES = [
  'Key is in the lockbox by the side door.',
  'Text before coming. Works nights.',
  'Shutoff is in the crawl space. Bring a lamp.',
  'Rental. Bill the landlord, not the tenant.',
];

/** Returns a customer's name and contact fields. `random` comes from createRandom. */
export function generateCustomer(random) {
  const firstName = random.pickItem(FIRST_NAMES);
  const lastName = random.pickItem(LAST_NAMES);
  const formatPhone = random.pickItem(PHONE_FORMATS);
  const phone = formatPhone(
    random.pickItem(AREA_CODES),
    random.getInteger(220, 899),
    random.getInteger(1000, 9999),
  );
  const mailbox = `${firstName}.${lastName}`.toLowerCase().replace(/[^a-z.]/g, '');
  const address = `${random.getInteger(1, 9999)} ${random.pickItem(STREETS)}, ${random.pickItem(TOWNS)}`;
  const keepPercent = (percent, value) => (random.getInteger(1, 100) <= percent ? value : null);

  return {
    firstName,
    lastName: keepPercent(96, lastName),
    phone: keepPercent(95, phone),
    email: keepPercent(60, `${mailbox}${random.getInteger(1, 999)}@example.com`),
    address: keepPercent(90, address),
    notes: keepPercent(25, random.pickItem(CUSTOMER_NOTES)),
  };
}
