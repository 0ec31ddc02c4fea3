/**
 * Returns everything that a source says about one customer, before it is fitted into the customer's
 * fields. Each list is in order of preference.
 */
export function createContactDetails(values) {
  return {
    firstName: '',
    middleName: '',
    lastName: '',
    nameSuffix: '',
    squareCustomerId: '',
    /** The source's own id of the customer. Rows with different ids are never merged. */
    sourceId: '',
    fullNames: [],
    companies: [],
    /** Results of createPhone. */
    phones: [],
    emails: [],
    addresses: [],
    notes: [],
    /** Results of parseServiceDate. */
    serviceDates: [],
    ...values,
  };
}

/** Joins the lists of several rows about one customer. The name is the first row's. */
export function mergeContactDetails(detailsList) {
  const merged = { ...detailsList[0] };
  for (const key of Object.keys(merged).filter(name => Array.isArray(merged[name]))) {
    merged[key] = detailsList.flatMap(details => details[key]);
  }
  merged.squareCustomerId = detailsList.find(row => row.squareCustomerId)?.squareCustomerId ?? '';
  return merged;
}
