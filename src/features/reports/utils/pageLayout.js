const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
const MARGIN = 44;

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the region's usual paper size and the report's margin, in points. */
export function getPageLayout(regionCode) {
  return { ...(LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4), margin: MARGIN };
}
