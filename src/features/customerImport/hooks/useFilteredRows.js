import { useMemo } from 'react';
import { getCustomerName } from '../../../utils/customerName';
import { getCustomerSearchTerms } from '../../../utils/customerSearch';
import { getDigits } from '../../../utils/phoneText';
import { joinPresent, normalizeSearchText } from '../../../utils/text';

function buildSearchText({ customer, text }) {
  if (!customer) {
    return normalizeSearchText(text);
  }
  const { phone, email, address, details } = customer;
  const values = [getCustomerName(customer), ...details.companies, email, address];
  return normalizeSearchText(joinPresent([...values, getDigits(phone ?? '')], ' '));
}

/** Returns the preview `rows` that match `query`, keyed by status. */
export function useFilteredRows(rows, query, regionCode) {
  const hasQuery = query.trim() !== '';
  const searchTexts = useMemo(() => (hasQuery ? rows.map(buildSearchText) : []), [rows, hasQuery]);

  return useMemo(() => {
    const terms = getCustomerSearchTerms(query, regionCode);
    const rowsByStatus = { new: [], existing: [], skipped: [] };
    rows.forEach((row, index) => {
      if (terms.every(term => searchTexts[index].includes(term))) {
        rowsByStatus[row.status].push(row);
      }
    });
    return rowsByStatus;
  }, [rows, searchTexts, query, regionCode]);
}
