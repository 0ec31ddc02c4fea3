import fs from 'node:fs';
import path from 'node:path';
import {
  buildCustomer,
  buildNote,
  buildServiceType,
  createPhoto,
  insertRecords,
} from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { getPhotoDirectoryUri } from '../../photos/operations/photoDirectory';
import { shareReport } from './shareReport';

/** Stores one note, with the given field overrides, and returns a function that shares it. */
async function createScenario(overrides = {}) {
  const services = await createTestServices();
  const customer = buildCustomer(overrides.customer);
  const serviceType = buildServiceType(overrides.serviceType);
  const note = buildNote(customer, { serviceTypeId: serviceType.id, ...overrides.note });
  const photos = await Promise.all(
    (overrides.photos ?? []).map((photo, position) =>
      createPhoto(services, note, { position, ...photo }),
    ),
  );
  await insertRecords(services, {
    profile: { trade: 'plumbing', ...overrides.profile },
    customers: [customer],
    serviceTypes: [serviceType],
    notes: [note],
    photos,
  });
  return { services, photos, share: () => shareReport(services, note.id) };
}

async function printHtml(overrides) {
  const { services, share } = await createScenario(overrides);
  await share();
  return services.pdfPrinter.printJobs[0].html;
}

const listImageSources = html => [...html.matchAll(/<img src="([^"]*)"/g)].map(match => match[1]);
const buildDataUri = content => `data:image/jpeg;base64,${btoa(content)}`;

test('shares the printed file as a PDF named after the customer and the date', async () => {
  const { services, share } = await createScenario({ note: { date: '2027-01-08' } });

  await share();

  const [{ uri, mimeType }] = services.shareSheet.sharedFiles;
  expect(path.basename(uri)).toBe('Job-report-Dana-Whitfield-2027-01-08.pdf');
  expect(mimeType).toBe('application/pdf');
  expect(fs.readFileSync(uri, 'utf8')).toBe(services.pdfPrinter.printJobs[0].html);
});

test.each([
  ['business name', { profile: { businessName: 'Reyes Plumbing' } }, 'Reyes Plumbing'],
  ['business phone', { profile: { businessPhone: '555-0142' } }, '555-0142'],
  ['address', { customer: { address: '418 Juniper Lane' } }, '418 Juniper Lane'],
  ['date with its year', { note: { date: '2027-01-08' } }, 'January 8, 2027'],
  ['archived service type', { serviceType: { name: 'Descale', archived: true } }, 'Descale'],
  ['ticked item', { note: { checklist: [{ label: 'Flush tank', done: true }] } }, 'Flush tank'],
  ['text', { note: { body: 'Replaced the anode' } }, 'Replaced the anode'],
  ['next due date', { note: { nextDueDate: '2027-08-28' } }, 'August 28, 2027'],
  ['photo caption', { photos: [{ caption: 'Old valve' }] }, 'Old valve'],
  [
    'local date of a photo',
    { photos: [{ takenAt: new Date(2026, 11, 30, 23, 30).toISOString() }] },
    'December 30, 2026',
  ],
])('shows the %s', async (_fieldName, overrides, expectedText) => {
  expect(await printHtml(overrides)).toContain(`>${expectedText}<`);
});

test("leaves out the notes on the customer's card", async () => {
  expect(await printHtml({ customer: { notes: 'Gate code 4471' } })).not.toContain('Gate code');
});

test('leaves out unticked checklist items', async () => {
  const checklist = [{ label: 'Check venting', done: false }];

  expect(await printHtml({ note: { checklist } })).not.toContain('Check venting');
});

test('has no heading or placeholder for an empty field', async () => {
  const html = await printHtml({ note: { serviceTypeId: null } });

  expect(html).not.toMatch(/<h2|Next service due|null|undefined/);
});

test('escapes markup in every user field', async () => {
  const markup = '</title><script>"&';

  const html = await printHtml({
    profile: { businessName: markup, businessPhone: markup },
    customer: { firstName: markup, address: markup },
    serviceType: { name: markup },
    note: { body: markup, checklist: [{ label: markup, done: true }] },
    photos: [{ caption: markup }],
  });

  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;/title&gt;&lt;script&gt;&quot;&amp;');
});

test('inlines the photos in their stored order', async () => {
  const contents = ['first', 'second', 'third'];

  const html = await printHtml({ photos: contents.map(content => ({ content })) });

  expect(listImageSources(html)).toEqual(contents.map(buildDataUri));
});

test('leaves only the shared file in the cache', async () => {
  const { services, share } = await createScenario({ photos: [{}, {}] });

  await share();

  expect(await services.files.listNames(services.files.cacheDirectoryUri)).toEqual(['shared']);
});

test('omits and counts a photo whose file is missing', async () => {
  const { services, photos, share } = await createScenario({ photos: [{}, { content: 'kept' }] });
  fs.rmSync(path.join(await getPhotoDirectoryUri(services), photos[0].fileName));

  expect(await share()).toEqual({ omittedPhotoCount: 1 });
  expect(listImageSources(services.pdfPrinter.printJobs[0].html)).toEqual([buildDataUri('kept')]);
});

test('rejects on a full disk instead of omitting the photos', async () => {
  const { services, share } = await createScenario({ photos: [{}] });
  jest.spyOn(services.files, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(share()).rejects.toThrow('ENOSPC');
});

test('rejects for a deleted note', async () => {
  const { services } = await createScenario();

  await expect(shareReport(services, 'deleted')).rejects.toMatchObject({ code: 'NOTE_NOT_FOUND' });
});

test.each([
  ['US', { width: 612, height: 792 }],
  ['GB', { width: 595, height: 842 }],
  [undefined, { width: 595, height: 842 }],
])('prints regionCode %s at %j points', async (regionCode, expectedSize) => {
  const { services, share } = await createScenario();
  services.regionCode = regionCode;

  await share();

  expect(services.pdfPrinter.printJobs[0]).toMatchObject(expectedSize);
});
