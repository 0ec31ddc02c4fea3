import { addCalendarDays, parseIsoDate } from '../../src/utils/dates';
import { buildJob } from './buildJob';
import { JOB_CONTENT } from './jobContent';
import { buildPlumberSetup } from './plumberSetup';
import { DETAILED_CUSTOMERS, OTHER_CUSTOMERS } from './sampleCustomers';

const CUSTOMERS = [
  ...DETAILED_CUSTOMERS,
  ...OTHER_CUSTOMERS.map(([firstName, lastName, address, ...jobs], index) => ({
    firstName,
    lastName,
    phone: `(847) 555-01${10 + index * 3}`,
    address,
    jobs,
  })),
].map((customer, index) => ({ ...customer, id: `customer-${index + 1}` }));

/** Returns a plumber's records, dated relative to `today`. */
export function buildSampleRecords(today) {
  const createdAt = parseIsoDate(addCalendarDays(today, -1200)).toISOString();
  const jobs = CUSTOMERS.flatMap(customer =>
    customer.jobs.map(([jobKey, daysAgo, overrides], index) => {
      const { bodies } = JOB_CONTENT[jobKey];
      return buildJob({
        id: `${customer.id}-note-${index + 1}`,
        customerId: customer.id,
        jobKey,
        date: addCalendarDays(today, -daysAgo),
        body: bodies[daysAgo % bodies.length],
        ...overrides,
      });
    }),
  );
  return {
    ...buildPlumberSetup(),
    customers: CUSTOMERS.map(({ jobs, ...fields }) => ({
      ...fields,
      createdAt,
      updatedAt: createdAt,
    })),
    notes: jobs.map(job => job.note),
    photos: jobs.flatMap(job => job.photos),
  };
}
