import { listCustomerPage } from '../../../database/repositories/customerRepository';
import { getCustomerSearchTerms } from '../../../utils/customerSearch';

/** `sortKey` is 'name', 'lastJob' or 'nextDue'. An empty `query` lists every customer. */
export function listCustomers({ database, regionCode }, { query, sortKey }, pageIndex) {
  const searchTerms = getCustomerSearchTerms(query, regionCode);
  return listCustomerPage(database, { searchTerms, sortKey, pageIndex });
}
