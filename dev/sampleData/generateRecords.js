import { addCalendarDays, parseIsoDate } from '../../src/utils/dates';
import { buildJob } from './buildJob';
import { createRandom } from './createRandom';
import { generateCustomer } from './generateCustomer';
import { JOB_CONTENT } from './jobContent';
import { buildPlumberSetup } from './plumberSetup';

const SEED = 20_270_110;
const NOTES_PER_CUSTOMER = 5;
const HISTORY_DAY_COUNT = 4 * 365;
const LONG_HISTORY_NOTE_COUNT = 200;
// Repeats for every five notes, which gives three photos per customer.
const PHOTO_COUNTS = [0, 2, 0, 1, 0];
const JOB_KEYS = Object.keys(JOB_CONTENT);

/** The generated customer with 200 notes. It is first in the list by name. */
export const LONG_HISTORY_CUSTOMER = {
  id: 'long-history-customer',
  firstName: 'A1 Apartments',
  lastName: null,
};

function generateBody(random, jobKey) {
  const sentences = Array.from({ length: random.getInteger(1, 3) }, () =>
    random.pickItem(JOB_CONTENT[jobKey].bodies),
  );
  return [...new Set(sentences), `Invoice ${random.getInteger(10_000, 99_999)}.`].join(' ');
}

/** Returns seeded records: `customerCount` customers, with 5 notes and 3 photos each on average. */
export function generateRecords({ customerCount, today }) {
  const random = createRandom(SEED);
  const createdAt = parseIsoDate(addCalendarDays(today, -HISTORY_DAY_COUNT)).toISOString();
  const otherCustomers = Array.from({ length: customerCount - 1 }, () => ({
    id: random.generateId(),
    ...generateCustomer(random),
  }));
  const customers = [{ ...generateCustomer(random), ...LONG_HISTORY_CUSTOMER }, ...otherCustomers];

  const jobs = Array.from({ length: customerCount * NOTES_PER_CUSTOMER }, (_, index) => {
    const jobKey = random.pickItem(JOB_KEYS);
    const customer =
      index < LONG_HISTORY_NOTE_COUNT ? LONG_HISTORY_CUSTOMER : random.pickItem(otherCustomers);
    return buildJob({
      id: random.generateId(),
      customerId: customer.id,
      jobKey,
      date: addCalendarDays(today, -random.getInteger(1, HISTORY_DAY_COUNT)),
      body: generateBody(random, jobKey),
      photoCount: PHOTO_COUNTS[index % PHOTO_COUNTS.length],
      untickedCount: random.pickItem([0, 0, 0, 1, 2]),
    });
  });

  return {
    ...buildPlumberSetup(),
    customers: customers.map(customer => ({ ...customer, createdAt, updatedAt: createdAt })),
    notes: jobs.map(job => job.note),
    photos: jobs.flatMap(job => job.photos),
  };
}
